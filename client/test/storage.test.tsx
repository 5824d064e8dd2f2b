import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen, waitFor } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';
import { journal } from '@/storage/journal';
import { makeJournal } from '../../testing/makeJournal';
import { seed } from '../../testing/sqlite';
import {
  completeMorning,
  fillRitual,
  findButton,
  findField,
  launch,
  openTab,
  press,
  relaunch,
  settle,
  storedRecords,
  TODAY,
  type,
} from './support/app';
import { disk } from './support/expoSqlite';

const file = () => join(disk.folder, 'journal.db');
const failOn = (pattern) => (sql) => {
  if (pattern.test(sql)) throw new Error('disk I/O error');
};

test('Killed mid-word: the text is there, on the same step', async () => {
  await launch();
  await press(/^Morning Ritual/);
  await type('Thank-you 2', 'the lift work');
  await press('Next');
  await type('Acting as', 'someone unhurr');

  await relaunch();

  await press(/^Morning Ritual, In progress/);
  expect(await findField('Acting as')).toHaveDisplayValue('someone unhurr');
  await press('Back');
  expect(await findField('Thank-you 2')).toHaveDisplayValue('the lift work');
});

test('a close-out’s draft survives a restart, and is not a saved close-out', async () => {
  await launch();
  await completeMorning();
  await press(/^Evening Close-out/);
  await type('One honest line', 'half a thou');

  await relaunch();

  await press(/^Evening Close-out, Open/);
  expect(await findField('One honest line')).toHaveDisplayValue('half a thou');
  expect((await storedRecords()).map(({ kind }) => kind)).not.toContain('evening');
});

test.each([
  [
    'a draft',
    () =>
      press(/^Morning Ritual/)
        .then(() => type('Thank-you 1', 'kept'))
        .then(() => press('Close')),
  ],
  ['a finished morning', completeMorning],
])('Save before load: leaving %s at once changes nothing', async (_name, write) => {
  await launch();
  await write();
  const before = await storedRecords();
  let resume;
  const stalled = new Promise((resolve) => (resume = resolve));
  disk.before = () => stalled;

  await press(/^Morning Ritual/);
  expect(screen.queryByLabelText('Thank-you 1')).toBeNull();
  await press('Close');
  resume();
  await press(/^Morning Ritual/);
  await press('Next');
  await press('Close');

  expect(await storedRecords()).toEqual(before);
});

test('Failed load: a message and Retry, and never an empty journal', async () => {
  await seed(journal, makeJournal({ days: 3, end: TODAY }));
  await journal.close();
  disk.before = failOn(/OPEN/);
  await launch();
  expect(await screen.findByText('Your journal could not be opened')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();

  disk.before = null;
  await press('Retry');

  expect(await screen.findByLabelText('Streak: 3 days')).toBeOnTheScreen();
});

test('Failed load: a damaged file is not written over', async () => {
  writeFileSync(file(), 'not a database, but perhaps recoverable'.repeat(50));
  const before = readFileSync(file());
  await launch();
  await press('Retry');
  expect(await screen.findByText('Your journal could not be opened')).toBeOnTheScreen();
  expect(readFileSync(file())).toEqual(before);
});

test('a database from a newer release is left alone, with the reason', async () => {
  new Sqlite(file()).exec('PRAGMA user_version = 999').close();
  await launch();
  expect(await screen.findByText(/newer version of the app/)).toBeOnTheScreen();
});

test('a History that cannot be read does not look empty', async () => {
  await launch({ records: makeJournal({ days: 1, end: TODAY }) });
  await findButton(/^Morning Ritual/);
  disk.before = failOn(/SELECT/);
  await openTab('History');
  await findButton('Retry');
  expect(screen.queryByText('Your first morning will appear here.')).toBeNull();

  disk.before = null;
  await press('Retry');
  expect(await findButton(/6 January 2027/)).toBeOnTheScreen();
});

test('Full disk: the text stays, the user is told, and the save is retried', async () => {
  const long = 'a long thought '.repeat(600);
  await launch();
  await press(/^Morning Ritual/);
  disk.sqlite.pragma('max_page_count = 1');

  await type('Thank-you 1', long);
  expect(await screen.findByText(/not saved yet/)).toBeOnTheScreen();
  await press('Close');
  await press(/^Morning Ritual/);
  expect(await findField('Thank-you 1')).toHaveProp('value', long);

  disk.sqlite.pragma('max_page_count = 100000');
  await waitFor(() => expect(screen.queryByText(/not saved yet/)).toBeNull());
  const [draft] = await storedRecords();
  expect(draft.versions.map(({ body }) => body.thankYous[0].text)).toEqual([long]);
});

test('Full disk: a Finish that fails halfway keeps the draft and can be pressed again', async () => {
  await launch();
  await press(/^Morning Ritual/);
  disk.before = failOn(/COMMIT/);
  await fillRitual();
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(await findField('Move')).toHaveDisplayValue('book the van');

  await type('Move', 'book the big van');
  disk.before = null;
  await press('Finish');
  await settle();

  const bodies = (await storedRecords()).map(({ kind, versions }) => [
    kind,
    versions.map(({ body }) => body?.moveRestore.move),
  ]);
  expect(bodies).toEqual([
    ['draft', [undefined]],
    ['morning', ['book the big van']],
  ]);
});

test('Years of data: a keystroke writes one row', async () => {
  await launch({ records: makeJournal({ days: 3650, end: '2027-01-05' }) });
  await press(/^Morning Ritual/);
  await type('Thank-you 1', 'a');
  const changes = () => disk.sqlite.prepare('SELECT total_changes()').pluck().get();
  const before = changes();
  await type('Thank-you 1', 'ab');
  expect(changes() - before).toBe(1);
});
