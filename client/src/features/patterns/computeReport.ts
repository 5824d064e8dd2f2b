import type { LatitudeHistory } from '@morning/core/latitude';
import { buildReport, withFactors } from '@morning/core/patterns/report';
import type { LoggedDay, PatternsReport } from '@morning/core/patterns/report';
import type { PatternDay } from '@morning/core/patterns/samples';

const DAYS_PER_SLICE = 500;

/** The moon is most of the work, so taps and keystrokes get a turn between slices of it. */
export async function computeReport(
  log: LoggedDay[],
  latitudes: LatitudeHistory,
): Promise<PatternsReport> {
  const days: PatternDay[] = [];
  for (let start = 0; start < log.length; start += DAYS_PER_SLICE) {
    if (start > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const slice = log.slice(start, start + DAYS_PER_SLICE);
    days.push(...slice.map((day) => withFactors(day, latitudes)));
  }
  return buildReport(days);
}
