import type { Entitlement } from '@morning/core/api/entitlement';
import { useMemo, useRef, useState } from 'react';
import { storeBilling } from '@/device/billing';
import type { Billing } from '@/device/billing';
import { standInBilling } from '@/device/billingStandIn';
import type { StoreChoice, StoreSheet } from '@/device/billingStandIn';
import { useAppDispatch } from '@/features/store/hooks';
import type { AppThunk } from '@/features/store/store';
import { buyPro, managePro, restorePro } from './purchase';
import type { Outcome } from './purchase';

export type OpenSheet = StoreSheet & { answer: (choice: StoreChoice | null) => void };

type Action = 'buy' | 'restore' | 'manage';

export type Shop = {
  /** Null where nothing can be bought. */
  billing: Billing | null;
  /** The stand-in store's sheet, for the screen to show. */
  sheet: OpenSheet | null;
  busy: Action | null;
  /** How the latest action ended. */
  outcome: Outcome | null;
  buy: (offerId: string) => void;
  restore: () => void;
  manage: () => void;
};

export function useShop(userId: string, purchases: Entitlement['purchases']): Shop {
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<Shop['sheet']>(null);
  const [busy, setBusy] = useState<Shop['busy']>(null);
  const [outcome, setOutcome] = useState<Shop['outcome']>(null);
  // State would let a second tap in before the next render.
  const running = useRef(false);

  const billing = useMemo(() => {
    if (purchases !== 'test') return purchases === 'store' ? storeBilling(userId) : null;
    return standInBilling((shown) =>
      new Promise<StoreChoice | null>((answer) => setSheet({ ...shown, answer })).finally(() =>
        setSheet(null),
      ),
    );
  }, [purchases, userId]);

  async function run(action: Action, work: (store: Billing) => AppThunk<Promise<Outcome>>) {
    if (!billing || running.current) return;
    running.current = true;
    setBusy(action);
    setOutcome(null);
    const result = await dispatch(work(billing));
    // After managing, the plan itself shows what changed.
    const plain = action === 'manage' && (result === 'pro' || result === 'inactive');
    setOutcome(plain ? null : result);
    setBusy(null);
    running.current = false;
  }

  return {
    billing,
    sheet,
    busy,
    outcome,
    buy: (offerId) => void run('buy', (store) => buyPro(store, userId, offerId)),
    restore: () => void run('restore', (store) => restorePro(store, userId)),
    manage: () => void run('manage', (store) => managePro(store, userId)),
  };
}
