import { expect, test } from 'vitest';
import { dayFactors } from './factors';

test('daylight follows the latitude held on that date', () => {
  const latitudes = [
    { from: null, latitude: 52.5 },
    { from: '2027-01-06', latitude: -33.9 },
  ];
  expect(dayFactors('2027-01-05', latitudes, null).daylightHours).toBeCloseTo(7.85, 1);
  expect(dayFactors('2027-01-06', latitudes, null).daylightHours).toBeCloseTo(14.3, 1);
});

test('with no latitude there is a moon, and no daylight', () => {
  expect(dayFactors('2027-01-22', [], 'snow')).toEqual({
    moonIllumination: expect.closeTo(1, 2),
    daylightHours: null,
    weather: 'snow',
  });
});
