import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { deleteDay } from '../../client/src/storage/days';
import { countWaiting } from '../../client/src/storage/outbox';
import { releaseDrafts } from '../../client/src/storage/records';
import { readSettings, saveSetting } from '../../client/src/storage/settings';
import {
  assignJournal,
  holdsOthersJournal,
  readSyncState,
} from '../../client/src/storage/syncState';
import { makeJournal } from '../makeJournal';
import { memoryAccount } from '../server/memorySync';
import { seed } from '../sqlite';
import { makeDevice, overWire } from './device';
import { eveningSaying, morningSaying } from './entries';

const DATE = '2027-01-06';

let account, a, b;
beforeEach(() => {
  account = memoryAccount();
  [a, b] = [makeDevice(account), makeDevice(account)];
});

const syncInTurn = async (...devices) => {
  for (const device of devices) await device.sync();
};

test('ten years restore in pages, and an interrupted restore goes on where it stopped', async () => {
  await seed(a.journal, makeJournal({ days: 3_650, end: DATE }));
  await a.sync();
  const pages = [];
  async function send(request) {
    if (pages.push(0) === 4) throw new Error('offline');
    const answer = await overWire(account, request);
    pages[pages.length - 1] = answer.changes.length;
    return answer;
  }
  await expect(b.sync(send)).rejects.toThrow('offline');
  expect((await b.journal.run(readSyncState)).lastSyncAt).toBeNull();
  await b.sync(send);
  expect(pages).toEqual([1000, 1000, 1000, 0, 1000, 1000, 1000, 1000, 300]);
  expect(await b.records()).toEqual(await a.records());
  expect(await b.journal.run(countWaiting)).toBe(0);
});

test.each([
  ['finishes', Infinity, [1, 2, 4, 8, 16, 20]],
  ['is cut off', 11, [1, 2, 4, 8, 11]],
])('screens hear of a restore as it doubles, and when it %s', async (_end, pages, expected) => {
  const paged = memoryAccount(1);
  await overWire(paged, { since: null, changes: makeJournal({ days: 10, end: DATE }) });
  const heard = [];
  let sent = 0;
  b.journal.onChange(() => heard.push(sent));
  await b
    .sync(async (request) => {
      if (sent === pages) throw new Error('offline');
      sent += 1;
      return overWire(paged, request);
    })
    .catch(() => {});
  expect(heard).toEqual(expected);
});

test('a page that cannot be stored does not move the cursor', async () => {
  await a.writeMorning(DATE, 'kept');
  await a.sync();
  await b.records();
  b.journal.sqlite.exec(
    `CREATE TRIGGER full BEFORE INSERT ON records BEGIN SELECT RAISE(FAIL, 'full'); END`,
  );
  await expect(b.sync()).rejects.toThrow('full');
  b.journal.sqlite.exec('DROP TRIGGER full');
  await b.sync();
  expect(await b.texts(DATE)).toEqual(['kept']);
});

test('a record that the server refuses is reported and kept, and blocks nothing', async () => {
  await a.save({
    kind: 'evening',
    key: DATE,
    body: { ...eveningSaying('odd'), energy: 9 },
    over: [],
  });
  await seed(a.journal, makeJournal({ days: 300, end: '2027-01-05' }));
  expect(await a.sync()).toEqual([{ kind: 'evening', key: DATE }]);
  expect(account.records()).toHaveLength(600);
  expect(await a.texts(DATE)).toEqual(['odd']);
  expect(await a.journal.run(countWaiting)).toBe(1);
});

test('a request that is too large is split until only the record at fault is left out', async () => {
  await seed(a.journal, makeJournal({ days: 20, end: '2027-01-05' }));
  await a.save({ kind: 'draft', key: DATE, body: morningSaying('x'.repeat(9_000)), over: [] });
  await a.writeMorning('2027-01-07', 'after it');
  const send = async (request) =>
    JSON.stringify(request).length > 8_000 ? null : overWire(account, request);
  expect(await a.sync(send)).toEqual([{ kind: 'draft', key: DATE }]);
  expect(account.records()).toHaveLength(41);
});

test('a draft goes up only when its flow is left, and keystrokes leave no trail', async () => {
  let over = [];
  for (let count = 1; count <= 1_000; count += 1) {
    const body = morningSaying('x'.repeat(count));
    over = [await a.save({ kind: 'draft', key: DATE, body, over, outbox: 'typing' })];
  }
  await a.sync();
  expect(account.records()).toEqual([]);
  await a.journal.run(releaseDrafts);
  await a.sync();
  expect(account.records()).toMatchObject([{ versions: [{ rev: over[0] }], replaces: [] }]);
});

test('awkward text arrives exactly as it was typed', async () => {
  const text = '\ufeff  nul\0 lone\ud83d \r\n👨‍👩‍👧 "\\ ';
  await a.writeMorning(DATE, text);
  await syncInTurn(a, b);
  expect(await b.texts(DATE)).toEqual([text]);
});

test("a new phone's suggested settings never overwrite synced ones", async () => {
  await a.journal.run((session) => saveSetting(session, 'morningReminder', '05:45'));
  await b.journal.run((session) =>
    saveSetting(session, 'morningReminder', '07:00', { suggested: true }),
  );
  await syncInTurn(a, b, a);
  for (const { journal } of [a, b])
    expect((await journal.run(readSettings)).morningReminder).toBe('05:45');
});

test('after the server is restored from a backup, devices give back writing and deletions', async () => {
  await a.writeMorning('2027-01-05', 'deleted later');
  await a.sync();
  const restore = account.backUp();
  await a.journal.transaction((session) => deleteDay(session, '2027-01-05'));
  await a.writeMorning(DATE, 'after the backup');
  await a.sync();
  restore();
  await syncInTurn(b, a, b);
  expect([await b.texts('2027-01-05'), await b.texts(DATE)]).toEqual([[], ['after the backup']]);
});

test('a journal given to another account goes up whole, and only then needs asking about', async () => {
  const [first, second] = [randomUUID(), randomUUID()];
  const mustAsk = (device, userId) =>
    device.journal.run((session) => holdsOthersJournal(session, userId));
  await a.writeMorning(DATE, 'mine');
  expect(await mustAsk(a, first)).toBe(false);
  for (const { journal } of [a, b])
    await journal.transaction((session) => assignJournal(session, first));
  await a.sync();
  expect([await mustAsk(a, first), await mustAsk(a, second), await mustAsk(b, second)]).toEqual([
    false,
    true,
    false,
  ]);

  const other = memoryAccount();
  await a.journal.transaction((session) => assignJournal(session, second));
  await a.sync((request) => overWire(other, request));
  expect(other.records()).toEqual(await a.records());
});
