import { applySave } from '@morning/core/records/merge';
import { revsOf } from '@morning/core/records/record';
import type { Bodies, JournalRecord, Kind, RecordId } from '@morning/core/records/record';
import { derivedColumns } from './derivedColumns';
import type { Session, SqlValue } from './session';

/** `waiting` is ready to push, `typing` is held back until its flow is left, null is backed up. */
export type Outbox = 'waiting' | 'typing' | null;

export type StoredRecord<K extends Kind = Kind> = {
  record: JournalRecord<K>;
  outbox: Outbox;
  /** A revision that has never left this device. Clear it before a sync or export takes it. */
  privateRev: string | null;
};

const ROWS_PER_STATEMENT = 200;

/** `clause` is what follows WHERE. */
export async function selectStored<K extends Kind = Kind>(
  session: Session,
  clause: string,
  params: SqlValue[] = [],
): Promise<StoredRecord<K>[]> {
  const rows = await session.all<Omit<StoredRecord, 'record'> & { data: string }>(
    `SELECT data, outbox, private_rev AS privateRev FROM records WHERE ${clause}`,
    params,
  );
  return rows.map(({ data, outbox, privateRev }) => ({
    record: JSON.parse(data),
    outbox,
    privateRev,
  }));
}

export async function selectRecords<K extends Kind = Kind>(
  session: Session,
  clause: string,
  params: SqlValue[] = [],
): Promise<JournalRecord<K>[]> {
  return (await selectStored<K>(session, clause, params)).map(({ record }) => record);
}

/** Every write to `records` goes through here. More than 200 rows need a transaction. */
export async function putStored(session: Session, stored: StoredRecord[]): Promise<void> {
  for (let start = 0; start < stored.length; start += ROWS_PER_STATEMENT) {
    const rows = stored
      .slice(start, start + ROWS_PER_STATEMENT)
      .map(({ record, outbox, privateRev }) => ({
        kind: record.kind,
        key: record.key,
        outbox,
        private_rev: privateRev,
        ...derivedColumns(record),
        data: JSON.stringify(record),
      }));
    const columns = Object.keys(rows[0]!);
    const slots = `(${columns.map(() => '?').join()})`;
    await session.run(
      `INSERT OR REPLACE INTO records (${columns.join()}) VALUES ${rows.map(() => slots).join()}`,
      rows.flatMap((row) => Object.values(row)),
    );
  }
  for (const { record, outbox } of stored) {
    if (outbox === 'typing') continue;
    session.announce(record.kind);
    if (record.versions.some(({ body }) => body === null)) session.markErased();
  }
}

export type LocalSave<K extends Kind> = RecordId<K> & {
  body: Bodies[K] | null;
  /** The revisions that the writer loaded, or all that are stored now. */
  over: string[] | 'all';
  outbox?: Outbox;
  now?: number;
};

/** Saves a change made on this device, and returns its revision. */
export async function saveRecord<K extends Kind>(
  session: Session,
  save: LocalSave<K>,
): Promise<string> {
  const { kind, key, body, outbox = 'waiting', now = session.now() } = save;
  const [stored] = await selectStored<K>(session, 'kind = ? AND key = ?', [kind, key]);
  const held = stored?.record ?? null;
  const over = save.over === 'all' ? revsOf(held) : save.over;
  const rev = session.newId();
  const saved = applySave(held, { kind, key, body, rev, now, over });
  // Nobody else holds a private revision, so forgetting it keeps keystrokes out of `replaces`.
  const replaces = saved.replaces.filter((replaced) => replaced !== stored?.privateRev);
  await putStored(session, [{ record: { ...saved, replaces }, outbox, privateRev: rev }]);
  return rev;
}

/** Lets drafts be backed up and shown, now that nobody is typing in them. */
export async function releaseDrafts(session: Session): Promise<void> {
  const released = await session.all(
    `UPDATE records SET outbox = 'waiting' WHERE outbox = 'typing' RETURNING key`,
  );
  if (released.length > 0) session.announce('draft');
}
