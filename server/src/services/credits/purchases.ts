import type { Subscription } from '@morning/core/credits/rules';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@morning/core/dates';
import { describeError } from '../../config/log';
import type { Caller, Context } from '../context';
import { Refusal } from '../refusal';
import { withWallet } from './wallet';

const RETRY_MS = 5 * MINUTE_MS;

/** Daily, to learn of a cancellation or refund, and at its end, to learn of a renewal. */
function withRecheck({ paidThrough, renews, refunded }: Subscription, now: number) {
  const renewalDue = now < paidThrough ? paidThrough : renews ? now + HOUR_MS : Infinity;
  return { paidThrough, renews, refunded, recheckAt: Math.min(now + DAY_MS, renewalDue) };
}

function storeOutOfReach(error: unknown): never {
  throw new Refusal('purchases_unavailable', error);
}

/** Safe to repeat. The first account to present a purchase keeps it. */
export async function claimPurchase(
  context: Context,
  caller: Caller,
  receipt: string,
): Promise<void> {
  const { verifier, prisma } = context;
  if (!verifier) throw new Refusal('purchases_unavailable');
  const id = await verifier.identify(receipt).catch(storeOutOfReach);
  if (!id) throw new Refusal('purchase_invalid');

  const key = { store: verifier.store, id };
  const known = await prisma.purchase.findUnique({ where: { store_id: key } });
  const subscription = await verifier.lookUp(receipt, known).catch(storeOutOfReach);
  await withWallet(context, caller, async ({ tx, accountId, now }) => {
    const data = { receipt, ...withRecheck(subscription, now) };
    await tx.purchase.createMany({ data: { ...key, accountId, ...data }, skipDuplicates: true });
    const { count } = await tx.purchase.updateMany({ where: { ...key, accountId }, data });
    if (count === 0) throw new Refusal('purchase_taken');
  });
}

/** While the store is out of reach, what it last said stands. */
export async function recheckPurchases(context: Context, accountId: string): Promise<void> {
  const { verifier, prisma, now, log } = context;
  if (!verifier) return;
  const { store } = verifier;
  const due = await prisma.purchase.findMany({
    where: { accountId, store, recheckAt: { lte: now() } },
  });
  for (const purchase of due) {
    const data = await verifier.lookUp(purchase.receipt, purchase).then(
      (subscription) => withRecheck(subscription, now()),
      (error: unknown) => {
        log(`store ${describeError(error)}`);
        return { recheckAt: now() + RETRY_MS };
      },
    );
    // If `recheckAt` has moved, newer word from the store came in meanwhile.
    const { id, recheckAt } = purchase;
    await prisma.purchase.updateMany({ where: { store, id, recheckAt }, data });
  }
}
