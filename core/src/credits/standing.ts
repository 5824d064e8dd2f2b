import type { Standing } from '../api/entitlement';
import { DAY_MS } from '../dates';

export function canSend({ tier, creditsLeft }: Pick<Standing, 'tier' | 'creditsLeft'>): boolean {
  return tier !== 'free' || creditsLeft > 0;
}

/** Rounded up: the first day shows 14 and the last shows 1. */
export function trialDaysLeft({ trialEndsAt, serverTime }: Standing): number {
  return Math.max(0, Math.ceil((trialEndsAt - serverTime) / DAY_MS));
}

/** How long after it was fetched a standing changes by itself. The device's clock plays no part. */
export function msUntilChange(standing: Standing): number {
  const { nextRefillAt, trialEndsAt, proEndsAt, creditsHeldUntil, serverTime } = standing;
  const waits = [nextRefillAt, trialEndsAt, proEndsAt, creditsHeldUntil].map(
    (at) => (at ?? 0) - serverTime,
  );
  return Math.min(DAY_MS, ...waits.filter((wait) => wait > 0));
}
