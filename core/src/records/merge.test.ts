import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applySave, mergeRecords } from './merge';
import { bodyOf, revsOf, shownRevs } from './record';
import { recordSchema } from './schema';

const save = (held, rev, now, value, over = shownRevs(held)) =>
  applySave(held, {
    kind: 'setting',
    key: 'morningReminder',
    body: value && { value },
    rev,
    now,
    over,
  });

/** Three devices that save, delete and copy from each other. */
const devices = fc
  .array(fc.tuple(fc.nat(2), fc.nat(2), fc.constantFrom('save', 'delete', 'merge'), fc.nat(5)))
  .map((steps) => {
    const held = ['a', 'b', 'c'].map((rev) => save(null, rev, 1, '07:00'));
    steps.forEach(([at, from, action, now], index) => {
      if (action === 'merge') held[at] = mergeRecords(held[at], held[from]);
      else if (action === 'save') held[at] = save(held[at], `r${index}`, now, '08:00');
      else held[at] = save(held[at], `r${index}`, now, null, revsOf(held[at]));
    });
    return held;
  });

test('order, grouping and repetition never change a merge', () => {
  fc.assert(
    fc.property(devices, ([a, b, c]) => {
      expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a));
      expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(b, c)));
      expect(mergeRecords(a, a)).toEqual(a);
      expect(recordSchema.parse(mergeRecords(a, b))).toEqual(mergeRecords(a, b));
    }),
  );
});

test('the newer save wins and the other is kept', () => {
  const first = save(null, 'a', 1, '07:00');
  const merged = mergeRecords(save(first, 'b', 5, '07:15'), save(first, 'c', 3, '07:30'));
  expect(merged.versions.map(({ body }) => body.value)).toEqual(['07:15', '07:30']);
});

test('writing outlives a later delete that never saw it', () => {
  const first = save(null, 'a', 1, '07:00');
  const merged = mergeRecords(save(first, 'b', 9, null), save(first, 'c', 3, '07:30'));
  expect(bodyOf(merged)).toEqual({ value: '07:30' });
});

test('a slow clock still moves updatedAt forward', () => {
  expect(save(save(null, 'a', 100, '07:00'), 'b', 5, '07:15').versions[0].updatedAt).toBe(101);
});

test('a setting must hold a value of its own type', () => {
  expect(recordSchema.safeParse(save(null, 'a', 1, true)).success).toBe(false);
});
