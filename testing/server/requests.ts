import { randomUUID } from 'node:crypto';
import { testReceipt } from '@morning/core/api/purchases';
import type { TestPurchase } from '@morning/core/api/purchases';
import type { CompanionRequest } from '@morning/core/api/schemas';
import { nextPush } from '@morning/core/api/sync';
import type { SyncResponse } from '@morning/core/api/sync';
import type { JournalRecord } from '@morning/core/records/record';
import type { TestSession } from './client';

export function message(text = 'How was my week?', id: string = randomUUID()): CompanionRequest {
  return { id, message: text, history: [], checkins: [] };
}

export function evening(date: string, line: string, replaces: string[] = []): JournalRecord {
  const closeOut = { moveDone: true, restoreDone: null, energy: 3, weather: null, line };
  const body = { ...closeOut, dayId: randomUUID(), createdAt: 1, savedAt: 1 };
  return {
    kind: 'evening',
    key: date,
    versions: [{ rev: randomUUID(), updatedAt: 1, body }],
    replaces,
  };
}

export async function syncOnce(
  session: TestSession,
  since: string | null,
  changes: unknown[] = [],
): Promise<SyncResponse> {
  const { status, body } = await session.call<SyncResponse>('POST /sync', { since, changes });
  if (status !== 200) throw new Error(`Sync answered ${status}`);
  return body;
}

/** Returns the last cursor. */
export async function pushAll(session: TestSession, records: JournalRecord[]): Promise<string> {
  let cursor = (await syncOnce(session, null)).cursor;
  for (let sent = 0; sent < records.length;) {
    const page = nextPush(records.slice(sent));
    const answer = await syncOnce(session, cursor, page);
    if (answer.rejected.length > 0) throw new Error('A record was rejected');
    cursor = answer.cursor;
    sent += page.length;
  }
  return cursor;
}

export async function pullPages(session: TestSession): Promise<SyncResponse[]> {
  const pages = [await syncOnce(session, null)];
  for (let last = pages[0]; last?.remaining; last = pages.at(-1)) {
    pages.push(await syncOnce(session, last.cursor));
  }
  return pages;
}

export async function pullAll(session: TestSession): Promise<JournalRecord[]> {
  return (await pullPages(session)).flatMap((page) => page.changes);
}

/** Adds the tombstone that finishing each morning leaves in place of its draft. */
export function withSpentDrafts(journal: JournalRecord[]): JournalRecord[] {
  const spent = (key: string): JournalRecord => ({
    kind: 'draft',
    key,
    versions: [{ rev: randomUUID(), updatedAt: 1, body: null }],
    replaces: [randomUUID()],
  });
  return journal.flatMap((one) => (one.kind === 'morning' ? [spent(one.key), one] : [one]));
}

export function purchase(state: TestPurchase['state'] = 'active', id: string = randomUUID()) {
  return { receipt: testReceipt({ id, offerId: 'pro_monthly', state }) };
}
