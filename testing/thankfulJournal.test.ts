import fc from 'fast-check';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { openRitual } from '@/features/ritual/openRitual';
import { readLookBack } from '@/features/thankful/lookBack';
import { deleteDay, readDay } from '@/storage/days';
import { mergeIncoming } from '@/storage/incoming';
import { journal } from '@/storage/journal';
import { saveRecord } from '@/storage/records';
import { saveSetting } from '@/storage/settings';
import { findThankYous, NEWEST } from '@/storage/thankYous';
import { morningSchema } from '../core/src/journal/schemas';
import { isBlank, TEXT_LIMITS } from '../core/src/text';
import { makeJournal } from './makeJournal';
import { seed } from './sqlite';
import { morningOf } from './thankfulDays';

vi.mock('@/storage/journal', async () => ({ journal: (await import('./sqlite')).memoryJournal() }));

const TODAY = '2027-01-06';

const settle = () => new Promise(setImmediate);

async function wipe() {
  await settle();
  await journal.run((session) => session.exec('DELETE FROM records; DELETE FROM local_values'));
}

beforeEach(wipe);

it('gives back any text within the limit from the draft, Finish and Edit', async () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...' \n\r\t\0\ufeff\u0301\u200d\u2028"\'\\%<{👩', '\ud83d', '\udc69'),
  );
  const upTo = (maxLength) => fc.string({ unit, maxLength, size: 'max' });
  const thankYou = fc.record({
    text: upTo(TEXT_LIMITS.thankYou).filter((text) => !isBlank(text)),
    to: upTo(TEXT_LIMITS.to),
  });
  const three = fc.tuple(thankYou, thankYou, thankYou);
  const rest = morningOf(TODAY, []).versions[0].body;
  const open = async () => (await journal.run((session) => openRitual(session, TODAY))).draft;

  async function write(typed) {
    const thankYous = typed.map((fields, index) => ({ ...rest.thankYous[index], ...fields }));
    (await open()).change({ ...rest, thankYous });
    await settle();
    const reopened = await open();
    expect(reopened.initial.thankYous).toEqual(thankYous);

    await reopened.commit(morningSchema.parse(reopened.initial));
    const day = await journal.run((session) => readDay(session, TODAY));
    expect(day).toMatchObject({ morningStatus: 'done', morning: { thankYous } });
    expect(await open()).toMatchObject({ isEdit: true, initial: { thankYous } });
    const listed = await findThankYous(journal, { needle: '', person: '' }, NEWEST, {});
    expect(listed.days).toEqual([{ date: TODAY, thankYous }]);
  }

  await fc.assert(
    fc.asyncProperty(three, three, async (first, edited) => {
      await wipe();
      await write(first);
      await write(edited);
    }),
  );
});

describe('the look-back', () => {
  const today = morningOf(TODAY, []);
  const remove = (date) => journal.transaction((session) => deleteDay(session, date));
  const mute = (key) =>
    journal.run((session) => saveRecord(session, { kind: 'muted', key, body: true, over: 'all' }));

  async function lookBack(date = TODAY) {
    await settle();
    return journal.run((session) => readLookBack(session, date));
  }

  it.each([
    [400, '2026-01-06', 'year'],
    [40, '2026-12-06', 'month'],
    [10, '2026-12-30', 'week'],
    [2, '2027-01-05', null],
  ])('with %i days of journal comes from %s', async (days, date, interval) => {
    await seed(journal, makeJournal({ days, end: TODAY }));
    expect(await lookBack()).toMatchObject({ date, interval, muted: false });
  });

  it('waits for the morning to be finished, and obeys its setting', async () => {
    await seed(journal, [morningOf('2027-01-02', []), morningOf(TODAY, [], 'draft')]);
    expect(await lookBack()).toBeNull();
    await seed(journal, [today]);
    expect(await lookBack()).not.toBeNull();
    await journal.run((session) => saveSetting(session, 'lookBack', false));
    expect(await lookBack()).toBeNull();
  });

  it('never comes from today, a draft or a deleted day', async () => {
    await seed(journal, [today, morningOf('2026-12-30', []), morningOf('2026-12-06', [], 'draft')]);
    await remove('2026-12-30');
    expect(await lookBack()).toBeNull();
  });

  it('stays when sync brings a better date, or another version of its morning', async () => {
    await seed(journal, [today, morningOf('2027-01-02', [])]);
    const first = await lookBack();
    const rival = { ...morningOf('2027-01-03', []), key: '2027-01-02' };
    await journal.transaction((session) =>
      mergeIncoming(session, [morningOf('2026-01-06', []), rival], 'server'),
    );
    for (let read = 0; read < 5; read += 1) expect(await lookBack()).toEqual(first);
  });

  it('goes with its day, and nothing takes its place', async () => {
    await seed(journal, makeJournal({ days: 10, end: TODAY }));
    await remove((await lookBack()).date);
    expect(await lookBack()).toBeNull();
  });

  it('deals no other on the day that it is muted, and never that one again', async () => {
    const earlier = morningOf('2026-12-30', []);
    await seed(journal, [earlier]);
    const seen = [];
    for (const date of [TODAY, '2027-01-07', '2027-01-08', '2027-01-09']) {
      await seed(journal, [morningOf(date, [])]);
      const shown = await lookBack(date);
      if (shown) {
        await mute(shown.id);
        expect(await lookBack(date)).toEqual({ ...shown, muted: true });
      }
      seen.push(shown?.id);
      await remove(date);
    }
    expect(seen.sort()).toEqual([
      ...earlier.versions[0].body.thankYous.map(({ id }) => id).sort(),
      undefined,
    ]);
  });
});
