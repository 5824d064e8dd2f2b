import type { PatternsReport } from '@morning/core/patterns/report';
import { MIN_DAYS } from '@morning/core/patterns/thresholds';
import { fromJournal, journalApi } from '@/features/journal/journalApi';
import type { Query } from '@/features/journal/query';
import { readEnergyLog } from '@/storage/energy';
import { readSettings } from '@/storage/settings';

/** The report is null until there are enough days to test. */
export type Patterns = { loggedDays: number; report: PatternsReport | null };

export const patternsApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    patterns: build.query<Patterns, void>({
      async queryFn() {
        const read = await fromJournal(async (session) => ({
          log: await readEnergyLog(session),
          latitudes: (await readSettings(session)).latitudes,
        }));
        if ('error' in read) return read;
        const { log, latitudes } = read.data;
        if (log.length < MIN_DAYS) return { data: { loggedDays: log.length, report: null } };

        // Imported here, the statistics stay out of the bundle that a browser loads at launch.
        const { computeReport } = await import('./computeReport');
        return { data: { loggedDays: log.length, report: await computeReport(log, latitudes) } };
      },
      providesTags: ['evening', 'setting'],
    }),
  }),
});

export function usePatterns(): Query<Patterns> {
  return patternsApi.usePatternsQuery();
}
