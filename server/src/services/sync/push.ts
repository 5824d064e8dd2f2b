import { SYNC_LIMITS } from '@morning/core/api/sync';
import type { Rejection } from '@morning/core/api/sync';
import { mergeRecords, sameState } from '@morning/core/records/merge';
import { recordName } from '@morning/core/records/record';
import type { JournalRecord } from '@morning/core/records/record';
import { recordSchema } from '@morning/core/records/schema';
import { Refusal } from '../refusal';
import type { StoredRecord, SyncStore } from './store';

type Change = { index: number; name: string; record: JournalRecord };

export type Pushed = {
  rejected: Rejection[];
  /** The account's sequence number just before and after this push. */
  from: number;
  to: number;
  /** Whether the sender already holds everything that was written. */
  asSent: boolean;
};

function hasTooManyVersions(change: unknown): boolean {
  const versions = (change as { versions?: unknown } | null)?.versions;
  return Array.isArray(versions) && versions.length > SYNC_LIMITS.recordVersions;
}

function screen(changes: unknown[]): { valid: Change[]; rejected: Rejection[] } {
  const valid: Change[] = [];
  const rejected: Rejection[] = [];
  changes.forEach((change, index) => {
    const tooLarge = hasTooManyVersions(change);
    const record = tooLarge ? undefined : recordSchema.safeParse(change).data;
    if (record) valid.push({ index, name: recordName(record), record });
    else rejected.push({ index, reason: tooLarge ? 'too_large' : 'invalid' });
  });
  return { valid, rejected };
}

function mergeAll(stored: StoredRecord[], changes: Change[]) {
  const held = new Map<string, JournalRecord>(
    stored.map((row) => [row.name, JSON.parse(row.json)]),
  );
  const writes = new Map<string, StoredRecord>();
  const rejected: Rejection[] = [];
  let asSent = true;
  for (const { index, name, record } of changes) {
    const before = held.get(name) ?? null;
    const merged = mergeRecords(before, record);
    if (sameState(before, merged)) continue;

    const json = JSON.stringify(merged);
    if (merged.versions.length === 0) {
      // Only revisions that claim to replace each other can leave nothing.
      rejected.push({ index, reason: 'invalid' });
    } else if (hasTooManyVersions(merged) || Buffer.byteLength(json) > SYNC_LIMITS.recordBytes) {
      rejected.push({ index, reason: 'too_large' });
    } else {
      held.set(name, merged);
      writes.set(name, { name, json });
      asSent &&= sameState(record, merged);
    }
  }
  return { writes: [...writes.values()], rejected, asSent };
}

/** Merges outside any lock, and starts over if another write got in first. */
export async function push(store: SyncStore, seq: number, changes: unknown[]): Promise<Pushed> {
  const { valid, rejected: unreadable } = screen(changes);
  const names = valid.map(({ name }) => name);
  for (let from = seq; ;) {
    const stored = names.length > 0 ? await store.read(names) : [];
    const { writes, rejected, asSent } = mergeAll(stored, valid);
    if (writes.length === 0 || (await store.append(from, writes))) {
      return { rejected: [...unreadable, ...rejected], from, to: from + writes.length, asSent };
    }
    const head = await store.head();
    if (!head) throw new Refusal('signed_out');
    from = head.seq;
  }
}
