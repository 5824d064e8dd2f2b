import type { DateLabel } from '../dates';

/** The device's IANA zone, sent with every request. Credits refill at its midnight. */
export const TIME_ZONE_HEADER = 'X-Time-Zone';

export type Tier = 'free' | 'trial' | 'pro';

/** What an account may use at one instant. All times are on the server's clock. */
export type Standing = {
  tier: Tier;
  /** Stays set after the trial has ended. */
  trialEndsAt: number;
  /** Today's free credits. Only the free tier spends them. */
  creditsLeft: number;
  creditsResetDate: DateLabel;
  dailyCredits: number;
  nextRefillAt: number;
  /** While replies are on their way, when the first of their credits is released at the latest. */
  creditsHeldUntil: number | null;
  /** Null unless the tier is `pro`. */
  proEndsAt: number | null;
  proRenews: boolean;
  serverTime: number;
};

/** What this server is set up to do. */
export type Offering = {
  /** Null where there is no model. `provider` is the name for the consent screen. */
  companion: { provider: string; canned: boolean } | null;
  purchases: 'store' | 'test' | 'none';
};

/** `GET /entitlement`. */
export type Entitlement = Standing & Offering;

export const LEDGER_PAGE = 50;

export type LedgerEntry = {
  id: number;
  at: number;
  /** The day whose credits this counts against. A day's changes add up to its balance. */
  date: DateLabel;
  /** `carried` is what the same identity had used that day before deleting its account. */
  reason: 'refill' | 'reply' | 'failed' | 'carried';
  change: number;
  tier: Tier;
};

/** `GET /entitlement/ledger`, newest first. */
export type LedgerResponse = { entries: LedgerEntry[] };
