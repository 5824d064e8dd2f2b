import { bodyOf } from '@morning/core/records/record';
import type { JournalRecord } from '@morning/core/records/record';
import type { Context } from '../../server/src/services/context';

/** What the simulated user saw, worked out without the credit rules. */
export type Witness = {
  accountId: string;
  /** By the text that the model gave: what that attempt should cost, and against which date. */
  prices: Map<string, { cost: number; date: string }>;
  /** By message id: the reply that the app was given. */
  received: Map<string, string>;
  /** Messages whose last answer said that no credit was used. */
  uncharged: Set<string>;
};

export const FAULTS = [
  'overspend',
  'double charge',
  'charge without a stored reply',
  'wrong price',
  'lost reply',
  'false "no credit was used"',
  'second refill of a date',
  'unexplained balance',
  'refusal with credit left',
] as const;
export type Fault = (typeof FAULTS)[number];

/** Compares the database with what the user saw. */
export async function audit({ prisma, plan }: Context, witness: Witness): Promise<Fault[]> {
  const { ledger, records, creditsResetDate, creditsUsed } = await prisma.account.findUniqueOrThrow(
    {
      where: { id: witness.accountId },
      include: { ledger: true, records: true },
    },
  );
  const replies = records.flatMap(
    ({ json }) => bodyOf<'chat'>(JSON.parse(json) as JournalRecord<'chat'>) ?? [],
  );
  const stored = new Map(replies.map((reply) => [reply.replyTo, reply]));
  const charges = ledger.filter(({ reason }) => reason === 'reply');
  const charged = new Map(charges.map((charge) => [charge.messageId, charge]));
  const refills = ledger.filter(({ reason }) => reason === 'refill').map(({ date }) => date);
  const priced = replies
    .filter(({ safety }) => !safety)
    .map(({ text, replyTo }) => ({ ...witness.prices.get(text), charge: charged.get(replyTo) }));
  const spent = (date: string) => priced.filter((one) => one.date === date && one.cost).length;
  const balance = (date: string) =>
    ledger.reduce((sum, entry) => sum + (entry.date === date ? entry.change : 0), 0);

  const found: Partial<Record<Fault, boolean>> = {
    overspend: priced.some(({ date = '' }) => spent(date) > plan.dailyCredits),
    'double charge': charged.size < charges.length,
    'charge without a stored reply': charges.some(({ messageId }) => !stored.get(messageId)?.text),
    'wrong price': priced.some(
      ({ cost, date, charge }) => !charge || -charge.change !== cost || charge.date !== date,
    ),
    'lost reply': [...witness.received].some(([id, text]) => stored.get(id)?.text !== text),
    'false "no credit was used"': [...witness.uncharged].some((id) => charged.has(id)),
    'second refill of a date': new Set(refills).size < refills.length,
    'unexplained balance':
      creditsUsed !== spent(creditsResetDate) ||
      refills.some((date) => balance(date) !== plan.dailyCredits - spent(date)),
  };
  return FAULTS.filter((fault) => found[fault]);
}
