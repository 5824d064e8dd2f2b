import { CREDIT_LEASE_MS } from '@morning/core/api/companion';
import { buildCheckIns, firstCheckInDate } from '@morning/core/chat/context';
import { assembleDays } from '@morning/core/journal/day';
import { postMessage } from '@/api/companion';
import { getEntitlement } from '@/api/entitlement';
import { failureCode } from '@/api/http';
import { selectAccount } from '@/features/account/accountSlice';
import { refreshEntitlement, withEntitlement } from '@/features/credits/entitlement';
import type { AppThunk } from '@/features/store/store';
import { addReply, readHistory } from '@/storage/chat';
import type { Exchange } from '@/storage/chat';
import { readDayRecords } from '@/storage/days';
import { journal } from '@/storage/journal';
import { attempted } from './attemptsSlice';
import type { Attempt } from './attemptsSlice';
import { readConsent } from './consent';

const ASK_AGAIN_MS = 2_000;

/** After these the server may yet have the reply, so the app asks again, this many times. */
const ASKS_AGAIN: Partial<Record<Attempt, number>> = {
  unreachable: 1,
  internal: 1,
  reply_pending: CREDIT_LEASE_MS / ASK_AGAIN_MS,
};

class NoConsentError extends Error {}

/** The only way for a message to reach the companion. */
function ask(message: Exchange): AppThunk<Promise<unknown>> {
  return async (dispatch, getState) => {
    // Asked afresh, since consent is to one provider and the server's may have changed.
    const { companion } = await dispatch(withEntitlement(getEntitlement));
    const today = getState().clock.date;
    return dispatch(
      withEntitlement(async (session) => {
        const body = await journal.run(async (db) => {
          const { provider } = await readConsent(db, session.userId);
          if (provider !== companion?.provider) throw new NoConsentError();
          const days = assembleDays(await readDayRecords(db, firstCheckInDate(today), today));
          return { history: await readHistory(db, message), checkins: buildCheckIns(days, today) };
        });
        const answer = await postMessage(session, {
          id: message.id,
          message: message.text,
          ...body,
        });
        const { safety, createdAt } = answer;
        const reply = {
          messageId: message.id,
          text: safety ? '' : answer.reply,
          safety,
          createdAt,
        };
        await journal.transaction((db) => addReply(db, reply, 'server'));
        return answer.entitlement;
      }),
    );
  };
}

function failureOf(error: unknown): Attempt {
  return failureCode(error) ?? (error instanceof NoConsentError ? 'noConsent' : 'storage');
}

/** Gets a saved message its reply. Every attempt has the same id, so it is charged once at most. */
export function deliver(message: Exchange): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const account = selectAccount(getState());
    const failures: Attempt[] = [];
    dispatch(attempted({ id: message.id, attempt: 'sending' }));
    while (selectAccount(getState()) === account) {
      const attempt = await dispatch(ask(message)).then((): Attempt => 'answered', failureOf);
      const before = failures.filter((failure) => failure === attempt).length;
      if (before >= (ASKS_AGAIN[attempt] ?? 0)) {
        dispatch(attempted({ id: message.id, attempt }));
        if (attempt !== 'answered') await dispatch(refreshEntitlement());
        return;
      }
      failures.push(attempt);
      await new Promise((resolve) => setTimeout(resolve, ASK_AGAIN_MS));
    }
  };
}
