import type { DateLabel } from '@morning/core/dates';
import { assembleDay, assembleDays } from '@morning/core/journal/day';
import type { Day } from '@morning/core/journal/day';
import type { Morning } from '@morning/core/journal/schemas';
import { bodyOf, DAY_KINDS } from '@morning/core/records/record';
import type { JournalRecord } from '@morning/core/records/record';
import { dayValueKey, removeLocal } from './localValues';
import { saveRecord, selectRecords } from './records';
import type { Session } from './session';

const IS_DAY_RECORD = `kind IN ('morning', 'draft', 'evening')`;

/** Newest first, tombstones included. */
export function readDayRecords(
  session: Session,
  from: DateLabel,
  to: DateLabel,
): Promise<JournalRecord[]> {
  return selectRecords(session, `${IS_DAY_RECORD} AND key BETWEEN ? AND ? ORDER BY key DESC`, [
    from,
    to,
  ]);
}

export async function readDay(session: Session, date: DateLabel): Promise<Day> {
  return assembleDay(date, await readDayRecords(session, date, date));
}

/** The newest `count` days before a date. */
export async function readDaysBefore(
  session: Session,
  before: DateLabel,
  count: number,
): Promise<Day[]> {
  const datesByKind = DAY_KINDS.map(
    (kind) => `SELECT key FROM records WHERE kind = '${kind}' AND live = 1 AND key < ?`,
  );
  const dates = await session.all<{ key: DateLabel }>(
    `${datesByKind.join(' UNION ')} ORDER BY key DESC LIMIT ?`,
    [...DAY_KINDS.map(() => before), count],
  );
  const [newest, oldest] = [dates[0], dates.at(-1)];
  return newest && oldest
    ? assembleDays(await readDayRecords(session, oldest.key, newest.key))
    : [];
}

export async function readCompleteDates(session: Session): Promise<DateLabel[]> {
  // One string crosses to JavaScript far faster than thousands of rows.
  const [row] = await session.all<{ dates: string | null }>(
    `SELECT group_concat(key) AS dates FROM records WHERE kind = 'morning' AND live = 1`,
  );
  return row?.dates?.split(',') ?? [];
}

/** Saves a finished morning, retires its draft and returns its revision. Needs a transaction. */
export async function finishMorning(
  session: Session,
  date: DateLabel,
  morning: Morning,
  over: { morning: string[]; draft: string[] },
): Promise<string> {
  if (over.draft.length > 0)
    await saveRecord(session, { kind: 'draft', key: date, body: null, over: over.draft });
  return saveRecord(session, { kind: 'morning', key: date, body: morning, over: over.morning });
}

/** Erases every version of the day that this device holds. Needs a transaction. */
export async function deleteDay(session: Session, date: DateLabel): Promise<void> {
  for (const record of await readDayRecords(session, date, date)) {
    if (bodyOf(record))
      await saveRecord(session, { kind: record.kind, key: date, body: null, over: 'all' });
  }
  await removeLocal(session, dayValueKey(date));
}
