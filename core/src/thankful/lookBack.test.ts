import { expect, it } from 'vitest';
import { intervalOf, lookBackDates } from './lookBack';

it.each([
  ['2026-01-06', '2027-01-06', 'year'],
  ['2026-12-06', '2027-01-06', 'month'],
  ['2026-12-30', '2027-01-06', 'week'],
  ['2027-01-05', '2027-01-06', null],
  ['2027-02-28', '2027-03-31', null],
  ['2027-03-03', '2027-03-31', null],
  ['2027-03-01', '2028-02-29', null],
])('%s, seen from %s, is %s', (date, today, interval) => {
  expect(intervalOf(date, today)).toBe(interval);
});

it('tries the anniversaries first, then every earlier day, and never today or later', () => {
  const finished = ['2026-01-06', '2026-05-05', '2026-12-30', '2027-01-06', '2027-01-07'];
  expect(lookBackDates(finished, '2027-01-06', 0.5)).toEqual([
    ...['2026-01-06', '2026-12-30'],
    ...['2026-05-05', '2026-12-30', '2026-01-06'],
  ]);
});
