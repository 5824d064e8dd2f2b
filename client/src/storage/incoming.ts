import { mergeRecords, sameState } from '@morning/core/records/merge';
import { isDayRecord, recordName, revsOf } from '@morning/core/records/record';
import type { DayKind, JournalRecord, RecordId } from '@morning/core/records/record';
import { editorKey, readLocal, removeLocal } from './localValues';
import { putStored, selectStored } from './records';
import type { StoredRecord } from './records';
import type { Session } from './session';

/** A condition whose one parameter is `idsAsJson`. */
export const IS_AMONG = '(kind, key) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';

export function idsAsJson(ids: RecordId[]): string {
  return JSON.stringify(ids.map(({ kind, key }) => [kind, key]));
}

/** What the device holds for these records, by `recordName`. */
export async function readHeld(
  session: Session,
  ids: RecordId[],
): Promise<Map<string, StoredRecord>> {
  const held = await selectStored(session, IS_AMONG, [idsAsJson(ids)]);
  return new Map(held.map((stored) => [recordName(stored.record), stored]));
}

/**
 * Erases what is left of writing that another device removed: the log's copy, and a half-made
 * edit, which holds all of it. A day that was deleted and written again has another id.
 */
async function eraseTraces(
  session: Session,
  before: JournalRecord<DayKind>,
  after: JournalRecord<DayKind>,
): Promise<void> {
  if (revsOf(before).some((rev) => after.replaces.includes(rev))) session.markErased();
  const dayId = before.versions[0]?.body?.dayId;
  if (!dayId || after.versions.some(({ body }) => body?.dayId === dayId)) return;
  const kept = await readLocal<{ over: string[] }>(session, editorKey(before));
  // A close-out that was begun from nothing has none of the removed words.
  if (kept?.over.length !== 0) await removeLocal(session, editorKey(before));
}

/** Merges records from outside. Needs a transaction. */
export async function mergeIncoming(
  session: Session,
  records: JournalRecord[],
  source: 'server' | 'file',
): Promise<void> {
  const held = await readHeld(session, records);
  const changed = new Map<string, StoredRecord>();
  for (const incoming of records) {
    const name = recordName(incoming);
    const before = changed.get(name) ?? held.get(name);
    const record = mergeRecords(before?.record ?? null, incoming);
    if (sameState(before?.record ?? null, record)) continue;
    if (before && isDayRecord(before.record) && isDayRecord(record))
      await eraseTraces(session, before.record, record);
    const backedUp = source === 'server' && sameState(mergeRecords(null, incoming), record);
    changed.set(name, {
      record,
      outbox: backedUp ? null : (before?.outbox ?? 'waiting'),
      privateRev: before?.privateRev ?? null,
    });
  }
  await putStored(session, [...changed.values()]);
}
