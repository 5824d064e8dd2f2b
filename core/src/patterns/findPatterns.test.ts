import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../dates';
import { WEATHER_TAGS } from '../journal/entries';
import { findPatterns } from './findPatterns';
import fixtures from './fixtures/patterns.json';

const FACTORS = ['moon', 'daylight', 'weather'];

test.each(fixtures.cases)('matches the reference: $name', ({ days, expected }) => {
  const found = findPatterns(days);
  for (const factor of FACTORS) {
    for (const [name, value] of Object.entries(expected[factor])) {
      const label = `${factor}.${name}`;
      if (typeof value !== 'number') expect(found[factor][name], label).toBe(value);
      else {
        const tolerance = Math.max(1e-12, 1e-6 * Math.abs(value));
        expect(Math.abs(found[factor][name] - value), label).toBeLessThan(tolerance);
      }
    }
  }
});

const journals = fc
  .array(
    fc.record({
      gap: fc.constantFrom(1, 1, 1, 2, 3, 400),
      energy: fc.option(fc.integer({ min: 1, max: 5 }), { freq: 12 }),
      weather: fc.option(fc.constantFrom(...WEATHER_TAGS), { freq: 12 }),
      moon: fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100),
      daylight: fc.option(fc.double({ min: 2, max: 24, noNaN: true }), { freq: 12 }),
    }),
    { maxLength: 90, size: 'max' },
  )
  .map((rows) => {
    let date = '2020-01-01';
    return rows.map(({ gap, ...row }) => ({ ...row, date: (date = addDays(date, gap)) }));
  });

test('the order of days does not matter', () => {
  const pairs = journals.chain((days) =>
    fc.tuple(fc.constant(days), fc.shuffledSubarray(days, { minLength: days.length })),
  );
  fc.assert(
    fc.property(pairs, ([days, shuffled]) => {
      expect(findPatterns(shuffled)).toEqual(findPatterns(days));
    }),
  );
});

test('reversing the energy scale flips ρ and keeps p', () => {
  fc.assert(
    fc.property(journals, (days) => {
      const found = findPatterns(days);
      const reversed = findPatterns(
        days.map((day) => ({ ...day, energy: day.energy && 6 - day.energy })),
      );
      for (const factor of FACTORS) {
        const sign = factor === 'weather' ? 1 : -1;
        expect(reversed[factor].p).toBe(found[factor].p);
        expect(Number(reversed[factor].effect)).toBeCloseTo(sign * found[factor].effect, 12);
      }
    }),
  );
});

test('p is never kinder than the textbook, and no card depends on another factor', () => {
  fc.assert(
    fc.property(journals, (days) => {
      const found = findPatterns(days);
      for (const { p, pTextbook } of Object.values(found)) {
        if (p !== null) expect(p).toBeGreaterThanOrEqual(pTextbook);
      }
      const moonOnly = days.map((day) => ({ ...day, daylight: null, weather: null }));
      expect(findPatterns(moonOnly).moon).toEqual(found.moon);
    }),
  );
});

test('no input gives NaN or throws', () => {
  const number = fc.option(fc.oneof(fc.integer({ min: 1, max: 2 }), fc.double()), { freq: 20 });
  const day = fc.record({
    date: fc.constantFrom('2027-01-05', '2027-01-06', '0001-01-01', '9999-12-31', 'soon'),
    energy: number,
    moon: number,
    daylight: number,
    weather: fc.option(fc.constantFrom(...WEATHER_TAGS)),
  });
  fc.assert(
    fc.property(fc.oneof(journals, fc.array(day, { maxLength: 80, size: 'max' })), (days) => {
      const figures = Object.values(findPatterns(days)).flatMap(Object.values);
      return figures.every((value) => typeof value !== 'number' || Number.isFinite(value));
    }),
    { numRuns: 300 },
  );
});
