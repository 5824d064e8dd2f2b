import { msUntilChange } from '@morning/core/credits/standing';
import { onForeground } from '@/device/appState';
import { onConnection } from '@/device/network';
import { selectAccount } from '@/features/account/accountSlice';
import { finishPurchases } from '@/features/billing/receipts';
import { selectCredits } from '@/features/credits/creditsSlice';
import { recallEntitlement, refreshEntitlement } from '@/features/credits/entitlement';
import type { AppStore } from '@/features/store/store';
import { journal } from '@/storage/journal';

const RETRY_MS = 20_000;
/** Keeps a timer that fires a little early from asking just before the change. */
const MARGIN_MS = 250;
/** A restore brings many pages of chat, which need only one look at the credits. */
const CHAT_SETTLE_MS = 1_000;

/** Keeps the entitlement current, and finishes purchases. It does nothing while signed out. */
export function start({ dispatch, getState, subscribe }: AppStore): () => void {
  let online = true;
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let seen: Partial<ReturnType<typeof watched>> = {};

  function watched() {
    const state = getState();
    return { account: selectAccount(state), date: state.clock.date, credits: selectCredits(state) };
  }

  const isActive = (): boolean => !stopped && online && seen.account?.status === 'signedIn';

  function catchUpIn(ms: number): void {
    clearTimeout(timer);
    if (isActive()) timer = setTimeout(catchUp, ms);
  }

  function schedule(): void {
    const { entitlement, unreachable, unconfirmed } = selectCredits(getState());
    const settled = entitlement && !unreachable && !unconfirmed;
    catchUpIn(settled ? msUntilChange(entitlement) + MARGIN_MS : RETRY_MS);
  }

  async function catchUp(): Promise<void> {
    if (!isActive()) return;
    await dispatch(finishPurchases());
    await dispatch(refreshEntitlement());
    schedule();
  }

  function follow(): void {
    const before = seen;
    seen = watched();
    if (seen.account !== before.account) void dispatch(recallEntitlement()).then(catchUp);
    // Timers stand still while a device sleeps.
    else if (seen.date !== before.date) void catchUp();
    else if (seen.credits !== before.credits) schedule();
  }

  follow();
  const stops = [
    subscribe(follow),
    onForeground(catchUp),
    onConnection((connected) => {
      const returned = connected && !online;
      online = connected;
      if (returned) void catchUp();
    }),
    journal.onChange((kinds) => kinds.includes('chat') && catchUpIn(CHAT_SETTLE_MS)),
  ];
  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
