import { expect, it } from 'vitest';
import { addDays } from '../dates';
import { lensesOn, swapLens } from './lenses';

const ALL = [...'abcdefghijklmn'];

it.each(['1969-12-20', '2027-01-06'])('repeats no lens within four days, from %s', (start) => {
  for (let day = 0; day < 30; day += 1) {
    const lenses = [0, 1, 2, 3].flatMap((later) => lensesOn(addDays(start, day + later), ALL));
    expect(new Set(lenses.filter(Boolean)).size).toBe(12);
  }
});

it('reaches every lens that the other fields do not have, and leaves those alone', () => {
  let shown = ['n', 'a', 'b'];
  const seen = new Set();
  for (let swap = 0; swap < 12; swap += 1) {
    shown = swapLens(shown, 1, ALL);
    expect([shown[0], shown[2]]).toEqual(['n', 'b']);
    seen.add(shown[1]);
  }
  expect([...seen].sort().join('')).toBe('acdefghijklm');
});
