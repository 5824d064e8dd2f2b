import { createHmac } from 'node:crypto';
import type { AccountDeletionResponse, Provider } from '@morning/core/api/auth';
import { openWallet, tierAt } from '@morning/core/credits/rules';
import type { Usage } from '@morning/core/credits/rules';
import { DAY_MS } from '@morning/core/dates';
import type { Transaction } from '../config/database';
import { describeError } from '../config/log';
import type { Context } from './context';
import { Refusal } from './refusal';

const TRIAL_MARKER_MS = 365 * DAY_MS;

type Identity = { provider: Provider; subject: string };

/** Makes sign-ins and deletions of one identity take turns, and gives its keyed hash. */
async function lockIdentity(
  { secret }: Context,
  tx: Transaction,
  { provider, subject }: Identity,
): Promise<string> {
  const hash = createHmac('sha256', secret).update(`trial/${provider}/${subject}`).digest('hex');
  await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${hash}, 0))`;
  return hash;
}

function usageOf({ trialEndsAt, creditsResetDate, creditsUsed }: Usage): Usage {
  return { trialEndsAt, creditsResetDate, creditsUsed };
}

export async function findOrCreateAccount(
  context: Context,
  tx: Transaction,
  identity: Identity,
  timeZone?: string,
): Promise<string> {
  const identityHash = await lockIdentity(context, tx, identity);
  const existing = await tx.account.findUnique({ where: { provider_subject: identity } });
  if (existing) return existing.id;

  const now = context.now();
  const marker = await tx.trialMarker.findUnique({ where: { identityHash } });
  if (marker) await tx.trialMarker.deleteMany({ where: { identityHash } });
  const earlier = marker && now < marker.expiresAt ? usageOf(marker) : undefined;
  const wallet = openWallet(context.plan, now, timeZone, earlier);

  const line = { at: now, date: wallet.creditsResetDate, tier: tierAt(wallet, [], now) };
  const refill = { ...line, reason: 'refill', change: context.plan.dailyCredits } as const;
  const carried = { ...line, reason: 'carried', change: -wallet.creditsUsed } as const;
  const ledger = { create: wallet.creditsUsed > 0 ? [refill, carried] : [refill] };
  return (await tx.account.create({ data: { ...identity, ...wallet, ledger } })).id;
}

/** Whether the provider no longer links the user to this app, as far as we can tell. */
async function revokeGrant(context: Context, grant: string | null): Promise<boolean> {
  const { apple } = context.providers;
  if (apple?.standIn) return true;
  if (!grant || !apple?.grants) return false;
  try {
    await apple.grants.revoke(grant);
    return true;
  } catch (error) {
    context.log(`revoke ${describeError(error)}`);
    return false;
  }
}

/** Every other row of the account goes with it, by cascade. */
export async function deleteAccount(
  context: Context,
  id: string,
): Promise<AccountDeletionResponse> {
  const { provider, grant } = await context.prisma.$transaction(async (tx) => {
    const identity = await tx.account.findUnique({ where: { id } });
    if (!identity) throw new Refusal('signed_out');
    const identityHash = await lockIdentity(context, tx, identity);
    // The row as it was deleted: a reply may have been charged since it was read.
    const [account] = await tx.$queryRaw<(typeof identity)[]>`
      DELETE FROM "Account" WHERE id = ${id}::uuid RETURNING *`;
    if (!account) throw new Refusal('signed_out');
    // An older marker is still there if this account was made while the server had another secret.
    const marker = {
      identityHash,
      ...usageOf(account),
      expiresAt: context.now() + TRIAL_MARKER_MS,
    };
    await tx.trialMarker.upsert({ where: { identityHash }, create: marker, update: marker });
    return account;
  });
  return { revokeAppleManually: provider === 'apple' && !(await revokeGrant(context, grant)) };
}
