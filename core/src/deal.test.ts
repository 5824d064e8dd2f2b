import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deal } from './deal';

test('each round deals the whole deck, and no card comes twice running', () => {
  const rolls = fc.array(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }), {
    minLength: 18,
    maxLength: 18,
  });
  fc.assert(
    fc.property(rolls, (values) => {
      let dealt = [];
      const cards = values.map((roll) => (dealt = deal(6, dealt, roll)).at(-1));
      for (const start of [0, 6, 12])
        expect(cards.slice(start, start + 6).sort()).toEqual([0, 1, 2, 3, 4, 5]);
      expect(cards.some((card, index) => card === cards[index - 1])).toBe(false);
    }),
  );
});
