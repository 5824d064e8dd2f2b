import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { makeEvenings } from '../../../testing/makeJournal';
import { sum } from './numbers';
import { buildReport, withFactors } from './report';
import { hourTicks, MAX_DOTS } from './scatter';

const end = '2027-01-05';
const BERLIN = [{ from: null, latitude: 52.5 }];
const reportOf = (log, latitudes) => buildReport(log.map((day) => withFactors(day, latitudes)));
const reportOn = (options) => reportOf(makeEvenings({ end, ...options }), BERLIN);

test.each(['moon', 'daylight', 'weather'])(
  'a planted %s pattern shows, and no other',
  (pattern) => {
    const report = reportOn({ days: 365, pattern });
    const shown = ['moon', 'daylight', 'weather'].filter((factor) => report[factor].shown);
    expect(shown).toEqual([pattern]);
    expect(report[pattern]).toMatchObject({ n: 365, label: 'strong' });
  },
);

test('a card that does not pass carries its count and nothing else', () => {
  expect(reportOn({ days: 90 }).moon).toEqual({ shown: false, n: 90, lack: null });
});

test('a card says what it lacks', () => {
  const untagged = makeEvenings({ days: 30, end }).map((day) => ({ ...day, weather: null }));
  expect(reportOf(untagged, [])).toMatchObject({
    daylight: { n: 0, lack: 'no_latitude' },
    weather: { n: 0, lack: 'too_few_tags' },
  });
  const equator = reportOf(untagged, [{ from: null, latitude: 0 }]);
  expect(equator.daylight.lack).toBe('constant_factor');
});

describe('the scatter', () => {
  test.each([21, 100, 101, 3650])('accounts for each of %d days', (days) => {
    const { plot } = reportOn({ days, pattern: 'moon', strength: 0.98 }).moon;
    expect(plot.dots.length).toBeLessThanOrEqual(MAX_DOTS);
    expect(sum(plot.dots.map((dot) => dot.days))).toBe(days);
    expect(sum(plot.bands.map((band) => band.days))).toBe(days);
    expect(plot.bands[0].average).toBeLessThan(plot.bands.at(-1).average);
  });

  test('moves stacked days apart, but never towards another level', () => {
    const log = makeEvenings({ days: 50, end, pattern: 'moon' });
    const { dots } = reportOf(log, []).moon.plot;
    expect(new Set(dots.map(({ x, y }) => `${x.toFixed(2)} ${y}`)).size).toBe(50);
    expect(dots.map(({ y }) => Math.round(y)).sort()).toEqual(log.map((day) => day.energy).sort());
  });

  test('merges the days that pile up around a solstice', () => {
    const { plot } = reportOn({ days: 90, pattern: 'daylight' }).daylight;
    expect(plot.merged).toBe(true);
    expect(sum(plot.dots.map((dot) => dot.days))).toBe(90);
  });

  test('has two to five round hour ticks that enclose the days', () => {
    const hours = fc.integer({ min: 270, max: 2400 }).map((hundredths) => hundredths / 100);
    fc.assert(
      fc.property(hours, hours, (low, high) => {
        fc.pre(high - low >= 0.05);
        const ticks = hourTicks([{ value: low }, { value: high }]);
        return ticks.length >= 2 && ticks.length <= 5 && ticks[0] <= low && ticks.at(-1) >= high;
      }),
    );
  });
});

test('weather gives each tag its spread and median, and names the rare ones', () => {
  const cycle = [
    { weather: 'rain', energy: 1 },
    { weather: 'sunny', energy: 5 },
    { weather: 'rain', energy: 2 },
    { weather: 'sunny', energy: 5 },
  ];
  const log = makeEvenings({ days: 26, end }).map(({ date }, index) => ({
    date,
    ...(index < 24 ? cycle[index % 4] : { weather: 'snow', energy: 3 }),
  }));
  const { weather, rareTags } = reportOf(log, []);
  expect(rareTags).toEqual(['snow']);
  expect(weather.n).toBe(24);
  expect(weather.plot).toEqual({
    highest: 'sunny',
    lowest: 'rain',
    tags: [
      { tag: 'sunny', days: 12, counts: [0, 0, 0, 0, 12], median: 5 },
      { tag: 'rain', days: 12, counts: [6, 6, 0, 0, 0], median: 1.5 },
    ],
  });
});
