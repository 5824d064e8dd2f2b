import { expect, it } from 'vitest';
import { nextPush } from './sync';

const records = (count, characters) => Array(count).fill({ key: 'a'.repeat(characters) });

it.each([
  ['none', records(0, 1), 0],
  ['many small records', records(600, 10), 500],
  ['large records', records(10, 200_000), 2],
  ['one that is over the size by itself', records(2, 600_000), 1],
])('fills a push with %s', (_name, waiting, taken) => {
  expect(nextPush(waiting)).toHaveLength(taken);
});
