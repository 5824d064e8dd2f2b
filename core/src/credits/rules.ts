import type { Standing, Tier } from '../api/entitlement';
import { DAY_MS } from '../dates';
import type { DateLabel } from '../dates';
import { dateInZone, endOfDateInZone, isTimeZone } from './zones';

export type Plan = { trialDays: number; dailyCredits: number };

/** What is remembered of an identity's trial and day, even after its account is deleted. */
export type Usage = { trialEndsAt: number; creditsResetDate: DateLabel; creditsUsed: number };

export type Wallet = Usage & { timeZone: string };

/** A reply on its way. On the free tier it keeps one of that date's credits aside. */
export type Hold = { date: DateLabel; tier: Tier; expiresAt: number };

export type Subscription = { paidThrough: number; renews: boolean; refunded: boolean };

export type Holdings = { wallet: Wallet; holds: Hold[]; subscriptions: Subscription[] };

function zoneOr(fallback: string, claimed: string | undefined): string {
  return claimed && isTimeZone(claimed) ? claimed : fallback;
}

/** A new account's wallet. An identity that had an account before carries on where it stopped. */
export function openWallet(plan: Plan, now: number, zone?: string, earlier?: Usage): Wallet {
  const timeZone = zoneOr('UTC', zone);
  const usage = earlier ?? {
    trialEndsAt: now + plan.trialDays * DAY_MS,
    creditsResetDate: dateInZone(now, timeZone),
    creditsUsed: 0,
  };
  return refill({ ...usage, timeZone }, now);
}

/** The date only ever moves forward, so no change of zone or clock refills one date twice. */
export function refill(wallet: Wallet, now: number, zone?: string): Wallet {
  const timeZone = zoneOr(wallet.timeZone, zone);
  const today = dateInZone(now, timeZone);
  return today > wallet.creditsResetDate
    ? { ...wallet, timeZone, creditsResetDate: today, creditsUsed: 0 }
    : { ...wallet, timeZone };
}

export function isLive(hold: Pick<Hold, 'expiresAt'>, now: number): boolean {
  return now < hold.expiresAt;
}

/** A reply is priced when it is asked for. */
export function costOf(hold: Pick<Hold, 'tier'>): number {
  return hold.tier === 'free' ? 1 : 0;
}

/** A reply that was asked for before midnight is paid from the old day, not the new one. */
export function debit(wallet: Wallet, hold: Hold): Wallet {
  return hold.date === wallet.creditsResetDate
    ? { ...wallet, creditsUsed: wallet.creditsUsed + costOf(hold) }
    : wallet;
}

function isPaid({ refunded, paidThrough }: Subscription, now: number): boolean {
  return !refunded && now < paidThrough;
}

export function tierAt(usage: Usage, subscriptions: Subscription[], now: number): Tier {
  if (subscriptions.some((one) => isPaid(one, now))) return 'pro';
  return now < usage.trialEndsAt ? 'trial' : 'free';
}

export function standingAt(plan: Plan, holdings: Holdings, now: number): Standing {
  const { wallet } = holdings;
  const paid = holdings.subscriptions.filter((one) => isPaid(one, now));
  const held = holdings.holds.filter(
    (hold) => isLive(hold, now) && costOf(hold) > 0 && hold.date === wallet.creditsResetDate,
  );
  return {
    tier: tierAt(wallet, paid, now),
    trialEndsAt: wallet.trialEndsAt,
    creditsLeft: Math.max(0, plan.dailyCredits - wallet.creditsUsed - held.length),
    creditsResetDate: wallet.creditsResetDate,
    dailyCredits: plan.dailyCredits,
    nextRefillAt: endOfDateInZone(wallet.creditsResetDate, wallet.timeZone),
    creditsHeldUntil: held.length > 0 ? Math.min(...held.map((hold) => hold.expiresAt)) : null,
    proEndsAt: paid.length > 0 ? Math.max(...paid.map((one) => one.paidThrough)) : null,
    proRenews: paid.some((one) => one.renews),
    serverTime: now,
  };
}
