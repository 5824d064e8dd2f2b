import { expect, it } from 'vitest';
import { deleteDay } from '@/storage/days';
import { saveRecord } from '@/storage/records';
import { DAYS_PER_TURN, findThankYous, NEWEST, readPeople } from '@/storage/thankYous';
import { fold } from '../core/src/thankful/fold';
import { personKey } from '../core/src/thankful/people';
import { makeJournal } from './makeJournal';
import { memoryJournal, seed } from './sqlite';
import { morningOf } from './thankfulDays';

const GO_ON = { aborted: false };
const LONG = makeJournal({ days: 3 * DAYS_PER_TURN, end: '2027-01-05' });

async function journalOf(records) {
  const journal = memoryJournal();
  await seed(journal, records);
  return journal;
}

async function search(journal, typed = '', name = '') {
  const filter = { needle: fold(typed), person: personKey(name) };
  const texts = [];
  for (let next = NEWEST; next !== null;) {
    const page = await findThankYous(journal, filter, next, GO_ON);
    texts.push(...page.days.flatMap(({ thankYous }) => thankYous.map(({ text }) => text)));
    next = page.next;
  }
  return texts;
}

it('pages through a long journal newest first, with nothing missed or repeated', async () => {
  const journal = await journalOf(LONG);
  const all = LONG.filter(({ kind }) => kind === 'morning')
    .reverse()
    .flatMap(({ versions }) => versions[0].body.thankYous);
  const texts = (keep) => all.filter(keep).map(({ text }) => text);

  expect(await search(journal)).toEqual(texts(() => true));
  expect(await search(journal, 'PINATA')).toEqual(texts(({ text }) => text.includes('piñata')));
  expect(await search(journal, 'canal at', 'dad')).toEqual(
    texts(({ text, to }) => to === 'Dad' && text.includes('canal at')),
  );
  const people = await readPeople(journal, GO_ON);
  expect(people).toHaveLength(6);
  for (const { name, count } of people) expect(count).toBe(texts(({ to }) => to === name).length);
});

it.each(['%', '_', "'", '"', '\\', '*', '?', '\0', "' OR 1=1 --", '\ud83d'])(
  'takes %j literally, in a search and in a name',
  async (odd) => {
    const text = `before ${odd} after`;
    const journal = await journalOf([
      morningOf('2027-01-04', [['plain', 'Al']]),
      morningOf('2027-01-05', [[text, `A${odd}l`], 'the next one']),
    ]);
    expect(await search(journal, odd)).toEqual([text]);
    expect(await search(journal, `${odd} after`)).toEqual([text]);
    expect(await search(journal, 'next one')).toEqual(['the next one']);
    expect(await search(journal, '', `A${odd}l`)).toEqual([text]);
    expect((await readPeople(journal, GO_ON)).map(({ name }) => name)).toEqual([`A${odd}l`, 'Al']);
  },
);

it('finds names too, and never a match that spans two thank-yous', async () => {
  const journal = await journalOf([morningOf('2027-01-05', ['hot', ['tea', 'Zoë'], 'toast'])]);
  expect(await search(journal, 'zoe')).toEqual(['tea']);
  expect(await search(journal, 'hot tea')).toEqual([]);
});

it('takes "Mum" and "mum " for one person, and Mum’s friend for another', async () => {
  const journal = await journalOf([
    morningOf('2027-01-04', [['soup', 'mum ']]),
    morningOf('2027-01-05', [
      ['a lift', 'Mum'],
      ['jam', 'Mum’s friend'],
    ]),
  ]);
  expect(await search(journal, '', 'MUM')).toEqual(['a lift', 'soup']);
  expect((await readPeople(journal, GO_ON))[0]).toEqual({ key: 'mum', name: 'Mum', count: 2 });
});

it('lists what a draft holds, unless its morning was finished elsewhere', async () => {
  const journal = await journalOf([
    morningOf('2027-01-04', ['half done', ' ', ['', 'Nobody']], 'draft'),
    morningOf('2027-01-05', [['stale', 'Stale']], 'draft'),
    morningOf('2027-01-05', ['a', 'b', 'c']),
  ]);
  expect(await search(journal)).toEqual(['a', 'b', 'c', 'half done']);
  expect(await readPeople(journal, GO_ON)).toEqual([]);
});

it('keeps no searchable copy of a deleted day', async () => {
  const journal = await journalOf([morningOf('2027-01-05', [['A Heron', 'Ottoline']])]);
  await journal.transaction((session) => deleteDay(session, '2027-01-05'));
  expect(await search(journal)).toEqual([]);
  expect(journal.sqlite.serialize().toString('latin1')).not.toMatch(/heron|ottoline/i);
});

it('lets a save in after one turn, and stops when it is no longer wanted', async () => {
  const journal = await journalOf(LONG);
  let turns = 0;
  const counted = { run: (task) => journal.run((session) => ((turns += 1), task(session))) };
  const signal = { aborted: false };

  const searching = findThankYous(counted, { needle: 'absent', person: '' }, NEWEST, signal);
  const save = { kind: 'setting', key: 'lenses', body: { value: false }, over: 'all' };
  await journal.run((session) => saveRecord(session, save));
  expect(turns).toBeLessThanOrEqual(2);
  signal.aborted = true;
  await searching;
  expect(turns).toBe(2);
});

it('reads by the thank-you index, with no sorting or table scan', async () => {
  const journal = await journalOf(LONG);
  const plans = [];
  const explained = {
    run: (task) =>
      journal.run((session) =>
        task({
          ...session,
          all: async (sql, params) => {
            const plan = await session.all(`EXPLAIN QUERY PLAN ${sql}`, params);
            plans.push(plan.map(({ detail }) => detail).join('; '));
            return session.all(sql, params);
          },
        }),
      ),
  };
  await search(explained, 'absent', 'Dad');
  await readPeople(explained, GO_ON);
  for (const plan of new Set(plans)) {
    expect(plan).toContain('INDEX thank_yous');
    expect(plan).not.toMatch(/SCAN records|TEMP B-TREE/);
  }
});
