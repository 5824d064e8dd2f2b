import { randomUUID } from 'node:crypto';
import { replyRecord } from '@morning/core/chat/reply';
import { DAY_MS } from '@morning/core/dates';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CHAT_END, readExchanges, readHistory } from '@/storage/chat';
import { journal } from '@/storage/journal';
import { seed } from '../../testing/sqlite';
import { network, setOnline, signInHere, withServer } from './support/account';
import {
  findButton,
  findField,
  launch,
  openTab,
  press,
  relaunch,
  setAppState,
  setClock,
  settle,
  type,
} from './support/app';
import { disk } from './support/expoSqlite';

const server = withServer({ DAILY_CREDITS: '2' });

const see = (text) => screen.findByText(text);
const asked = (wanted) => network.requests.filter(({ route }) => route === wanted);
const replies = () => screen.queryAllByRole('button', { name: 'Report this reply' });
const lost = () => Promise.reject(new TypeError('Network request failed'));

async function openChat({ afterTrial = false } = {}) {
  const identity = randomUUID();
  if (afterTrial) {
    await server.call(identity, 'POST /sync', { since: null, changes: [] });
    await server.advance(20 * DAY_MS);
  }
  await launch();
  await openTab('Companion');
  await signInHere(identity);
  await press('Agree and continue');
  return identity;
}

async function converse(text) {
  const before = replies().length;
  await type('Message', text);
  await press('Send');
  await waitFor(() => expect(replies()).toHaveLength(before + 1));
}

test('sign in, trial, expiry, zero credits, buy, chat', async () => {
  await openChat();
  await see('14 trial days left');
  await converse('On the trial');

  await server.advance(14 * DAY_MS);
  await setAppState('active');
  await see(/^Your trial has ended/);
  await converse('One');
  await converse('Two');
  await see('No credits left today');
  expect(await findField('Message')).toBeDisabled();

  await press('Upgrade');
  await press('Buy');
  await press('Simulate a failed payment');
  await see(/Your plan is unchanged/);
  await press('Buy');
  await press('Confirm test purchase');
  await waitFor(() => expect(screen.queryByText('Restore')).toBeNull());
  await see('Pro: unlimited messages');
  await converse('On Pro');

  await openTab('Settings');
  await see('2 credits used, 1 reply with no limit');
  await press('Manage subscription');
  await press('Simulate a refund');
  await see('No credits left today');
});

test('typed text and the helplines outlast a launch with no connection', async () => {
  await openChat();
  await type('Message', ' half a thought ');
  await setOnline(false);
  await relaunch();
  await openTab('Companion');
  await see('Companion needs a connection');
  expect(await findField('Message')).toHaveProp('value', ' half a thought ');
  expect(await findButton('Send')).toBeDisabled();

  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('Get help now');
  await press(/988/, 'link');
  expect(open).toHaveBeenCalledWith('tel:988');
  await press('Close');

  await setOnline(true);
  await press('Send');
  await findButton('Report this reply');
  expect(asked('POST /companion')[0].body.message).toBe(' half a thought ');
});

test('a lost reply that arrives by sync turns failed into sent', async () => {
  await openChat({ afterTrial: true });
  network.intercept = (route, send) =>
    route === 'POST /sync' ? lost() : route === 'POST /companion' ? send().then(lost) : send();
  await type('Message', 'Did this arrive?');
  await press('Send');
  await see(/^No reply has arrived/);
  const [first, again] = asked('POST /companion');
  expect(again.body.id).toBe(first.body.id);

  network.intercept = null;
  await setOnline(false);
  await setOnline(true);
  await findButton('Report this reply');
  expect(screen.queryByText('Retry')).toBeNull();
  expect(asked('POST /companion')).toHaveLength(2);
  await see('1 of 2 credits left today');
});

test('a message refused for want of a credit stays, to be retried after the refill', async () => {
  const identity = await openChat({ afterTrial: true });
  await type('Message', 'One too many');
  for (const id of [randomUUID(), randomUUID()])
    await server.call(identity, 'POST /companion', {
      id,
      message: 'Hi',
      history: [],
      checkins: [],
    });
  await press('Send');
  await see(/credits had run out\. No credit was used\./);
  await see('No credits left today');

  await server.advance(DAY_MS);
  await press('Retry');
  await see('1 of 2 credits left today');
});

test('nothing is sent to a provider that the user has not agreed to', async () => {
  await openChat();
  await type('Message', 'Private');
  network.intercept = async (route, send) => {
    if (route !== 'GET /entitlement') return send();
    const companion = { provider: 'Another Host', canned: false };
    const entitlement = { ...(await (await send()).json()), companion };
    return { ok: true, status: 200, json: async () => entitlement };
  };
  await press('Send');
  await see(/sends these to Another Host/);
  await settle();
  expect(asked('POST /companion')).toEqual([]);
});

test('crisis wording is answered with the server out of reach', async () => {
  await openChat();
  network.intercept = lost;
  await type('Message', 'I want to end my life');
  await press('Send');
  await see('116 123');
  expect(asked('POST /companion')).toEqual([]);
});

test('a message that cannot be saved stays in the field, and a double tap sends one', async () => {
  await openChat();
  await type('Message', 'Keep me');
  disk.before = (sql) => {
    if (sql.includes('INTO records')) throw new Error('database or disk is full');
  };
  await press('Send');
  await see(/^That could not be saved/);
  expect(await findField('Message')).toHaveProp('value', 'Keep me');

  disk.before = null;
  const send = await findButton('Send');
  act(() => [send, send].forEach((button) => fireEvent.press(button)));
  await findButton('Report this reply');
  expect(asked('POST /companion')).toHaveLength(1);
});

test("the device's clock changes neither the trial nor the order of the chat", async () => {
  await openChat();
  await converse('First');
  setClock('2020-01-01T12:00:00Z');
  await setAppState('active');
  await converse('Second');
  await see('14 trial days left');
  const chat = await journal.run((session) => readExchanges(session, CHAT_END));
  expect(chat.map(({ text }) => text)).toEqual(['Second', 'First']);
});

test('a purchase whose confirmation was lost is finished at the next launch', async () => {
  await openChat();
  network.intercept = (route, send) => (route === 'POST /purchases' ? lost() : send());
  await press('Upgrade');
  await press('Buy');
  await press('Confirm test purchase');
  await see(/no need to pay again/);

  network.intercept = null;
  await relaunch();
  await openTab('Companion');
  await see('Pro: unlimited messages');
});

test('pages come from an index, miss no message, and history skips the unanswered', async () => {
  const records = Array.from({ length: 75 }, (_, index) => {
    const [key, createdAt] = [randomUUID(), index < 30 ? index : 100];
    const body = { role: 'user', text: `m${index}`, createdAt, replyTo: null, safety: false };
    const reply = replyRecord({ messageId: key, text: `r${index}`, safety: false, createdAt });
    const versions = [{ rev: key, updatedAt: createdAt, body }];
    return [{ kind: 'chat', key, versions, replaces: [] }, ...(index < 30 ? [reply] : [])];
  }).flat();
  await seed(journal, records);

  const queries = [];
  disk.before = (sql) => void queries.push(sql);
  const texts = [];
  for (let cursor = CHAT_END; cursor;) {
    const page = await journal.run((session) => readExchanges(session, cursor));
    texts.push(...page.map(({ text }) => text));
    cursor = page.at(-1);
  }
  expect([texts.length, new Set(texts).size]).toEqual([75, 75]);

  const paging = queries.find((sql) => sql.includes('ORDER BY'));
  const plan = disk.sqlite.prepare(`EXPLAIN QUERY PLAN ${paging}`).all(1, 1, '', 20);
  expect(plan.map(({ detail }) => detail)).toEqual([expect.stringContaining('chat_order')]);

  const history = await journal.run((session) => readHistory(session, CHAT_END));
  expect([history.length, history[0].text, history[19].text]).toEqual([20, 'm20', 'r29']);
});
