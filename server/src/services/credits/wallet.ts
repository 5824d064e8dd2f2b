import type { Entitlement, LedgerEntry, Tier } from '@morning/core/api/entitlement';
import { costOf, debit, isLive, refill, standingAt, tierAt } from '@morning/core/credits/rules';
import type { Hold, Holdings, Subscription, Wallet } from '@morning/core/credits/rules';
import type { Transaction } from '../../config/database';
import type { Caller, Context } from '../context';
import { Refusal } from '../refusal';

export type MessageHold = Hold & { id: string; messageId: string };

/** An account under its lock. The functions below keep it equal to what the transaction has. */
export type Locked = Omit<Holdings, 'holds'> & {
  tx: Transaction;
  accountId: string;
  now: number;
  holds: MessageHold[];
};

async function load(context: Context, tx: Transaction, accountId: string): Promise<Locked> {
  const [wallet] = await tx.$queryRaw<Wallet[]>`
    SELECT "trialEndsAt", "timeZone", "creditsResetDate", "creditsUsed"
    FROM "Account" WHERE id = ${accountId}::uuid FOR NO KEY UPDATE`;
  if (!wallet) throw new Refusal('signed_out');

  // A second statement, to see what was committed while the first waited for the lock. Only the
  // current store's purchases count, so a test purchase is worth nothing in production.
  const [rest] = await tx.$queryRaw<[{ holds: MessageHold[]; subscriptions: Subscription[] }]>`
    SELECT
      (SELECT coalesce(json_agg(h), '[]') FROM "Hold" h WHERE "accountId" = ${accountId}::uuid) AS holds,
      (SELECT coalesce(json_agg(p), '[]') FROM "Purchase" p
       WHERE "accountId" = ${accountId}::uuid AND store = ${context.verifier?.store ?? ''}) AS subscriptions`;
  return { tx, accountId, now: context.now(), wallet, ...rest };
}

async function saveWallet(locked: Locked, wallet: Wallet): Promise<void> {
  if (JSON.stringify(wallet) === JSON.stringify(locked.wallet)) return;
  await locked.tx.account.updateMany({ where: { id: locked.accountId }, data: wallet });
  locked.wallet = wallet;
}

async function writeLedger(
  { tx, accountId, now }: Locked,
  entry: Pick<LedgerEntry, 'date' | 'reason' | 'change'> & { tier: Tier; messageId?: string },
): Promise<void> {
  await tx.ledgerEntry.createMany({ data: { accountId, at: now, ...entry } });
}

/** Ends a hold. The debit and its ledger line are made here and nowhere else. */
export async function settleHold(
  locked: Locked,
  hold: MessageHold,
  reason: 'reply' | 'failed',
): Promise<void> {
  const { id, date, tier, messageId } = hold;
  await locked.tx.hold.deleteMany({ where: { id } });
  locked.holds = locked.holds.filter((other) => other.id !== id);
  if (reason === 'reply') await saveWallet(locked, debit(locked.wallet, hold));
  const change = reason === 'reply' ? -costOf(hold) : 0;
  await writeLedger(locked, { date, tier, messageId, reason, change });
}

/** Runs `work` in one transaction with the account locked, its day current and its holds live. */
export function withWallet<T>(
  context: Context,
  { accountId, timeZone }: Caller,
  work: (locked: Locked) => T | Promise<T>,
): Promise<T> {
  return context.prisma.$transaction(async (tx) => {
    const locked = await load(context, tx, accountId);
    const { now, wallet: before } = locked;
    // Lapsed holds are removed, not just ignored, so a clock that steps back cannot revive one.
    for (const hold of locked.holds.filter((one) => !isLive(one, now))) {
      await settleHold(locked, hold, 'failed');
    }
    await saveWallet(locked, refill(before, now, timeZone));
    if (locked.wallet.creditsResetDate !== before.creditsResetDate) {
      await writeLedger(locked, {
        date: locked.wallet.creditsResetDate,
        tier: tierAt(locked.wallet, locked.subscriptions, now),
        reason: 'refill',
        change: context.plan.dailyCredits,
      });
    }
    return work(locked);
  });
}

export function entitlementOf({ plan, model, verifier }: Context, locked: Locked): Entitlement {
  return {
    ...standingAt(plan, locked, locked.now),
    companion: model && { provider: model.provider, canned: model.canned },
    purchases: !verifier ? 'none' : verifier.store === 'test' ? 'test' : 'store',
  };
}
