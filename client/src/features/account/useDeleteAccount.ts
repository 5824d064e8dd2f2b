import type { AccountDeletionResponse } from '@morning/core/api/auth';
import { useState } from 'react';
import { deleteAccount } from '@/api/account';
import { failureCode } from '@/api/http';
import { useAppDispatch } from '@/features/store/hooks';
import { forgetSession } from './signOut';
import { withSession } from './withSession';

type Deletion =
  | { step: 'idle' | 'deleting' }
  | { step: 'failed'; problem: 'unconfirmed' | 'signedOut' }
  | ({ step: 'deleted' } & AccountDeletionResponse);

export function useDeleteAccount(): { deletion: Deletion; confirm: () => void } {
  const dispatch = useAppDispatch();
  const [deletion, setDeletion] = useState<Deletion>({ step: 'idle' });

  async function confirm(): Promise<void> {
    setDeletion({ step: 'deleting' });
    let answer: AccountDeletionResponse | undefined;
    // Not tied to the session's signal: a sync can meet the deleted account, and so end the
    // session, before this answer arrives.
    const error = await dispatch(
      withSession(async ({ token }) => {
        answer = await deleteAccount(token);
        await dispatch(forgetSession());
      }),
    ).catch((failure: unknown) => failure);
    const problem = failureCode(error) === 'signed_out' ? 'signedOut' : 'unconfirmed';
    setDeletion(answer ? { step: 'deleted', ...answer } : { step: 'failed', problem });
  }

  return { deletion, confirm };
}
