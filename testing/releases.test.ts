import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { CHAT_END, readExchanges } from '../client/src/storage/chat';
import { readCompleteDates, readDay } from '../client/src/storage/days';
import { readEnergyLog } from '../client/src/storage/energy';
import { dayValueKey, readLocal } from '../client/src/storage/localValues';
import { readSettings } from '../client/src/storage/settings';
import { findThankYous, NEWEST, readMutedIds } from '../client/src/storage/thankYous';
import { importRecords, previewImport } from '../client/src/storage/transfer';
import { readJournalFile } from '../core/src/file/read';
import { memoryJournal } from './sqlite';

// What release 1.0.0 stored. Every later release must open these files, so never remake them.
const fixture = (name) => readFileSync(new URL(`fixtures/release-1.0.0/${name}`, import.meta.url));
const exported = () => readJournalFile(fixture('export.json').toString()).records;
const deviceDatabase = () => memoryJournal({ bytes: fixture('journal.db') });

const EXACT = ' Дякую "twice"\n<b>{{name}}</b> 👨‍👩‍👧 ';

async function importedExport() {
  const journal = memoryJournal();
  await journal.transaction((session) => importRecords(session, exported()));
  return journal;
}

test.each([
  ['device database', deviceDatabase],
  ['export', importedExport],
])('the %s of release 1.0.0 opens whole', async (_name, open) => {
  const journal = await open();
  await journal.run(async (session) => {
    expect(await readCompleteDates(session)).toEqual([1, 3, 4, 5].map((day) => `2027-01-0${day}`));
    expect(await readEnergyLog(session)).toHaveLength(4);
    const disputed = await readDay(session, '2027-01-05');
    expect(disputed.morning.thankYous[0]).toMatchObject({ text: EXACT, to: 'Mum' });
    expect(disputed.records.morning.versions).toHaveLength(2);
    expect((await readDay(session, '2027-01-06')).morning.thankYous[0].text).toBe('half a thou');
    expect(await readSettings(session)).toMatchObject({
      morningReminder: '06:45',
      lenses: false,
      latitudes: [
        { from: null, latitude: 52.5 },
        { from: '2027-01-04', latitude: -33.9 },
      ],
    });
    expect(await readMutedIds(session)).toEqual(new Set([disputed.morning.thankYous[1].id]));
    expect(await readExchanges(session, CHAT_END)).toMatchObject([
      { text: 'I keep skipping lunch.', reply: { text: 'What gets in the way?' } },
    ]);
    expect((await previewImport(session, exported())).changes).toEqual([]);
  });
  const { days } = await findThankYous(journal, { needle: 'дякую', person: '' }, NEWEST, {});
  expect(days.map(({ date }) => date)).toEqual(['2027-01-05']);
});

test('a close-out left unsaved in release 1.0.0 is still there', async () => {
  const draft = await deviceDatabase().run((session) =>
    readLocal(session, dayValueKey('2027-01-06', 'closeOut')),
  );
  expect(draft.values).toMatchObject({ energy: 2, line: 'not saved yet' });
});
