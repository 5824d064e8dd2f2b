import { mergeRecords, sameState } from '@morning/core/records/merge';
import type { JournalRecord, RecordId } from '@morning/core/records/record';
import { putStored, selectStored } from './records';
import type { StoredRecord } from './records';
import type { Session } from './session';

export function recordName({ kind, key }: RecordId): string {
  return `${kind}/${key}`;
}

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

/** Merges records from outside, and returns how many changed. Needs a transaction. */
export async function mergeIncoming(
  session: Session,
  records: JournalRecord[],
  source: 'server' | 'file',
): Promise<number> {
  const held = await readHeld(session, records);
  const changed = new Map<string, StoredRecord>();
  for (const incoming of records) {
    const name = recordName(incoming);
    const before = changed.get(name) ?? held.get(name);
    const record = mergeRecords(before?.record ?? null, incoming);
    if (sameState(before?.record ?? null, record)) continue;
    const backedUp = source === 'server' && sameState(mergeRecords(null, incoming), record);
    changed.set(name, {
      record,
      outbox: backedUp ? null : (before?.outbox ?? 'waiting'),
      privateRev: before?.privateRev ?? null,
    });
  }
  await putStored(session, [...changed.values()]);
  return changed.size;
}
