import { failureCode } from '@/api/http';
import { postPurchase } from '@/api/purchases';
import type { Receipt } from '@/device/billing';
import { withSession } from '@/features/account/withSession';
import { receiptsSent } from '@/features/credits/creditsSlice';
import { withEntitlement } from '@/features/credits/entitlement';
import type { AppThunk } from '@/features/store/store';
import { journal } from '@/storage/journal';
import { readLocal, writeLocal } from '@/storage/localValues';

/** `unconfirmed` is the only one after which a receipt is kept, to be sent again. */
export type Verdict = 'accepted' | 'taken' | 'invalid' | 'unconfirmed';

const REFUSALS: Record<string, Verdict> = {
  purchase_taken: 'taken',
  purchase_invalid: 'invalid',
  invalid_request: 'invalid',
  too_large: 'invalid',
};

const keyOf = (userId: string): string => `billing/${userId}/unconfirmed`;

/** A full disk must not stand between a payment and the server, so a failure here is let go. */
function changeKept(userId: string, change: (kept: Receipt[]) => Receipt[]): Promise<void> {
  return journal
    .run(async (db) => {
      const kept = await readLocal<Receipt[]>(db, keyOf(userId));
      await writeLocal(db, keyOf(userId), [...new Set(change(kept ?? []))]);
    })
    .catch(() => {});
}

function send(userId: string, receipts: Receipt[]): AppThunk<Promise<Verdict[]>> {
  return async (dispatch) => {
    const verdicts: Verdict[] = [];
    for (const receipt of receipts) {
      const verdict = await dispatch(
        withEntitlement((session) =>
          // The account can change while the store's sheet is open.
          session.userId === userId ? postPurchase(session, { receipt }) : Promise.reject(),
        ),
      ).then(
        (): Verdict => 'accepted',
        (error: unknown) => REFUSALS[failureCode(error) ?? ''] ?? 'unconfirmed',
      );
      if (verdict !== 'unconfirmed')
        await changeKept(userId, (kept) => kept.filter((other) => other !== receipt));
      verdicts.push(verdict);
    }
    dispatch(receiptsSent({ unconfirmed: verdicts.includes('unconfirmed') }));
    return verdicts;
  };
}

/** Keeps the receipts on the device first, so that a lost answer or a crash loses no purchase. */
export function confirmReceipts(userId: string, receipts: Receipt[]): AppThunk<Promise<Verdict[]>> {
  return async (dispatch) => {
    await changeKept(userId, (kept) => [...kept, ...receipts]);
    return receipts.length > 0 ? dispatch(send(userId, receipts)) : [];
  };
}

/** Sends again whatever the server has yet to confirm for this account. */
export function finishPurchases(): AppThunk<Promise<Verdict[]>> {
  return (dispatch) =>
    dispatch(
      withSession(async ({ userId }) => {
        const kept = await journal.run((db) => readLocal<Receipt[]>(db, keyOf(userId)));
        return dispatch(send(userId, kept ?? []));
      }),
    ).catch(() => []);
}
