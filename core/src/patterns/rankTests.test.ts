import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import kruskalCases from './fixtures/kruskal.json';
import spearmanCases from './fixtures/spearman.json';
import { kruskalWallis } from './kruskalWallis';
import { spearman } from './spearman';

const near = (value) => expect.closeTo(value, 6);
const anyNumbers = fc.array(fc.oneof(fc.integer({ min: 1, max: 5 }), fc.double()));

describe('spearman', () => {
  test.each(spearmanCases.cases)('matches SciPy: $name', ({ x, y, rho, p }) => {
    expect(spearman(x, y)).toEqual(rho === null ? null : { rho: near(rho), p: near(p) });
  });

  test('is undefined for two pairs, unequal lengths or a missing number', () => {
    expect(spearman([1, 2], [2, 1])).toBeNull();
    expect(spearman([1, 2, 3], [1, 2, 3, 4])).toBeNull();
    expect(spearman([1, 2, NaN], [1, 2, 3])).toBeNull();
  });

  test('stays in range for any input', () => {
    fc.assert(
      fc.property(anyNumbers, anyNumbers, (x, y) => {
        const result = spearman(x.slice(0, y.length), y.slice(0, x.length));
        return !result || (Math.abs(result.rho) <= 1 && result.p >= 0 && result.p <= 1);
      }),
    );
  });
});

describe('kruskalWallis', () => {
  test.each(kruskalCases.cases)('matches SciPy: $name', ({ groups, H, p }) => {
    expect(kruskalWallis(groups)).toEqual(H === null ? null : { H: near(H), p: near(p) });
  });

  test('ignores an empty group, and needs two others', () => {
    expect(kruskalWallis([[1, 2], [], [4]])).toEqual(kruskalWallis([[1, 2], [4]]));
    expect(kruskalWallis([[1, 2], []])).toBeNull();
  });

  test('stays in range for any input', () => {
    fc.assert(
      fc.property(fc.array(anyNumbers), (groups) => {
        const result = kruskalWallis(groups);
        return !result || (result.H >= 0 && result.p >= 0 && result.p <= 1);
      }),
    );
  });
});
