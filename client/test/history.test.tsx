import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { screen } from '@testing-library/react-native';
import { makeJournal } from '../../testing/makeJournal';
import {
  completeMorning,
  fillRitual,
  findButton,
  findField,
  launch,
  openTab,
  press,
  relaunch,
  setAppState,
  setClock,
  storedRecords,
  TODAY,
  type,
} from './support/app';
import { disk } from './support/expoSqlite';

async function openDay(name) {
  await openTab('History');
  await press(name);
}

test('the empty state', async () => {
  await launch();
  await openTab('History');
  expect(await screen.findByText('Your first morning will appear here.')).toBeOnTheScreen();
});

test.each([
  ['2026-12-30', 1],
  ['2026-12-29', 0],
])('on 6 January, %s has %i way to edit its morning', async (end, buttons) => {
  await launch({ records: makeJournal({ days: 1, end }) });
  await openDay(/December 2026/);
  await findButton('Delete day');
  expect(screen.queryAllByRole('button', { name: 'Edit morning' })).toHaveLength(buttons);
});

test('an edit is saved whole or not at all, and its draft survives a restart', async () => {
  await launch();
  await completeMorning();
  const before = await storedRecords();
  await press(/^Morning Ritual/);
  await type('Thank-you 1', 'decaf, on reflection');
  await type('Thank-you 2', '');
  await press('Save');
  expect(screen.getByText('This one is still empty.')).toBeOnTheScreen();

  await relaunch();
  expect(await storedRecords()).toEqual(before);
  await press(/^Morning Ritual, Done/);
  expect(await findField('Thank-you 1')).toHaveDisplayValue('decaf, on reflection');
  await press('Close');
  await press('Discard changes');
  expect(await storedRecords()).toEqual(before);

  await openDay(/6 January/);
  await press('Edit morning');
  expect(await findField('Thank-you 1')).toHaveDisplayValue('i am grateful for coffee');
  await type('Thank-you 1', 'tea');
  await press('Save');
  expect(await screen.findByText('tea')).toBeOnTheScreen();
  expect((await storedRecords()).find(({ kind }) => kind === 'morning').versions).toHaveLength(1);
});

test('a morning left in progress can be finished later, and its close-out added', async () => {
  await launch();
  await press(/^Morning Ritual/);
  await type('Thank-you 1', 'begun');
  await press('Close');
  setClock('2027-01-07T09:00:00+01:00');
  await setAppState('active');

  await openDay(/6 January 2027, Morning in progress/);
  await press('Edit morning');
  await fillRitual();
  await press('Add close-out');
  await press('Energy 3');
  await press('Save');
  await press('Back');

  expect(await findButton(/6 January 2027, Morning done, Energy 3/)).toBeOnTheScreen();
});

test('deleting says how the streak changes, erases the text from the files, and frees the day', async () => {
  await launch({ records: makeJournal({ days: 6, end: '2027-01-05' }) });
  await completeMorning({ 'Thank-you 1': 'zebrafish' });
  await press(/^Evening Close-out/);
  await type('One honest line', 'zebrafish again');
  await press('Close');
  await openDay(/ 6 January/);
  await press('Delete day');
  expect(screen.getByText('Your streak will go from 7 to 6.')).toBeOnTheScreen();
  expect(screen.getByText('Your embers will go from 1 to 0.')).toBeOnTheScreen();
  await press('Delete');

  await findButton(/ 5 January/);
  expect(screen.queryByRole('button', { name: / 6 January/ })).toBeNull();
  const files = readdirSync(disk.folder).map((name) =>
    readFileSync(join(disk.folder, name), 'latin1'),
  );
  expect(files.some((text) => text.includes('zebrafish'))).toBe(false);

  await openTab('Today');
  await completeMorning();
  expect(screen.getByLabelText('Streak: 7 days')).toBeOnTheScreen();
  expect(
    (await storedRecords()).find(({ kind, key }) => kind === 'morning' && key === TODAY).versions,
  ).toHaveLength(1);
});
