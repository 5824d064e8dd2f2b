import type { Entitlement } from './entitlement';

export const HISTORY_MESSAGES = 20;
export const CHECK_IN_DAYS = 14;

/** The server gives up on the model after this long, and its hold on the credit ends soon after. */
export const MODEL_DEADLINE_MS = 40_000;
export const CREDIT_LEASE_MS = 50_000;
/** How long the app should wait for an answer. */
export const COMPANION_DEADLINE_MS = 55_000;

export type CompanionResponse = ({ safety: false; reply: string } | { safety: true }) & {
  /** Pass this to `replyRecord`, to make the record that the server stored. */
  createdAt: number;
  creditsLeft: number;
  entitlement: Entitlement;
};
