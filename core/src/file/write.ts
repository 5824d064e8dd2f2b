import { assembleDays } from '../journal/day';
import type { Day } from '../journal/day';
import type { Settings } from '../journal/schemas';
import { DEFAULT_SETTINGS } from '../journal/settings';
import { dayFactors } from '../patterns/factors';
import { bodyOf, isDayRecord, isKind } from '../records/record';
import type { JournalRecord, Version } from '../records/record';
import { fingerprint } from './fingerprint';
import { FILE_FORMAT, FILE_VERSION } from './format';

const rounded = (value: number): number => Math.round(value * 1000) / 1000;

/** The records whose winning version a day's own fields spell out. */
function shownRecords({ records, morningStatus }: Day): JournalRecord[] {
  return [morningStatus === 'done' ? records.morning : records.draft, records.evening].filter(
    (record): record is NonNullable<typeof record> => Boolean(record?.versions[0]?.body),
  );
}

function writeDay(day: Day, { latitudes }: Settings): object {
  const { date, morningStatus, eveningStatus, morning, evening } = day;
  const { dayId, createdAt } = (morning ?? evening)!;
  const { moveDone = null, restoreDone = null } = evening ?? {};
  const factors = dayFactors(date, latitudes, evening?.weather ?? null);
  return {
    id: dayId,
    date,
    createdAt,
    updatedAt: Math.max(...shownRecords(day).map(({ versions }) => versions[0]!.updatedAt)),
    morningStatus,
    eveningStatus,
    thankYous: (morning?.thankYous ?? []).map(({ id, text, to }, index) => ({
      id,
      position: index + 1,
      text,
      to: to || undefined,
    })),
    identity: morning?.identity ?? null,
    stillness: morning?.stillness ?? null,
    moveRestore:
      morning || moveDone !== null || restoreDone !== null
        ? { move: '', restore: '', ...morning?.moveRestore, moveDone, restoreDone }
        : null,
    evening: evening && {
      energy: evening.energy,
      weather: evening.weather,
      line: evening.line,
      savedAt: evening.savedAt,
      // They differ where two devices each began the day.
      dayId: evening.dayId === dayId ? undefined : evening.dayId,
      createdAt: evening.createdAt === createdAt ? undefined : evening.createdAt,
    },
    factors: {
      moonIllumination: rounded(factors.moonIllumination),
      daylightHours: factors.daylightHours && rounded(factors.daylightHours),
      weather: factors.weather,
    },
  };
}

function writeVersion({ rev, updatedAt, body }: Version, shown = false): object {
  if (body === null) return { rev, updatedAt, body };
  return { rev, updatedAt, check: fingerprint(body), body: shown ? undefined : body };
}

function writeRecord({ kind, key, versions, replaces }: JournalRecord, shown: boolean): object {
  const [winner, ...others] = versions;
  return {
    kind,
    key,
    ...writeVersion(winner!, shown),
    others: others.length > 0 ? others.map((version) => writeVersion(version)) : undefined,
    replaces: replaces.length > 0 ? replaces : undefined,
  };
}

function oneToALine<Item>(items: Item[], write: (item: Item) => object): string {
  return `[\n${items.map((item) => JSON.stringify(write(item))).join(',\n')}\n]`;
}

/** The whole journal as JSON. A text that `days` or `settings` shows is not repeated in `records`. */
export function writeJournalFile(held: JournalRecord[], exportedAt: number): string {
  const records = [...held].sort((a, b) => (a.key + a.kind < b.key + b.kind ? -1 : 1));
  const chosen = records.filter((record) => isKind(record, 'setting')).filter(bodyOf);
  const settings: Settings = {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(chosen.map((record) => [record.key, bodyOf(record)?.value])),
  };
  const days = assembleDays(records.filter(isDayRecord));
  const shown = new Set([...chosen, ...days.flatMap(shownRecords)]);
  const latitude = settings.latitudes.at(-1)?.latitude ?? null;

  return `{
"format": "${FILE_FORMAT}",
"version": ${FILE_VERSION},
"exportedAt": ${exportedAt},
"settings": ${JSON.stringify({ ...settings, latitude })},
"days": ${oneToALine(days, (day) => writeDay(day, settings))},
"records": ${oneToALine(records, (record) => writeRecord(record, shown.has(record)))}
}
`;
}
