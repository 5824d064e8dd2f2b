import { expect, test } from 'vitest';
import { recordSchema } from '../core/src/records/schema';
import { makeJournal } from './makeJournal';

const end = '2027-01-05';

test('a century of days is valid, with no revision used twice', () => {
  const records = makeJournal({ days: 36_500, end, latitude: -33.9 });
  expect(records).toHaveLength(2 * 36_500 + 1);
  expect(new Set(records.map(({ versions }) => versions[0].rev)).size).toBe(records.length);
  for (const record of [...records.slice(0, 200), ...records.slice(-200)]) {
    expect(recordSchema.parse(record)).toEqual(record);
  }
  expect(records.at(-2).key).toBe(end);
});

test('the seed alone decides the journal', () => {
  const journal = (seed) => makeJournal({ days: 20, end, seed, missed: 0.3, pattern: 'moon' });
  expect(journal(4)).toEqual(journal(4));
  expect(journal(4)).not.toEqual(journal(5));
});
