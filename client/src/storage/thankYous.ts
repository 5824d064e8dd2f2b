import type { DateLabel } from '@morning/core/dates';
import type { ThankYou } from '@morning/core/journal/schemas';
import { bodyOf } from '@morning/core/records/record';
import { groupPeople } from '@morning/core/thankful/people';
import type { Person } from '@morning/core/thankful/people';
import { passesFilter, writtenThankYous } from '@morning/core/thankful/search';
import type { ThankYouFilter } from '@morning/core/thankful/search';
import type { Database } from './database';
import type { Thanked } from './derivedColumns';
import { selectRecords } from './records';
import type { Session } from './session';

export type ThankfulDay = { date: DateLabel; thankYous: ThankYou[] };

/** `next` is where the following page starts, or null at the journal's beginning. */
export type ThankYouPage = { days: ThankfulDay[]; next: string | null };

type Reader = Pick<Database, 'run'>;
type Signal = { aborted: boolean };
type Span = { from: string; before: string };

export const NEWEST = '~';
export const PAGE_DAYS = 20;

/** A long read takes many short turns in the database's queue, so that saves get in between. */
export const DAYS_PER_TURN = 500;

/** SQLite's usual 2 MB holds some twenty years of the index, and past that each search rereads it. */
const ROOM_FOR_THE_INDEX = 'PRAGMA cache_size = -32768';

/** The days of a span that have thank-yous. A draft counts until its morning is finished. */
const IN_SPAN = `thanks IS NOT NULL AND key >= ? AND key < ? AND (kind = 'morning' OR NOT EXISTS (
  SELECT 1 FROM records AS done
  WHERE done.kind = 'morning' AND done.live = 1 AND done.key = records.key))`;

/** One turn's worth of days. `from` is empty when they reach the journal's beginning. */
async function spanBefore(session: Session, before: string): Promise<Span> {
  if (before === NEWEST) await session.exec(ROOM_FOR_THE_INDEX);
  const [oldest] = await session.all<{ key: DateLabel }>(
    'SELECT key FROM records WHERE thanks IS NOT NULL AND key < ? ORDER BY key DESC LIMIT 1 OFFSET ?',
    [before, DAYS_PER_TURN - 1],
  );
  return { from: oldest?.key ?? '', before };
}

async function searchSpan(
  session: Session,
  { from, before }: Span,
  filter: ThankYouFilter,
  limit: number,
): Promise<ThankYouPage> {
  // The index finds the days, and the filter then picks among each day's three.
  const records = await selectRecords<'morning' | 'draft'>(
    session,
    `${IN_SPAN} AND instr(thanks, ?) AND instr(ifnull(thanked, ''), ?) ORDER BY key DESC LIMIT ?`,
    [from, before, filter.needle, filter.person && `[${JSON.stringify(filter.person)},`, limit],
  );
  const days = records.map((record) => ({
    date: record.key,
    thankYous: writtenThankYous(bodyOf(record)!.thankYous).filter((thankYou) =>
      passesFilter(thankYou, filter),
    ),
  }));
  return {
    days: days.filter(({ thankYous }) => thankYous.length > 0),
    next: days[limit - 1]?.date ?? (from || null),
  };
}

/** A page of the thank-yous that pass a filter, newest first. */
export async function findThankYous(
  journal: Reader,
  filter: ThankYouFilter,
  start: string,
  signal: Signal,
): Promise<ThankYouPage> {
  const days: ThankfulDay[] = [];
  let next: string | null = start;
  while (next !== null && days.length < PAGE_DAYS && !signal.aborted) {
    const before: string = next;
    const found = await journal.run(async (session) =>
      searchSpan(session, await spanBefore(session, before), filter, PAGE_DAYS - days.length),
    );
    days.push(...found.days);
    next = found.next;
  }
  return { days, next };
}

/** Everyone named in a "To", the most thanked first. */
export async function readPeople(journal: Reader, signal: Signal): Promise<Person[]> {
  const uses = new Map<string, number>();
  let before = NEWEST;
  while (before !== '' && !signal.aborted) {
    await journal.run(async (session) => {
      const { from } = await spanBefore(session, before);
      const [row] = await session.all<{ lists: string | null }>(
        `SELECT group_concat(thanked) AS lists
         FROM (SELECT thanked FROM records WHERE ${IN_SPAN} ORDER BY key DESC)`,
        [from, before],
      );
      const lists: Thanked[][] = JSON.parse(`[${row?.lists ?? ''}]`);
      for (const [, name] of lists.flat()) uses.set(name, (uses.get(name) ?? 0) + 1);
      before = from;
    });
  }
  return groupPeople(uses);
}

/** The thank-yous that Today must not bring back. */
export async function readMutedIds(session: Session): Promise<Set<string>> {
  const rows = await session.all<{ key: string }>(
    `SELECT key FROM records WHERE kind = 'muted' AND live = 1`,
  );
  return new Set(rows.map(({ key }) => key));
}
