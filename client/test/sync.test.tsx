import { replyRecord } from '@morning/core/chat/reply';
import { screen, waitFor } from '@testing-library/react-native';
import { request } from '@/api/http';
import { journal } from '@/storage/journal';
import { saveRecord } from '@/storage/records';
import { makeJournal } from '../../testing/makeJournal';
import { eveningSaying, morningSaying } from '../../testing/sync/entries';
import { asked, holdAnswer, network, setOnline, signIn, withServer } from './support/account';
import {
  completeMorning,
  launch,
  openTab,
  press,
  relaunch,
  setAppState,
  storedRecords,
  TODAY,
  type,
} from './support/app';

const server = withServer();

async function signedIn(identity) {
  await launch();
  await signIn(identity);
  await screen.findByText('6 January 2027 at 07:30');
}

test('a save is backed up by itself, and writing does not wait for a server that hangs', async () => {
  const answer = holdAnswer('POST /sync');
  await launch();
  await signIn('saves');
  await openTab('Today');
  await completeMorning({ 'Thank-you 1': 'written meanwhile' });
  expect(JSON.stringify(await storedRecords())).toContain('written meanwhile');
  expect(asked('POST /sync')).toHaveLength(1);
  answer.release();
  await server.expectToHold('saves', 'written meanwhile');
});

test('a draft goes up when the app goes to the background, and not before', async () => {
  await signedIn('types');
  await openTab('Today');
  await press(/^Morning Ritual/);
  await type('Thank-you 1', 'half a thought');
  await setAppState('active');
  expect(JSON.stringify(network.requests)).not.toContain('half a thought');
  await setAppState('background');
  await server.expectToHold('types', 'half a thought');
});

test('a draft left by an app that was killed goes up at the next launch', async () => {
  await signedIn('killed');
  const draft = {
    kind: 'draft',
    key: TODAY,
    body: morningSaying('cut short'),
    over: [],
    outbox: 'typing',
  };
  await journal.run((session) => saveRecord(session, draft));
  await relaunch();
  await server.expectToHold('killed', 'cut short');
});

test('it pulls on return to the app, and when the connection returns', async () => {
  const [morning, evening] = makeJournal({ days: 1, end: '2027-01-05' });
  await signedIn('returns');
  await server.call('returns', 'POST /sync', { since: null, changes: [morning] });
  await setAppState('active');
  await waitFor(async () => expect(await storedRecords()).toEqual([morning]));

  await setOnline(false);
  await screen.findByText(/^You are offline/);
  await server.call('returns', 'POST /sync', { since: null, changes: [evening] });
  await setOnline(true);
  await waitFor(async () => expect(await storedRecords()).toEqual([evening, morning]));
});

test('a companion reply that never arrived comes down', async () => {
  await signedIn('chats');
  const messageId = '3f1c2a34-9b1e-4c55-8a00-5d6e7f8091a2';
  const { body } = await server.call('chats', 'POST /companion', {
    id: messageId,
    message: 'a long week',
    history: [],
    checkins: [],
  });
  await press('Sync now');
  const reply = replyRecord({ ...body, messageId, text: body.reply });
  await waitFor(async () => expect(await storedRecords()).toEqual([reply]));
});

test.each([
  ['a gateway error', { ok: false, status: 502, json: async () => JSON.parse('<html>') }],
  ["a hotspot's own answer", { ok: true, status: 200, json: async () => ({ welcome: true }) }],
])('after %s it says so, and tries again by itself', async (name, response) => {
  network.intercept = (route, send) =>
    route === 'POST /sync' ? { ...response, headers: new Map() } : send();
  await launch({ records: makeJournal({ days: 2, end: '2027-01-05' }) });
  await signIn(name);
  await screen.findByText(/^The server could not be reached/);
  expect(screen.getByText('2 changes are waiting.')).toBeOnTheScreen();
  network.intercept = null;
  await screen.findByText('Nothing is waiting.');
  expect(screen.queryByText(/^The server could not be reached/)).toBeNull();
});

test('Settings names a day that the server refused', async () => {
  await signedIn('refused');
  const body = { ...eveningSaying('odd'), energy: 9 };
  await journal.run((session) =>
    saveRecord(session, { kind: 'evening', key: '2027-01-02', body, over: [] }),
  );
  expect(await screen.findByText(/did not accept a change \(2 January 2027\)/)).toBeOnTheScreen();
});

test('a request that is never answered fails at its deadline', async () => {
  network.intercept = () => new Promise(() => {});
  await expect(request('GET /health', { deadlineMs: 50 })).rejects.toMatchObject({
    code: 'unreachable',
  });
});
