import type { DateLabel } from '../dates';
import { bodyOf, isKind } from '../records/record';
import type { DayKind, JournalRecord } from '../records/record';
import type { EveningStatus, MorningStatus } from './entries';
import type { Evening, Morning } from './schemas';

export type DayRecords = { [K in DayKind]: JournalRecord<K> | null };

/** A date as the user sees it, put together from its three records. */
export type Day = {
  date: DateLabel;
  morningStatus: MorningStatus;
  eveningStatus: EveningStatus;
  /** The finished morning, or else its draft. */
  morning: Morning | null;
  evening: Evening | null;
  records: DayRecords;
};

export function assembleDay(date: DateLabel, held: JournalRecord[]): Day {
  const find = <K extends DayKind>(kind: K): JournalRecord<K> | null =>
    held.find(
      (record): record is JournalRecord<K> => isKind(record, kind) && record.key === date,
    ) ?? null;
  const records = { morning: find('morning'), draft: find('draft'), evening: find('evening') };
  const finished = bodyOf(records.morning);
  const draft = bodyOf(records.draft);
  const evening = bodyOf(records.evening);
  return {
    date,
    morningStatus: finished ? 'done' : draft ? 'in_progress' : 'not_started',
    eveningStatus: evening ? 'done' : 'not_started',
    morning: finished ?? draft,
    evening,
    records,
  };
}

/** The days that these records make, in the order in which their dates first appear. */
export function assembleDays(records: JournalRecord[]): Day[] {
  const byDate = new Map<DateLabel, JournalRecord[]>();
  for (const record of records) byDate.set(record.key, [...(byDate.get(record.key) ?? []), record]);
  return [...byDate].map(([date, held]) => assembleDay(date, held)).filter(hasEntry);
}

export function hasEntry(day: Day): boolean {
  return day.morning !== null || day.evening !== null;
}
