import { randomUUID } from 'node:crypto';
import { syncRequestSchema } from '@morning/core/api/schemas';
import { SYNC_LIMITS } from '@morning/core/api/sync';
import type { SyncRequest, SyncResponse } from '@morning/core/api/sync';
import type { JournalRecord } from '@morning/core/records/record';
import type { SyncStore } from '../../server/src/services/sync/store';
import { sync } from '../../server/src/services/sync/sync';

export type MemoryAccount = {
  sync(request: SyncRequest): Promise<SyncResponse>;
  records(): JournalRecord[];
  /** Takes a backup, and returns the function that restores it and starts a new epoch. */
  backUp(): () => void;
};

/**
 * One account on the real sync service, with a Map in place of its four SQL statements. Quick
 * enough for simulations; server/test/syncStore.test.ts holds it to the SQL's answers.
 */
export function memoryAccount(pullRecords: number = SYNC_LIMITS.pullRecords): MemoryAccount {
  let head = { epoch: randomUUID(), seq: 0 };
  // Kept in the order of `seq`.
  let rows = new Map<string, { name: string; json: string; seq: number }>();

  const store: SyncStore = {
    head: async () => head,
    read: async (names) => names.flatMap((name) => rows.get(name) ?? []),
    async append(seq, records) {
      if (seq !== head.seq) return false;
      records.forEach((record, index) => {
        rows.delete(record.name);
        rows.set(record.name, { ...record, seq: seq + index + 1 });
      });
      head = { ...head, seq: seq + records.length };
      return true;
    },
    async pageAfter(seq) {
      const later = [...rows.values()].filter((row) => row.seq > seq);
      const page = later.slice(0, pullRecords);
      return { rows: page, remaining: later.length - page.length };
    },
  };

  return {
    sync: async (request) => sync(store, head, syncRequestSchema.parse(request)),
    records: () => [...rows.values()].map(({ json }) => JSON.parse(json)),
    backUp() {
      const backup = { seq: head.seq, rows: new Map(rows) };
      return () => {
        head = { epoch: randomUUID(), seq: backup.seq };
        rows = new Map(backup.rows);
      };
    },
  };
}
