import type { KeyObject } from 'node:crypto';
import type { Provider } from '@morning/core/api/auth';
import type { Plan, Subscription } from '@morning/core/credits/rules';
import type { Database } from '../config/database';
import type { Log } from '../config/log';

export type IdentityProvider = {
  standIn: boolean;
  issuers: [string, ...string[]];
  /** The first is the one that the app signs in with. */
  clientIds: [string, ...string[]];
  /** A stand-in's is a path on this server. */
  authorizationEndpoint(): Promise<string>;
  /** Null for a key that the issuer does not list. Throws when the issuer is out of reach. */
  publicKey(keyId: string): Promise<string | KeyObject | null>;
  /** For a provider that wants its grant revoked when the account is deleted. */
  grants?: {
    redeem(request: { code: string; subject: string; redirectUri: string }): Promise<string>;
    revoke(grant: string): Promise<void>;
  };
};

export type PromptMessage = { role: 'system' | 'user' | 'assistant'; content: string };

export type Model = {
  provider: string;
  canned: boolean;
  complete(prompt: PromptMessage[], signal: AbortSignal): Promise<string | null>;
};

export type PurchaseVerifier = {
  store: string;
  /** The store's id for the subscription, the same across renewals. Null for a bad receipt. */
  identify(receipt: string): Promise<string | null>;
  /** What the store says of it now. Throws when the store is out of reach. */
  lookUp(receipt: string, known: Subscription | null): Promise<Subscription>;
};

/** Whatever lies outside this server. Null where nothing is set up. */
export type Outside = {
  providers: Record<Provider, IdentityProvider | null>;
  model: Model | null;
  verifier: PurchaseVerifier | null;
};

/** What every service is given. */
export type Context = Outside &
  Pick<Database, 'prisma' | 'pool'> & {
    plan: Plan;
    secret: KeyObject;
    now(): number;
    log: Log;
  };

/** Whose request this is, and the zone that their device claims. */
export type Caller = { accountId: string; timeZone?: string };
