import { SYNC_LIMITS } from '@morning/core/api/sync';
import { addDays } from '@morning/core/dates';
import { applySave } from '@morning/core/records/merge';
import { revsOf } from '@morning/core/records/record';
import { expect, it, vi } from 'vitest';
import { makeJournal } from '../../testing/makeJournal';
import {
  evening,
  pullAll,
  pullPages,
  pushAll,
  syncOnce,
  withSpentDrafts,
} from '../../testing/server/requests';
import { allRows, serverForFile } from './support';

const world = serverForFile();
const DATE = '2027-03-01';

function rivals(count, key, line) {
  const versions = Array.from({ length: count }, () => evening(key, line).versions[0]);
  return { ...evening(key, line), versions };
}

it('carries text to another device exactly', async () => {
  const record = evening(DATE, '\ufeff Дякую 👨‍👩‍👧 "q" \\ <b> {{name}}\n\0\ud800 ');
  await syncOnce(await world.server.signIn('exact'), null, [record]);
  expect(await pullAll(await world.server.signIn('exact'))).toEqual([record]);
});

it.each([0, null, undefined])('starts from the beginning when since is %s', async (since) => {
  const [session, changes] = [await world.server.signIn(), [evening(DATE, 'first')]];
  await pushAll(session, changes);
  expect(await syncOnce(session, since)).toMatchObject({ changes, reset: false });
});

it('changes nothing when a request is repeated', async () => {
  const [session, changes] = [await world.server.signIn(), [evening(DATE, 'once')]];
  const { cursor } = await syncOnce(session, null, changes);
  expect(await syncOnce(session, cursor, changes)).toMatchObject({ cursor, changes: [] });
  expect(await syncOnce(session, null, changes)).toMatchObject({ cursor, changes });
});

it('keeps both sides of a conflict, even within one request', async () => {
  const session = await world.server.signIn();
  const { changes } = await syncOnce(session, null, [evening(DATE, 'a'), evening(DATE, 'b')]);
  expect(changes[0].versions.map(({ body }) => body.line).sort()).toEqual(['a', 'b']);
});

it('erases deleted text, and a stale device cannot bring it back', async () => {
  const [session, record] = [await world.server.signIn(), evening(DATE, 'regretted')];
  const tombstone = applySave(record, {
    ...record,
    body: null,
    rev: 'gone',
    now: 2,
    over: revsOf(record),
  });
  for (const change of [record, tombstone, record]) await syncOnce(session, null, [change]);
  expect(await pullAll(session)).toEqual([tombstone]);
  expect(JSON.stringify(await allRows(world.server))).not.toContain('regretted');
});

it('reports each bad record and stores the rest', async () => {
  const [session, good] = [await world.server.signIn(), evening(DATE, 'good')];
  const [a, b] = [evening('2027-03-02', 'a'), evening('2027-03-02', 'b')];
  const { rejected } = await syncOnce(session, null, [
    null,
    evening('2027-02-30', 'no such date'),
    { kind: 'entitlement', key: 'pro', versions: good.versions, replaces: [] },
    rivals(101, DATE, 'many'),
    good,
    { ...a, replaces: revsOf(b) },
    { ...b, replaces: revsOf(a) },
  ]);
  expect(rejected.map(({ index, reason }) => `${index} ${reason}`)).toEqual([
    '0 invalid',
    '1 invalid',
    '2 invalid',
    '3 too_large',
    '6 invalid',
  ]);
  expect(await pullAll(session)).toMatchObject([good, { versions: a.versions }]);
});

it('restores ten years in at most 20 requests, counting down', async () => {
  const session = await world.server.signIn();
  const journal = withSpentDrafts(makeJournal({ days: 3_650, end: DATE, missed: 0 }));
  expect(journal).toHaveLength(10_950);
  await pushAll(session, journal);
  const pages = await pullPages(session);
  expect(pages.length).toBeLessThanOrEqual(20);
  expect(pages[0].remaining).toBe(journal.length - pages[0].changes.length);
  expect(pages.flatMap(({ changes }) => changes)).toEqual(journal);
});

it('pages by size when records are large', async () => {
  const session = await world.server.signIn();
  const heavy = Array.from({ length: 50 }, (_, day) =>
    rivals(100, addDays(DATE, day), '語'.repeat(280)),
  );
  await pushAll(session, heavy);
  const pages = await pullPages(session);
  expect(pages).toHaveLength(2);
  expect(Buffer.byteLength(JSON.stringify(pages[0].changes))).toBeLessThan(
    SYNC_LIMITS.pullBytes + 100,
  );
  expect(pages.flatMap(({ changes }) => changes)).toHaveLength(50);
});

it('takes one statement when there is nothing to do', async () => {
  const session = await world.server.signIn();
  const cursor = await pushAll(session, [evening(DATE, 'a')]);
  const used = vi.fn();
  world.server.context.pool.on('acquire', used);
  await syncOnce(session, cursor);
  world.server.context.pool.off('acquire', used);
  expect(used).toHaveBeenCalledTimes(1);
});

it("starts over on a cursor that is not this account's, and shows nothing of the other", async () => {
  const [mine, theirs] = [await world.server.signIn(), await world.server.signIn()];
  const [own, secret] = [evening(DATE, 'mine'), evening(DATE, 'theirs')];
  const theirCursor = await pushAll(theirs, [secret]);
  const myCursor = await pushAll(mine, [{ ...own, replaces: revsOf(secret) }]);
  for (const since of [theirCursor, `${myCursor}0`, 'nonsense', Date.now()]) {
    const answer = await syncOnce(mine, since);
    expect(answer).toMatchObject({
      reset: true,
      cursor: myCursor,
      changes: [{ versions: own.versions }],
    });
  }
  expect(await pullAll(theirs)).toEqual([secret]);
});
