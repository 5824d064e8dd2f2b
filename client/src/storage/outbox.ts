import { nextPush } from '@morning/core/api/sync';
import { sameState } from '@morning/core/records/merge';
import { recordName } from '@morning/core/records/record';
import type { JournalRecord } from '@morning/core/records/record';
import { idsAsJson, IS_AMONG, readHeld } from './incoming';
import { selectRecords } from './records';
import type { Session } from './session';

/** Reads the next push, and in the same turn gives up its revisions as private. */
export async function takeWaiting(
  session: Session,
  limit: number,
  except: JournalRecord[],
): Promise<JournalRecord[]> {
  const records = nextPush(
    await selectRecords(session, `outbox = 'waiting' AND NOT ${IS_AMONG} LIMIT ?`, [
      idsAsJson(except),
      limit,
    ]),
  );
  if (records.length > 0)
    await session.run(`UPDATE records SET private_rev = NULL WHERE ${IS_AMONG}`, [
      idsAsJson(records),
    ]);
  return records;
}

/** A record that changed while its push was on the way goes on waiting. */
export async function markBackedUp(session: Session, sent: JournalRecord[]): Promise<void> {
  const held = await readHeld(session, sent);
  const unchanged = sent.filter((record) =>
    sameState(held.get(recordName(record))?.record ?? null, record),
  );
  await session.run(`UPDATE records SET outbox = NULL WHERE ${IS_AMONG}`, [idsAsJson(unchanged)]);
}

export function markAllWaiting(session: Session): Promise<void> {
  return session.run(`UPDATE records SET outbox = 'waiting' WHERE outbox IS NULL`);
}

/** As the user would count them: a day's records share a key, and are one change. */
export async function countWaiting(session: Session): Promise<number> {
  const [row] = await session.all<{ count: number }>(
    `SELECT count(DISTINCT key) AS count FROM records WHERE outbox = 'waiting'`,
  );
  return row?.count ?? 0;
}
