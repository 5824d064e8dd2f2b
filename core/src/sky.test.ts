import { expect, test } from 'vitest';
import { addDays } from './dates';
import daylight from './patterns/fixtures/daylight.json';
import moon from './patterns/fixtures/moon.json';
import { daylightHours, moonIllumination } from './sky';

test('the moon is within 0.005 of PyEphem', () => {
  for (const { date, illumination } of moon.cases) {
    expect(Math.abs(moonIllumination(date) - illumination), date).toBeLessThan(0.005);
  }
});

test('daylight is within 0.05 hours of PyEphem', () => {
  for (const { latitude, date, hours } of daylight.cases) {
    expect(Math.abs(daylightHours(latitude, date) - hours), date).toBeLessThan(0.05);
  }
});

test.each([66, 65.9, 65.8, -65.8, -66])('daylight at %d° never jumps or passes 24 hours', (at) => {
  const hours = Array.from({ length: 3650 }, (_, day) =>
    daylightHours(at, addDays('2018-01-01', day)),
  );
  expect(Math.max(...hours)).toBe(24);
  expect(Math.max(...hours.slice(1).map((next, day) => Math.abs(next - hours[day])))).toBeLessThan(
    0.6,
  );
});
