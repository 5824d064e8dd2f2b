import { SYNC_LIMITS } from '@morning/core/api/sync';
import type { SyncRequest, SyncResponse } from '@morning/core/api/sync';
import type { JournalRecord, RecordId } from '@morning/core/records/record';
import type { Database } from '@/storage/database';
import { mergeIncoming } from '@/storage/incoming';
import { markAllWaiting, markBackedUp, takeWaiting } from '@/storage/outbox';
import type { Session } from '@/storage/session';
import { readSyncState, writeSyncState } from '@/storage/syncState';
import { createAnnouncer } from './announcer';
import type { Announcer } from './announcer';

export type Progress = { received: number; remaining: number };

type Parts = {
  journal: Pick<Database, 'run' | 'transaction'>;
  /** Resolves to null where the request as a whole was too large. */
  send: (request: SyncRequest) => Promise<SyncResponse | null>;
  onProgress?: (progress: Progress) => void;
};

/** One transaction, so that the cursor is never ahead of the records that it stands for. */
async function store(
  session: Session,
  stored: JournalRecord[],
  answer: SyncResponse,
): Promise<void> {
  if (answer.reset) await markAllWaiting(session);
  await markBackedUp(session, stored);
  await mergeIncoming(session, answer.changes, 'server');
  await writeSyncState(session, { ...(await readSyncState(session)), cursor: answer.cursor });
}

async function exchangePages(
  { journal, send, onProgress }: Parts,
  announcer: Announcer,
): Promise<RecordId[]> {
  const refused: JournalRecord[] = [];
  let limit: number = SYNC_LIMITS.pushRecords;
  let received = 0;
  let caughtUp = false;

  for (;;) {
    const request = await journal.run(async (session) => ({
      since: (await readSyncState(session)).cursor,
      changes: await takeWaiting(session, limit, refused),
    }));
    const { changes } = request;
    if (caughtUp && changes.length === 0) break;

    const answer = await send(request);
    if (!answer) {
      if (changes.length === 0) throw new Error('An empty request was refused as too large');
      if (changes.length === 1) refused.push(...changes);
      else limit = Math.ceil(changes.length / 2);
      continue;
    }

    const rejected = new Set(answer.rejected.map(({ index }) => index));
    refused.push(...changes.filter((_, index) => rejected.has(index)));
    const stored = changes.filter((_, index) => !rejected.has(index));
    await journal.transaction((session) =>
      store({ ...session, announce: announcer.hold }, stored, answer),
    );
    received += answer.changes.length;
    caughtUp = answer.remaining === 0;
    onProgress?.({ received, remaining: answer.remaining });
    await announcer.received(received);
  }

  await journal.run(async (session) =>
    writeSyncState(session, { ...(await readSyncState(session)), lastSyncAt: session.now() }),
  );
  return refused.map(({ kind, key }) => ({ kind, key }));
}

/**
 * Pushes and pulls until neither side has more, and returns the records that the server refused.
 * It can stop anywhere and be run again. The journal is free while a request is out.
 */
export function exchange(parts: Parts): Promise<RecordId[]> {
  const announcer = createAnnouncer(parts.journal);
  return exchangePages(parts, announcer).finally(announcer.flush);
}
