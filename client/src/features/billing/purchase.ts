import type { Billing, Receipt } from '@/device/billing';
import { selectCredits } from '@/features/credits/creditsSlice';
import { refreshEntitlement } from '@/features/credits/entitlement';
import type { AppState, AppThunk } from '@/features/store/store';
import { confirmReceipts, finishPurchases } from './receipts';
import type { Verdict } from './receipts';

export type Outcome =
  Exclude<Verdict, 'accepted'> | 'pro' | 'inactive' | 'cancelled' | 'failed' | 'unreachable';

type Shopping = AppThunk<Promise<Outcome>>;

const PROBLEMS = ['unconfirmed', 'taken', 'invalid'] as const;

const isPro = (state: AppState): boolean => selectCredits(state).entitlement?.tier === 'pro';
const problemIn = (verdicts: Verdict[]) => PROBLEMS.find((one) => verdicts.includes(one));

/** Takes what the store hands over to the server, whose answer alone decides the tier. */
function redeem(userId: string, fromStore: () => Promise<Receipt[] | null>): Shopping {
  return async (dispatch, getState) => {
    const receipts = await fromStore().catch(() => 'failed' as const);
    if (receipts === 'failed') return receipts;
    if (!receipts) return 'cancelled';
    const wasPro = isPro(getState());
    const problem = problemIn(await dispatch(confirmReceipts(userId, receipts)));
    if (receipts.length === 0 && !(await dispatch(refreshEntitlement()))) return 'unreachable';
    // One old receipt's refusal must not hide that another brought Pro.
    if (isPro(getState())) return (wasPro && problem) || 'pro';
    return problem ?? 'inactive';
  };
}

/** Nobody pays twice: an unconfirmed purchase, or Pro from another device, comes first. */
export function buyPro(billing: Billing, userId: string, offerId: string): Shopping {
  return async (dispatch, getState) => {
    if ((await dispatch(finishPurchases())).includes('unconfirmed')) return 'unconfirmed';
    if (!(await dispatch(refreshEntitlement()))) return 'unreachable';
    if (isPro(getState())) return 'pro';
    const buy = () => billing.buy(offerId).then((receipt) => (receipt ? [receipt] : null));
    return dispatch(redeem(userId, buy));
  };
}

export function restorePro(billing: Billing, userId: string): Shopping {
  return redeem(userId, () => billing.restore());
}

export function managePro(billing: Billing, userId: string): Shopping {
  return redeem(userId, () => billing.manage());
}
