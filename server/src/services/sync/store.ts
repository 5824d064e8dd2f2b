import { SYNC_LIMITS } from '@morning/core/api/sync';
import { mergeRecords } from '@morning/core/records/merge';
import { recordName } from '@morning/core/records/record';
import type { JournalRecord, Kind, RecordId } from '@morning/core/records/record';
import type { Pool } from 'pg';
import type { Transaction } from '../../config/database';

export type SyncHead = { epoch: string; seq: number };
export type StoredRecord = { name: string; json: string };
export type Page = { rows: { seq: number; json: string }[]; remaining: number };

/** One account's records. */
export type SyncStore = {
  /** Null once the account is deleted. */
  head(): Promise<SyncHead | null>;
  read(names: string[]): Promise<StoredRecord[]>;
  /** Numbers the records from `seq + 1`, or writes nothing if the account has moved past `seq`. */
  append(seq: number, records: StoredRecord[]): Promise<boolean>;
  pageAfter(seq: number): Promise<Page>;
};

const HEAD = 'SELECT epoch, seq FROM "Account" WHERE id = $1';

const READ = 'SELECT name, json FROM "SyncedRecord" WHERE "accountId" = $1 AND name = ANY($2)';

// The account's row stays locked until the commit, so numbers become visible in their order and
// no pull can step over one.
const APPEND = `
  WITH moved AS (
    UPDATE "Account" SET seq = seq + cardinality($3::text[]) WHERE id = $1 AND seq = $2 RETURNING id
  )
  INSERT INTO "SyncedRecord" ("accountId", name, seq, json)
  SELECT moved.id, name, $2 + place, json
  FROM moved, unnest($3::text[], $4::text[]) WITH ORDINALITY AS pushed(name, json, place)
  ON CONFLICT ("accountId", name) DO UPDATE SET seq = excluded.seq, json = excluded.json`;

const PAGE = `
  WITH later AS NOT MATERIALIZED (
    SELECT seq, json FROM "SyncedRecord" WHERE "accountId" = $1 AND seq > $2
  )
  SELECT seq, json, (SELECT count(*)::int FROM later) AS waiting
  FROM (
    SELECT *, sum(octet_length(json)) OVER (ORDER BY seq) AS bytes
    FROM (SELECT * FROM later ORDER BY seq LIMIT ${SYNC_LIMITS.pullRecords}) AS first
  ) AS measured
  WHERE bytes <= ${SYNC_LIMITS.pullBytes}
  ORDER BY seq`;

export function sqlSyncStore(pool: Pool, accountId: string): SyncStore {
  const run = <Row extends object>(name: string, text: string, ...values: unknown[]) =>
    pool.query<Row>({ name, text, values: [accountId, ...values] });
  return {
    head: async () => (await run<SyncHead>('sync-head', HEAD)).rows[0] ?? null,
    read: async (names) => (await run<StoredRecord>('sync-read', READ, names)).rows,
    async append(seq, records) {
      const [names, jsons] = [records.map(({ name }) => name), records.map(({ json }) => json)];
      return Boolean((await run('sync-append', APPEND, seq, names, jsons)).rowCount);
    },
    async pageAfter(seq) {
      const { rows } = await run<Page['rows'][0] & { waiting: number }>('sync-page', PAGE, seq);
      return { rows, remaining: (rows[0]?.waiting ?? 0) - rows.length };
    },
  };
}

export async function findRecord<K extends Kind>(
  tx: Transaction,
  accountId: string,
  id: RecordId<K>,
): Promise<JournalRecord<K> | null> {
  const row = await tx.syncedRecord.findUnique({
    where: { accountId_name: { accountId, name: recordName(id) } },
  });
  return row && JSON.parse(row.json);
}

/** Adds a record of the server's own, in a transaction that has the account's lock. */
export async function addRecord(
  tx: Transaction,
  accountId: string,
  record: JournalRecord,
): Promise<void> {
  const json = JSON.stringify(mergeRecords(null, record));
  await tx.$executeRaw`
    WITH moved AS (UPDATE "Account" SET seq = seq + 1 WHERE id = ${accountId}::uuid RETURNING id, seq)
    INSERT INTO "SyncedRecord" ("accountId", name, seq, json)
    SELECT id, ${recordName(record)}, seq, ${json} FROM moved`;
}
