import { holdsLocalWriting, readLocal, writeLocal } from './localValues';
import { markAllWaiting } from './outbox';
import type { Session } from './session';

const KEY = 'sync';

export type SyncState = {
  /** The account whose journal this is. It outlasts sign-out, and the account itself. */
  owner: string | null;
  cursor: string | null;
  lastSyncAt: number | null;
};

const NEVER_SYNCED: SyncState = { owner: null, cursor: null, lastSyncAt: null };

export async function readSyncState(session: Session): Promise<SyncState> {
  return (await readLocal<SyncState>(session, KEY)) ?? NEVER_SYNCED;
}

export function writeSyncState(session: Session, state: SyncState): Promise<void> {
  return writeLocal(session, KEY, state);
}

/** Whether the device holds writing that has belonged to an account other than this one. */
export async function holdsOthersJournal(session: Session, userId: string): Promise<boolean> {
  const { owner } = await readSyncState(session);
  if (owner === null || owner === userId) return false;
  const records = await session.all('SELECT 1 FROM records LIMIT 1');
  return records.length > 0 || holdsLocalWriting(session);
}

/** Makes the journal this account's. A new owner gets a full exchange. Needs a transaction. */
export async function assignJournal(session: Session, userId: string): Promise<void> {
  if ((await readSyncState(session)).owner === userId) return;
  await writeSyncState(session, { ...NEVER_SYNCED, owner: userId });
  await markAllWaiting(session);
}
