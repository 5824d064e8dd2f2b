import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from './dates';
import { computeStreak, summariseStreak } from './streak';

const START = '2027-01-01';
const datesOf = (pattern, start = START) =>
  [...pattern].flatMap((mark, index) => (mark === 'x' ? [addDays(start, index)] : []));

/** One day at a time, with no shortcuts. */
function naiveStreak(done, todayIndex, openIndex) {
  let [current, embers, run, lastCompleteDate] = [0, 0, 0, null];
  for (let index = 0; index <= todayIndex + 2; index += 1) {
    if (done[index]) {
      [current, run, lastCompleteDate] = [current + 1, run + 1, addDays(START, index)];
      if (run === 7) [embers, run] = [embers + 1, 0];
    } else if (index < openIndex) {
      run = 0;
      if (embers > 0) embers -= 1;
      else current = 0;
    }
  }
  return { current, embers, lastCompleteDate };
}

describe('computeStreak', () => {
  test.each([
    ['', 0, 0, 0],
    ['x', 0, 1, 0],
    ['x', 1, 1, 0],
    ['x', 2, 0, 0],
    ['xxxxxxx', 6, 7, 1],
    ['xxxxxxx.x', 9, 8, 0],
    ['xxxxxxx..x', 10, 1, 0],
    ['xxxxxxxxxxxxxx..x', 17, 15, 0],
    ['xxxxxxxxxx.xxxxxx', 17, 16, 0],
    ['xxx', 0, 3, 0],
    ['xxxx', 0, 3, 0],
  ])('%s with today at %i is %i with %i embers', (pattern, today, current, embers) => {
    expect(computeStreak(datesOf(pattern), addDays(START, today))).toMatchObject({
      current,
      embers,
    });
  });

  test('Clock change: five days across the start of summer time are five', () => {
    expect(computeStreak(datesOf('xxxxx', '2027-03-26'), '2027-03-30').current).toBe(5);
  });

  test('agrees with a day-by-day model, in any order and with repeats', () => {
    const mostlyDone = fc.array(
      fc.nat(9).map((roll) => roll > 0),
      { maxLength: 120, size: 'max' },
    );
    fc.assert(
      fc.property(mostlyDone, fc.integer({ min: -5, max: 5 }), fc.nat(1), (done, offset, grace) => {
        const today = done.length + offset;
        const dates = datesOf(done.map((day) => (day ? 'x' : '.')));
        const jumbled = [...dates.toReversed(), ...dates.slice(0, 3)];
        expect(
          computeStreak(jumbled, addDays(START, today), addDays(START, today - grace)),
        ).toEqual(naiveStreak(done, today, today - grace));
      }),
      { numRuns: 1000 },
    );
  });
});

test('the week shows which day an ember covered', () => {
  const today = addDays(START, 11);
  const { week } = summariseStreak(datesOf('xxxxxxx.x.x'), today, today);
  expect(week.map(({ mark }) => mark)).toEqual([
    'complete',
    'complete',
    'forgiven',
    'complete',
    'missed',
    'complete',
    'open',
  ]);
});
