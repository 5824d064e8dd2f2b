import { screen } from '@testing-library/react-native';
import { keepLocal } from '@/features/drafts/draft';
import { UNSENT_MESSAGE_KEY } from '@/storage/localValues';
import { makeJournal } from '../../testing/makeJournal';
import {
  asked,
  holdAnswer,
  keychain,
  network,
  setOnline,
  signIn,
  signInHere,
  withServer,
} from './support/account';
import {
  completeMorning,
  findButton,
  launch,
  openTab,
  press,
  relaunch,
  settle,
  storedRecords,
} from './support/app';
import { insertBlankDisk } from './support/expoSqlite';

const server = withServer();
const DAYS = makeJournal({ days: 2, end: '2027-01-05' });

async function backUp(identity) {
  await launch({ records: DAYS });
  await signIn(identity);
  await screen.findByText('6 January 2027 at 07:30');
}

async function confirmDeletion() {
  await press('Delete account and cloud data');
  await press('Delete account');
}

test('a sign-in outlasts a relaunch, and signing out revokes and forgets the token', async () => {
  await backUp('stays');
  await relaunch();
  await openTab('Settings');
  await press('Sign out');
  await findButton('Sign in');
  expect(keychain.size).toBe(0);
  expect(asked('DELETE /auth/session')).toHaveLength(1);
});

test("closing the provider's page signs nobody in, and is not an error", async () => {
  await launch();
  await openTab('Settings');
  await signInHere(null);
  expect(await findButton('Sign in with Apple (test)')).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(network.requests.map(({ route }) => route)).toEqual(['GET /auth/providers']);
});

test('a token that survives a reinstall is deleted, and never used', async () => {
  await backUp('reinstalls');
  insertBlankDisk();
  network.requests = [];
  await relaunch();
  await openTab('Settings');
  await findButton('Sign in');
  expect([keychain.size, network.requests]).toEqual([0, []]);
});

test('signing out offline keeps unsent writing, which goes up at the next sign-in', async () => {
  await backUp('offline');
  await setOnline(false);
  await openTab('Today');
  await completeMorning({ 'Thank-you 1': 'unsent words' });
  await openTab('Settings');
  await screen.findByText('1 change is waiting.');
  await press('Sign out');
  await setOnline(true);
  await signIn('offline');
  await screen.findByText('Nothing is waiting.');
  await server.expectToHold('offline', 'unsent words');
});

test('a 401 signs out of the cloud only, and a new account is asked about', async () => {
  await backUp('ended');
  const before = await storedRecords();
  await server.call('ended', 'DELETE /account');
  await press('Sync now');
  await screen.findByText(/^You were signed out/);
  expect([keychain.size, await storedRecords()]).toEqual([0, before]);

  network.requests = [];
  await signInHere('ended');
  await press('Cancel sign-in');
  expect(network.requests.map(({ route }) => route)).toEqual([
    'GET /auth/providers',
    'POST /auth/session',
    'DELETE /auth/session',
  ]);
  expect([keychain.size, await storedRecords()]).toEqual([0, before]);
});

test('an unsent message does not pass to the next account without the question', async () => {
  await launch();
  await signIn('first');
  keepLocal(UNSENT_MESSAGE_KEY, 'only for me');
  await press('Sign out');
  await signInHere('second');
  expect(await findButton('Cancel sign-in')).toBeOnTheScreen();
});

test('an answer that arrives after sign-out writes nothing', async () => {
  await server.call('leaves', 'POST /sync', { since: null, changes: DAYS });
  const answer = holdAnswer('POST /sync');
  await launch();
  await signIn('leaves');
  await answer.ready;
  await press('Sign out');
  answer.release();
  await settle();
  expect(await storedRecords()).toEqual([]);
});

test('a deletion is reported even when a sync meets the missing account first', async () => {
  await backUp('raced');
  await press('Delete account and cloud data');
  const answer = holdAnswer('DELETE /account');
  await confirmDeletion();
  await answer.ready;
  await setOnline(false);
  await setOnline(true);
  await screen.findByText(/^Backup has stopped/);
  answer.release();
  await screen.findByText('Your account and its cloud data are deleted.');
  await press('Wipe this device');
  await findButton('Skip');
  expect(await storedRecords()).toEqual([]);
});

test('a deletion that was not confirmed says so, and can be tried again', async () => {
  await backUp('retries');
  await press('Delete account and cloud data');
  await setOnline(false);
  await confirmDeletion();
  await screen.findByText(/^The server did not confirm the deletion/);
  await setOnline(true);
  await confirmDeletion();
  await press('Keep my journal');
  await findButton('Sign in');
  expect(await storedRecords()).toHaveLength(DAYS.length);
});
