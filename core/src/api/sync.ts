import type { JournalRecord } from '../records/record';

export const SYNC_LIMITS = {
  pushRecords: 500,
  /** What `nextPush` aims for. At three bytes a character it still fits `requestBytes`. */
  pushCharacters: 500_000,
  requestBytes: 4_000_000,
  recordBytes: 3_000_000,
  recordVersions: 100,
  pullRecords: 1_000,
  pullBytes: 4_000_000,
} as const;

export type SyncRequest = {
  /** The `cursor` of the last answer, or null to start from the beginning. */
  since: string | null;
  changes: JournalRecord[];
};

/** `index` is the record's place in the request's `changes`. */
export type Rejection = { index: number; reason: 'invalid' | 'too_large' };

export type SyncResponse = {
  cursor: string;
  /** The next page of records changed after `since`, to be merged into the device's own. */
  changes: JournalRecord[];
  /** How many more are waiting after this page. */
  remaining: number;
  /** Every pushed record that is not listed here is stored. */
  rejected: Rejection[];
  /** The server no longer has what `since` stood for. The device must push everything again. */
  reset: boolean;
};

/** The first of these records that fit one request: always at least one. */
export function nextPush<R extends JournalRecord>(waiting: R[]): R[] {
  const page = waiting.slice(0, SYNC_LIMITS.pushRecords);
  let characters = 0;
  const overflow = page.findIndex(
    (record) => (characters += JSON.stringify(record).length) > SYNC_LIMITS.pushCharacters,
  );
  return overflow < 0 ? page : page.slice(0, Math.max(overflow, 1));
}
