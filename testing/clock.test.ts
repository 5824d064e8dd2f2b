import { format } from 'date-fns/format';
import { expect, test } from 'vitest';
import { clock, localTime } from '../client/src/device/clock';

const AT = Date.parse('2027-01-05T23:10:30Z');

test.each([
  ['Europe/Berlin', '2027-01-06', '00:10', '2027-01-05T23:00:00Z'],
  ['Asia/Kathmandu', '2027-01-06', '04:55', '2027-01-05T18:15:00Z'],
  ['America/Los_Angeles', '2027-01-05', '15:10', '2027-01-05T08:00:00Z'],
])('the wall clock in %s', (zone, date, time, midnight) => {
  clock.timeZone = () => zone;
  expect(localTime(AT)).toMatchObject({ date, time, dayStartedAt: Date.parse(midnight) });
});

test('a zone that Intl refuses falls back to the system’s offset', () => {
  clock.timeZone = () => 'Etc/Unknown';
  expect(localTime(AT)).toMatchObject({
    date: format(AT, 'yyyy-MM-dd'),
    time: format(AT, 'HH:mm'),
  });
});
