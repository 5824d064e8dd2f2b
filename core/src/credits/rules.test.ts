import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../dates';
import { openWallet, refill, standingAt } from './rules';
import { canSend, msUntilChange, trialDaysLeft } from './standing';
import { dateInZone, endOfDateInZone } from './zones';

const PLAN = { trialDays: 14, dailyCredits: 5 };
const NOON = Date.parse('2027-03-01T12:00:00Z');
const zone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instant = fc.integer({ min: NOON, max: NOON + 365 * DAY_MS });

function standing(now, more = {}) {
  const wallet = refill(openWallet(PLAN, NOON), now);
  return standingAt(PLAN, { wallet, holds: [], subscriptions: [], ...more }, now);
}

describe('the end of a date', () => {
  it.each([
    ['a 23-hour day', '2027-03-28', 'Europe/Berlin', '2027-03-28T22:00Z'],
    ['a skipped midnight', '2027-03-13', 'America/Havana', '2027-03-14T05:00Z'],
    ['a repeated last hour', '2027-04-03', 'America/Santiago', '2027-04-04T04:00Z'],
    ['a quarter-hour zone', '2027-03-01', 'Asia/Kathmandu', '2027-03-01T18:15Z'],
    ['the earliest zone', '2027-03-01', 'Pacific/Kiritimati', '2027-03-01T10:00Z'],
  ])('is right for %s', (_name, date, timeZone, end) => {
    expect(endOfDateInZone(date, timeZone)).toBe(Date.parse(end));
  });

  it('is exactly when the refill comes, in every zone', () => {
    fc.assert(
      fc.property(zone, instant, (timeZone, now) => {
        const wallet = { ...openWallet(PLAN, now, timeZone), creditsUsed: 5 };
        const end = endOfDateInZone(dateInZone(now, timeZone), timeZone);
        expect([refill(wallet, end - 1).creditsUsed, refill(wallet, end).creditsUsed]).toEqual([
          5, 0,
        ]);
      }),
    );
  });
});

it('refills no date twice, whatever the clock and zone do', () => {
  const nearby = fc.integer({ min: NOON - 2 * DAY_MS, max: NOON + 2 * DAY_MS });
  fc.assert(
    fc.property(fc.array(fc.tuple(nearby, zone), { minLength: 10 }), (visits) => {
      let wallet = openWallet(PLAN, NOON);
      const refilled = [wallet.creditsResetDate];
      for (const [now, timeZone] of visits) {
        wallet = refill({ ...wallet, creditsUsed: 5 }, now, timeZone);
        if (wallet.creditsUsed === 0) refilled.push(wallet.creditsResetDate);
      }
      expect(refilled).toEqual([...new Set(refilled)].sort());
    }),
  );
});

it('counts the trial down from 14 to 1', () => {
  const days = [0, 1, 13 * DAY_MS, 14 * DAY_MS - 1, 14 * DAY_MS];
  expect(days.map((ms) => trialDaysLeft(standing(NOON + ms)))).toEqual([14, 14, 1, 1, 0]);
});

it('stops only a free account with no credits', () => {
  const tiers = ['free', 'trial', 'pro'];
  expect(tiers.map((tier) => canSend({ tier, creditsLeft: 0 }))).toEqual([false, true, true]);
});

it('knows when a standing next changes by itself', () => {
  const hold = { date: '2027-03-01', tier: 'free', expiresAt: NOON + 5 };
  expect(msUntilChange(standing(NOON))).toBe(12 * HOUR_MS);
  expect(msUntilChange(standing(NOON + 14 * DAY_MS - 7))).toBe(7);
  expect(msUntilChange(standing(NOON, { holds: [hold] }))).toBe(5);
});
