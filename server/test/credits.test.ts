import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@morning/core/dates';
import { describe, expect, it, vi } from 'vitest';
import { call } from '../../testing/server/client';
import { simulateCredits } from '../../testing/server/creditsSimulation';
import { message, purchase } from '../../testing/server/requests';
import { readEntitlement } from '../src/services/credits/entitlement';
import { claimPurchase } from '../src/services/credits/purchases';
import { entitlement, freeSession, NOON, refusal, serverForFile, TRIAL_MS } from './support';

const world = serverForFile();

async function spendAll(session) {
  let replies = 0;
  while (replies < 20 && (await session.call('POST /companion', message())).status === 200)
    replies++;
  return replies;
}

describe('the trial', () => {
  it('is unlimited for exactly 14 × 24 hours, and then there are five a day', async () => {
    const session = await world.server.signIn();
    expect(session.entitlement).toMatchObject({ tier: 'trial', trialEndsAt: NOON + TRIAL_MS });
    world.now += TRIAL_MS - 1;
    expect(await spendAll(session)).toBe(20);
    world.now += 1;
    expect(await entitlement(session)).toMatchObject({ tier: 'free', creditsLeft: 5 });
    expect(await spendAll(session)).toBe(5);
    expect(refusal(await session.call('POST /companion', message()))).toBe('402 no_credits');
  });
});

describe('free credits', () => {
  it("are shared by the account's devices", async () => {
    const phone = await freeSession(world, 'two devices');
    await phone.call('POST /companion', message());
    expect(await spendAll(await world.server.signIn('two devices'))).toBe(4);
  });

  it('refill at midnight in the last zone seen', async () => {
    const session = await freeSession(world, undefined, { timeZone: 'Asia/Tokyo' });
    await spendAll(session);
    const { nextRefillAt } = await entitlement(session);
    expect(nextRefillAt).toBe(Date.parse('2027-03-16T00:00:00+09:00'));
    const creditsAt = async (now, timeZone?) => {
      world.now = now;
      const options = { token: session.token, timeZone };
      return (await call(world.server.url, 'GET /entitlement', options)).body.creditsLeft;
    };
    expect(await creditsAt(nextRefillAt - 1, 'Not/AZone')).toBe(0);
    expect(await creditsAt(nextRefillAt)).toBe(5);
  });

  it('refill once per date, however often the zone changes', async () => {
    await freeSession(world, 'traveller');
    let replies = 0;
    for (const timeZone of [
      'UTC',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
      'Pacific/Kiritimati',
    ]) {
      replies += await spendAll(await world.server.signIn('traveller', { timeZone }));
    }
    world.now += 13 * HOUR_MS;
    replies += await spendAll(await world.server.signIn('traveller', { timeZone: 'UTC' }));
    expect(replies).toBe(10);
  });

  it('are explained by the ledger', async () => {
    const session = await freeSession(world);
    await session.call('POST /companion', message());
    world.model.mockRejectedValueOnce(new Error());
    await session.call('POST /companion', message());
    expect((await session.call('GET /entitlement/ledger')).body.entries).toMatchObject([
      { date: '2027-03-15', reason: 'failed', change: 0 },
      { date: '2027-03-15', reason: 'reply', change: -1, tier: 'free' },
      { date: '2027-03-15', reason: 'refill', change: 5 },
      { date: '2027-03-01', reason: 'refill', change: 5, tier: 'trial' },
    ]);
  });

  it('survive 300 simulated account-days of errors, crashes, retries and clock changes', async () => {
    const run = { seed: 20270106, accountDays: 300 };
    const { faults, events } = await simulateCredits(world.server.context, run);
    expect(faults).toEqual([]);
    expect(events).toEqual(
      expect.arrayContaining([
        'no_credits',
        'reply_pending',
        'crash before commit',
        'clock change',
      ]),
    );
  }, 180_000);
});

describe('Pro', () => {
  const post = async (session, body) => (await session.call('POST /purchases', body)).body;

  it('is unlimited, and renews', async () => {
    const session = await freeSession(world);
    await spendAll(session);
    const proEndsAt = world.now + 30 * DAY_MS;
    expect(await post(session, purchase())).toMatchObject({
      tier: 'pro',
      proEndsAt,
      proRenews: true,
    });
    expect(await spendAll(session)).toBe(20);
    world.now = proEndsAt;
    expect((await entitlement(session)).proEndsAt).toBe(proEndsAt + 30 * DAY_MS);
  });

  it('runs to its end once cancelled, and sending the old receipt again changes nothing', async () => {
    const [session, id] = [await freeSession(world), randomUUID()];
    const { proEndsAt } = await post(session, purchase('active', id));
    world.now += DAY_MS;
    await post(session, purchase('cancelled', id));
    expect(await post(session, purchase('active', id))).toMatchObject({
      proEndsAt,
      proRenews: false,
    });
    world.now = proEndsAt;
    expect(await entitlement(session)).toMatchObject({ tier: 'free', proEndsAt: null });
  });

  it('falls back to the remaining trial when refunded', async () => {
    const [session, id] = [await world.server.signIn(), randomUUID()];
    await post(session, purchase('active', id));
    expect((await post(session, purchase('refunded', id))).tier).toBe('trial');
  });

  it('belongs to one account, which no other can take it from or cancel it for', async () => {
    const [buyer, other, id] = [
      await world.server.signIn(),
      await world.server.signIn(),
      randomUUID(),
    ];
    await post(buyer, purchase('active', id));
    for (const state of ['active', 'refunded']) {
      expect(refusal(await other.call('POST /purchases', purchase(state, id)))).toBe(
        '409 purchase_taken',
      );
    }
    expect([(await entitlement(buyer)).tier, (await entitlement(other)).tier]).toEqual([
      'pro',
      'trial',
    ]);
  });

  it("is not granted on the client's word", async () => {
    const session = await freeSession(world);
    const answer = await session.call('POST /purchases', { receipt: 'paid', tier: 'pro' });
    expect(refusal(answer)).toBe('422 purchase_invalid');
    expect((await entitlement(session)).tier).toBe('free');
  });

  it("outlasts a store's outage, and ends within a day of a refund", async () => {
    const caller = { accountId: (await freeSession(world)).userId };
    const paid = { paidThrough: world.now + 30 * DAY_MS, renews: true, refunded: false };
    const lookUp = vi.fn().mockResolvedValueOnce(paid).mockRejectedValueOnce(new Error());
    lookUp.mockResolvedValue({ ...paid, refunded: true });
    const verifier = { store: 'shop', identify: async () => 'order-1', lookUp };
    const context = { ...world.server.context, verifier };
    await claimPurchase(context, caller, 'receipt');
    world.now += DAY_MS;
    expect(await readEntitlement(context, caller)).toMatchObject({
      tier: 'pro',
      purchases: 'store',
    });
    world.now += HOUR_MS;
    expect((await readEntitlement(context, caller)).tier).toBe('free');
  });
});
