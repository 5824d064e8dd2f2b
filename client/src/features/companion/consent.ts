import { fromJournal, journalApi } from '@/features/journal/journalApi';
import type { Query } from '@/features/journal/query';
import { tryWrite } from '@/features/journal/tryWrite';
import { useAppDispatch } from '@/features/store/hooks';
import { journal } from '@/storage/journal';
import { readLocal, writeLocal } from '@/storage/localValues';
import type { Session } from '@/storage/session';

/** The model provider that this account agreed to on this device. */
export type Consent = { provider: string | null };

const keyOf = (userId: string): string => `companion/consent/${userId}`;

export async function readConsent(session: Session, userId: string): Promise<Consent> {
  return { provider: await readLocal<string>(session, keyOf(userId)) };
}

const { useConsentQuery, util } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    consent: build.query<Consent, string>({
      queryFn: (userId) => fromJournal((session) => readConsent(session, userId)),
    }),
  }),
});

export function useConsent(userId: string): Query<Consent> & {
  /** Null withdraws it. Resolves to whether the choice was saved. */
  choose: (provider: string | null) => Promise<boolean>;
} {
  const dispatch = useAppDispatch();
  const { currentData: data, error, refetch } = useConsentQuery(userId);

  async function choose(provider: string | null): Promise<boolean> {
    const saved = await tryWrite(journal.run((db) => writeLocal(db, keyOf(userId), provider)));
    if (saved) dispatch(util.updateQueryData('consent', userId, () => ({ provider })));
    return saved;
  }

  return { data, error, refetch, choose };
}
