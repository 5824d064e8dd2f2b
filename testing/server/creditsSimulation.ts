import { randomUUID } from 'node:crypto';
import { CREDIT_LEASE_MS } from '@morning/core/api/companion';
import { confirmsNoCharge } from '@morning/core/api/errors';
import { testReceipt } from '@morning/core/api/purchases';
import { DAY_MS, HOUR_MS } from '@morning/core/dates';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import type { Transaction } from '../../server/src/config/database';
import { findOrCreateAccount } from '../../server/src/services/accounts';
import { sendMessage } from '../../server/src/services/companion/companion';
import { RISK_FLAG } from '../../server/src/services/companion/prompt';
import type { Context } from '../../server/src/services/context';
import { claimPurchase } from '../../server/src/services/credits/purchases';
import { Refusal } from '../../server/src/services/refusal';
import { testVerifier } from '../../server/src/stand-ins/purchases';
import { audit } from './creditsAudit';
import type { Fault, Witness } from './creditsAudit';
import { message } from './requests';

const DAYS_PER_ACCOUNT = 50;

const START = Date.parse('2027-03-01T06:00:00Z');
const ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/Berlin', 'America/Havana', 'UTC'];
const TROUBLES = [
  'model error',
  'blank reply',
  'risk flag',
  'slow model',
  'crash in the model call',
  'crash before commit',
  'lost reply',
] as const;

export type Simulated = { faults: Fault[]; events: string[] };

class Crash extends Error {}

/** As if the process died with its second transaction, which stores the reply, still open. */
function dyingBeforeCommit({ prisma }: Context): Context['prisma'] {
  let begun = 0;
  const $transaction = (work: (tx: Transaction) => Promise<unknown>) =>
    prisma.$transaction(async (tx) => {
      const result = await work(tx);
      if (++begun === 2) throw new Crash();
      return result;
    });
  return { purchase: prisma.purchase, $transaction } as Context['prisma'];
}

/** One account's 50 days through the real services and database, on a clock of its own. */
async function simulateAccount(server: Context, seed: number): Promise<Simulated> {
  const generator = xoroshiro128plus(Math.imul(seed + 1, 0x9e3779b1));
  generator.unsafeJump?.();
  const below = (limit: number) => unsafeUniformIntDistribution(0, limit - 1, generator);
  const pick = <T>(items: readonly T[]): T => items[below(items.length)]!;

  let clock = START;
  let timeZone = pick(ZONES);
  const context: Context = { ...server, now: () => clock, verifier: testVerifier(() => clock) };
  const identity = { provider: 'google', subject: randomUUID() } as const;
  const accountId = await server.prisma.$transaction((tx) =>
    findOrCreateAccount(context, tx, identity, timeZone),
  );
  const witness: Witness = {
    accountId,
    prices: new Map(),
    received: new Map(),
    uncharged: new Set(),
  };
  const { faults, events }: Simulated = { faults: [], events: [] };
  const sent: string[] = [];
  const slow: (() => Promise<void>)[] = [];
  const datesReserved: string[] = [];
  let proUntil = 0;

  let date = '';
  const touch = () => {
    const today = new Date(clock).toLocaleDateString('sv', { timeZone });
    if (today > date) date = today;
  };
  touch();

  /** Returns when the request has ended or is stuck in the model call. */
  async function attempt(id: string): Promise<void> {
    const trouble = below(5) < 2 ? pick(TROUBLES) : null;
    touch();
    const isFree = clock >= START + context.plan.trialDays * DAY_MS && clock >= proUntil;
    let onStuck = (): void => {};
    const stuck = new Promise<void>((resolve) => (onStuck = resolve));

    async function complete(): Promise<string> {
      const text = `reply ${witness.prices.size}`;
      witness.prices.set(text, { cost: Number(isFree), date });
      witness.uncharged.delete(id);
      if (isFree) datesReserved.push(date);
      events.push(trouble ?? 'plain reply');
      if (trouble === 'model error') throw new Error();
      if (trouble === 'slow model' || trouble === 'crash in the model call') {
        await new Promise<void>((resume) => {
          if (trouble === 'slow model') slow.push(() => (touch(), resume(), ended));
          onStuck();
        });
      }
      return trouble === 'blank reply' ? ' ' : trouble === 'risk flag' ? RISK_FLAG : text;
    }

    const prisma = trouble === 'crash before commit' ? dyingBeforeCommit(context) : context.prisma;
    const caller = {
      accountId,
      get timeZone() {
        return timeZone;
      },
    };
    const model = { provider: '', canned: true, complete };
    const ended = sendMessage({ ...context, prisma, model }, caller, message('Hello', id)).then(
      (answer) => {
        const text = answer.safety ? '' : answer.reply;
        if ((witness.received.get(id) ?? text) !== text) faults.push('lost reply');
        if (trouble !== 'lost reply') witness.received.set(id, text);
      },
      (error: unknown) => {
        if (error instanceof Crash) return;
        if (!(error instanceof Refusal)) throw error;
        events.push(error.code);
        if (confirmsNoCharge(error.code)) witness.uncharged.add(id);
        if (error.code !== 'no_credits') return;
        const taken = datesReserved.filter((one) => one === date).length;
        if (!isFree || taken < context.plan.dailyCredits) faults.push('refusal with credit left');
      },
    );
    await Promise.race([ended, stuck]);
  }

  const buysOn = below(4) === 0 ? below(DAYS_PER_ACCOUNT) : -1;
  for (let day = 0; day < DAYS_PER_ACCOUNT; day++) {
    // Often just before midnight in UTC, so that replies cross it.
    clock = START + day * DAY_MS + (below(3) === 0 ? 18 * HOUR_MS - 30_000 : below(DAY_MS));
    if (day === buysOn) {
      const receipt = testReceipt({ id: randomUUID(), offerId: 'pro_monthly', state: 'cancelled' });
      await claimPurchase(context, { accountId, timeZone }, receipt);
      touch();
      proUntil = clock + 30 * DAY_MS;
      events.push('purchase');
    }
    for (let step = pick([0, 1, 1, 1, 2, 2, 16]); step > 0; step--) {
      clock += below(12_000);
      const change = below(40);
      if (change === 0) timeZone = pick(ZONES);
      if (change === 1) clock += pick([-DAY_MS, -HOUR_MS, -CREDIT_LEASE_MS, HOUR_MS]);
      if (change < 2) events.push(change === 0 ? 'zone change' : 'clock change');

      const isRetry = sent.length > 0 && below(4) === 0;
      if (isRetry) events.push('retry');
      else sent.push(randomUUID());
      await attempt(isRetry ? pick(sent.slice(-3)) : sent.at(-1)!);
      if (below(3) === 0) await slow.shift()?.();
    }
  }
  for (const finish of slow) await finish();
  return { faults: [...faults, ...(await audit(context, witness))], events };
}

export async function simulateCredits(
  server: Context,
  { seed, accountDays }: { seed: number; accountDays: number },
): Promise<Simulated> {
  const seeds = Array.from({ length: accountDays / DAYS_PER_ACCOUNT }, (_, index) => seed + index);
  const accounts: Simulated[] = [];
  const worker = async () => {
    for (let next; (next = seeds.pop()) !== undefined;) {
      accounts.push(await simulateAccount(server, next));
    }
  };
  await Promise.all(Array.from({ length: 8 }, worker));
  return {
    faults: accounts.flatMap(({ faults }) => faults),
    events: accounts.flatMap(({ events }) => events),
  };
}
