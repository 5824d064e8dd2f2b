import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { makeJournal } from '../../testing/makeJournal';
import { keychain, signIn, withServer } from './support/account';
import {
  completeMorning,
  findButton,
  launch,
  openTab,
  press,
  storedRecords,
  type,
} from './support/app';
import { backedUp, exportFile, failWrites, inCloud, wipe } from './support/data';
import { disk, textOnDisk } from './support/expoSqlite';
import { cache } from './support/files';
import { system } from './support/notifications';

const server = withServer();

const MARKER = 'quokka-7319';
const JOURNAL = makeJournal({ days: 5, end: '2027-01-05', latitude: 52.5 });

test('deleting all local data leaves nothing readable, and the cloud copy as it was', async () => {
  system.granted = true;
  await launch({ records: JOURNAL });
  await completeMorning({ Move: MARKER });
  await press(/^Evening Close-out/);
  await type('One honest line', MARKER);
  await press('Close');
  await signIn('wiper');
  await press('Morning reminder', 'switch');
  await press('Dark', 'radio');
  await exportFile();
  await backedUp(server, 'wiper');
  cache.set('file:///cache/bugsnag/event/bugsnag-event-1.json', 'queued');
  keychain.set('bugsnag-anonymous-id', 'device');
  await AsyncStorage.setItem('another-flag', 'true');
  const before = await inCloud(server, 'wiper');
  expect(textOnDisk()).toContain(MARKER);
  expect(system.scheduled).toHaveLength(1);

  await wipe();

  expect(textOnDisk()).not.toMatch(new RegExp(`${MARKER}|2027-01`));
  expect([cache.size, keychain.size, system.scheduled.length]).toEqual([0, 0, 0]);
  expect(await AsyncStorage.getAllKeys()).toEqual(['persist:flags']);
  expect(JSON.parse(await AsyncStorage.getItem('persist:flags'))).toMatchObject({
    onboarded: 'false',
    theme: '"system"',
    dealt: '{}',
  });
  expect(await inCloud(server, 'wiper')).toEqual(before);
  await press('Skip');
  await findButton(/^Morning Ritual.*Begin/);
});

test('deleting all local data drops a draft that was still waiting to be saved', async () => {
  await launch();
  await press(/^Morning Ritual.*Begin/);
  disk.before = (sql) => {
    if (sql.startsWith('INSERT')) throw new Error('database or disk is full');
  };
  await type('Thank-you 1', MARKER);
  await press('Close');
  await wipe();
  disk.before = null;
  await press('Skip');
  expect(screen.queryByText(/not saved yet/)).toBeNull();
  expect(await storedRecords()).toEqual([]);
});

test('deleting can be cancelled, and says so when it fails', async () => {
  await launch({ records: JOURNAL });
  await openTab('Settings');
  await press('Delete all local data');
  await press('Cancel');
  await press('Delete all local data');
  failWrites();
  await press('Delete');
  await screen.findByText(/^Not everything could be deleted/);
  expect(await storedRecords()).toHaveLength(JOURNAL.length);
});

test('deleting one day erases its text from the database and its log', async () => {
  await launch();
  await completeMorning({ Move: MARKER });
  expect(textOnDisk()).toContain(MARKER);
  await openTab('History');
  await press(/^Wednesday 6 January 2027/);
  await press(/^Delete/);
  await press('Delete');
  expect(textOnDisk()).not.toContain(MARKER);
});
