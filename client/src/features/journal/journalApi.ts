import { KINDS } from '@morning/core/records/record';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { journal } from '@/storage/journal';
import { NewerDatabaseError } from '@/storage/migrations';
import type { Session } from '@/storage/session';

/** Only the cause goes into the store: a database error can quote journal text. */
export type ReadFailure = 'unreadable' | 'newerApp';

/** Features inject their queries here, tagged with the kinds of record that they read. */
export const journalApi = createApi({
  reducerPath: 'journal',
  baseQuery: fakeBaseQuery<ReadFailure>(),
  tagTypes: KINDS,
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

export async function fromJournal<T>(
  read: (session: Session) => Promise<T>,
): Promise<{ data: T } | { error: ReadFailure }> {
  try {
    return { data: await journal.run(read) };
  } catch (error) {
    return { error: error instanceof NewerDatabaseError ? 'newerApp' : 'unreadable' };
  }
}
