import { describe, expect, it } from 'vitest';
import { EXAMPLES } from '@/content/examples';
import { LENSES } from '@/content/lenses';
import { THANKFUL_EXAMPLES } from '@/content/thankfulExamples';

const TWO_PART_PROMPTS = ['identity', 'moveRestore'];

const banks = [
  ...Object.entries(EXAMPLES).map(([name, pairs]) => ({ name, pairs, fewest: 14 })),
  ...LENSES.map((name) => ({ name, pairs: THANKFUL_EXAMPLES[name], fewest: 7 })),
];
const everyPair = banks.flatMap(({ pairs }) => pairs);
const repeats = (texts) => texts.filter((text, index) => texts.indexOf(text) !== index);

describe.each(banks)('the $name examples', ({ name, pairs, fewest }) => {
  it(`number at least ${fewest}`, () => {
    expect(pairs.length).toBeGreaterThanOrEqual(fewest);
  });

  it('fit the narrow column: one to four words, none over 11 letters', () => {
    for (const { vague } of pairs) expect(vague).toMatch(/^\S{1,11}( \S{1,11}){0,3}$/);
  });

  it('are longer on the concrete side, yet quick to read', () => {
    const longest = TWO_PART_PROMPTS.includes(name) ? 110 : 85;
    for (const { vague, concrete } of pairs) {
      expect(concrete.length, concrete).toBeGreaterThan(vague.length);
      expect(concrete.length, concrete).toBeLessThanOrEqual(longest);
    }
  });

  it('have no exclamation mark, straight quote or closing full stop', () => {
    for (const text of pairs.flatMap(Object.values)) expect(text).not.toMatch(/[!'"]|[.\s]$/);
  });
});

it('offers at least 12 different lenses', () => {
  expect(repeats(LENSES)).toEqual([]);
  expect(LENSES.length).toBeGreaterThanOrEqual(12);
});

it.each(['vague', 'concrete'])('never repeats a %s example', (side) => {
  expect(repeats(everyPair.map((pair) => pair[side].toLowerCase()))).toEqual([]);
});

it('gives both a move and a restorative thing in each Move & Restore example', () => {
  for (const { concrete } of EXAMPLES.moveRestore) {
    expect(concrete).toMatch(/^Move: .+\. Restore: .+/);
  }
});
