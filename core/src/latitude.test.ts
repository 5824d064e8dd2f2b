import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from './dates';
import { settingSchemas } from './journal/schemas';
import { approximateLatitude, changeLatitude, latitudeOn, parseLatitude } from './latitude';

describe('parseLatitude', () => {
  test.each([
    ['52.5', 52.5],
    ['52,5', 52.5],
    ['-33,9', -33.9],
    ['−33.9', -33.9],
    ['– 33.9°', -33.9],
    ['33.9 S', -33.9],
    ['33,9°s', -33.9],
    ['S 33.9', -33.9],
    ['-33.9 S', -33.9],
    [' +52.52º N\n', 52.52],
    ['٣٠٫٥', 30.5],
    ['３５．７', 35.7],
    ['52.', 52],
    [',5', 0.5],
    ['66', 66],
    ['66 S', -66],
    ['-0', 0],
  ])('reads %j', (text, latitude) => expect(parseLatitude(text)).toBe(latitude));

  test.each([
    ...['', ' ', '-', '.', 'north', '66.01', '-67', '90 S', '1e1', '0x10', '5 2', '--5'],
    ...['52.5, 13.4', "52°30'", '52.5 E', '-33.9 N', '+33.9 S', 'N 33.9 S'],
  ])('refuses %j', (text) => expect(parseLatitude(text)).toBeNull());

  test('any text gives a latitude in range, or null', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789.,-−+ °NS') });
    fc.assert(
      fc.property(fc.oneof(text, fc.string()), (typed) => Math.abs(parseLatitude(typed)) <= 66),
    );
  });
});

test.each([
  [52.5219, 52.5, false],
  [-33.8688, -33.9, false],
  [-0.01, 0, false],
  [66.04, 66, false],
  [69.65, 66, true],
  [-77.85, -66, true],
])('a position of %d is kept as %d', (exact, latitude, clamped) => {
  expect(approximateLatitude(exact)).toEqual({ latitude, clamped });
});

describe('the history', () => {
  const today = '2027-01-06';
  const berlin = changeLatitude([], 52.5, today);

  test('the first latitude covers every day', () => {
    expect(latitudeOn([], today)).toBeNull();
    expect(latitudeOn(berlin, '1999-01-01')).toBe(52.5);
  });

  test('a correction replaces every move', () => {
    const moved = changeLatitude(berlin, -33.9, today);
    expect(changeLatitude(moved, 10, null)).toEqual([{ from: null, latitude: 10 }]);
  });

  test('moving back on the same day leaves no trace', () => {
    expect(changeLatitude(changeLatitude(berlin, -33.9, today), 52.5, today)).toEqual(berlin);
  });

  test('a move changes its date and all after it, and no day before', () => {
    const date = fc.integer({ min: 0, max: 9 }).map((days) => addDays(today, days));
    const moves = fc.array(fc.tuple(fc.integer({ min: -2, max: 2 }), date));
    fc.assert(
      fc.property(moves, date, (steps, probe) => {
        steps.reduce((before, [latitude, from]) => {
          const after = changeLatitude(before, latitude, from);
          expect(settingSchemas.latitudes.parse(after)).toEqual(after);
          expect(latitudeOn(after, probe)).toBe(
            probe < from ? latitudeOn(before, probe) : latitude,
          );
          return after;
        }, berlin);
      }),
    );
  });
});
