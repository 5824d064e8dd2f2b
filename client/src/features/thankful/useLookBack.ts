import type { DateLabel } from '@morning/core/dates';
import { useNow } from '@/features/clock/useNow';
import { fromJournal, journalApi } from '@/features/journal/journalApi';
import { tryWrite } from '@/features/journal/tryWrite';
import { journal } from '@/storage/journal';
import { saveRecord } from '@/storage/records';
import { readLookBack } from './lookBack';
import type { LookBack } from './lookBack';

const { useLookBackQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    lookBack: build.query<LookBack | null, DateLabel>({
      queryFn: (today) => fromJournal((session) => readLookBack(session, today)),
      providesTags: ['morning', 'setting', 'muted'],
    }),
  }),
});

export function useLookBack(): LookBack | null {
  // `data` would keep yesterday's on screen past midnight, and a failed read may hide a deletion.
  const { currentData, error } = useLookBackQuery(useNow().date);
  return error ? null : (currentData ?? null);
}

export function setMuted(id: string, muted: boolean): Promise<boolean> {
  return tryWrite(
    journal.run((session) =>
      saveRecord(session, { kind: 'muted', key: id, body: muted || null, over: 'all' }),
    ),
  );
}
