import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { deleteDay, finishMorning, readDay } from '../client/src/storage/days';
import { mergeIncoming } from '../client/src/storage/incoming';
import { saveRecord, selectRecords } from '../client/src/storage/records';
import { saveSetting } from '../client/src/storage/settings';
import { handOutRecords, importRecords, previewImport } from '../client/src/storage/transfer';
import { MAX_FILE_BYTES } from '../core/src/file/format';
import { readJournalFile } from '../core/src/file/read';
import { writeJournalFile } from '../core/src/file/write';
import { revsOf } from '../core/src/records/record';
import { anyJournal } from './fileArbitraries';
import { makeJournal } from './makeJournal';
import { memoryAccount } from './server/memorySync';
import { memoryJournal, seed } from './sqlite';

const DATE = '2027-01-05';
const ONE_DAY = makeJournal({ days: 1, end: DATE });
const MORNING = ONE_DAY[0].versions[0].body;

const moving = (move) => ({ ...MORNING, moveRestore: { ...MORNING.moveRestore, move } });

let time = Date.parse('2027-01-06');

async function phone(records = []) {
  const journal = memoryJournal({ now: () => (time += 1_000) });
  await seed(journal, records);
  const all = () => journal.run((session) => selectRecords(session, '1 ORDER BY kind, key'));
  const day = () => journal.run((session) => readDay(session, DATE));
  const parse = (text) => readJournalFile(text).records;
  return {
    journal,
    all,
    day,
    /** The move in each version of the morning, the one shown first. */
    moves: async () =>
      (await day()).records.morning.versions.flatMap(({ body }) => body?.moveRestore.move ?? []),
    export: async () => writeJournalFile(await journal.run(handOutRecords), time),
    preview: (text) => journal.run((session) => previewImport(session, parse(text))),
    import: (text) => journal.transaction((session) => importRecords(session, parse(text))),
    edit: (move, kind = 'morning') =>
      journal.run((session) =>
        saveRecord(session, { kind, key: DATE, body: moving(move), over: 'all' }),
      ),
    delete: () => journal.transaction((session) => deleteDay(session, DATE)),
    async sync(account) {
      await account.sync({ since: null, changes: await journal.run(handOutRecords) });
      await journal.transaction((session) => mergeIncoming(session, account.records(), 'server'));
    },
  };
}

function edited(text, change) {
  const file = JSON.parse(text);
  change(file);
  return JSON.stringify(file);
}
const withMove = (text, move) => edited(text, (file) => (file.days[0].moveRestore.move = move));
const withoutHistory = (text) => edited(text, (file) => delete file.records);
const counts = ({ summary }) => Object.fromEntries(Object.entries(summary).filter(([, n]) => n));

describe('export and import', () => {
  test('give back an identical journal, and a second import changes nothing', () =>
    fc.assert(
      fc.asyncProperty(anyJournal, async (records) => {
        const [old, fresh] = [await phone(records), await phone()];
        const text = Buffer.from(await old.export()).toString();
        await fresh.import(text);
        expect(await fresh.all()).toEqual(await old.all());
        expect((await fresh.preview(text)).changes).toEqual([]);
        expect((await old.preview(text)).changes).toEqual([]);
      }),
      { numRuns: 300 },
    ));

  test('change nothing the second time, whatever the device held', () =>
    fc.assert(
      fc.asyncProperty(anyJournal, anyJournal, fc.boolean(), async (mine, theirs, plain) => {
        const [here, there] = [await phone(mine), await phone(theirs)];
        const text = plain ? withoutHistory(await there.export()) : await there.export();
        await here.import(text);
        expect((await here.preview(text)).changes).toEqual([]);
      }),
      { numRuns: 300 },
    ));

  test('write each text once, and ten years in a fraction of the limit', async () => {
    const here = await phone(makeJournal({ days: 3_650, end: DATE, latitude: 52.5 }));
    await here.edit('a move like no other');
    const text = await here.export();
    expect(text.split('a move like no other')).toHaveLength(2);
    expect(Buffer.byteLength(text)).toBeLessThan(MAX_FILE_BYTES / 8);
    expect(JSON.parse(text).days.at(-1).factors.daylightHours).toBeCloseTo(7.7, 0);
  });

  test('are all or nothing', async () => {
    const text = await (await phone(makeJournal({ days: 1_200, end: DATE }))).export();
    const here = await phone();
    here.journal.sqlite.pragma('max_page_count = 350');
    await expect(here.import(text)).rejects.toThrow(/full/);
    expect(await here.all()).toEqual([]);
  });
});

describe('an old file', () => {
  test('never beats the edit that was made straight after it', async () => {
    const here = await phone();
    await here.edit('exported');
    const text = await here.export();
    await here.edit('newer');
    await here.import(text);
    expect(await here.moves()).toEqual(['newer']);
  });

  test('does not reopen a morning that has been finished since', async () => {
    const here = await phone();
    await here.edit('half writ', 'draft');
    const text = await here.export();
    const over = { morning: [], draft: revsOf((await here.day()).records.draft) };
    await here.journal.transaction((session) => finishMorning(session, DATE, MORNING, over));
    expect((await here.preview(text)).changes).toEqual([]);
  });

  test('does not undo a newer setting', async () => {
    const here = await phone();
    const set = (at) => here.journal.run((session) => saveSetting(session, 'morningReminder', at));
    await set('07:00');
    const text = await here.export();
    await set(null);
    expect((await here.preview(text)).changes).toEqual([]);
  });

  test('is kept as another version where the day was written separately', async () => {
    const [here, there] = [await phone(), await phone()];
    await there.edit('older');
    await here.edit('newer');
    expect(counts(await here.preview(await there.export()))).toEqual({ otherVersions: 1 });
    await here.import(await there.export());
    expect(await here.moves()).toEqual(['newer', 'older']);
  });
});

describe('a deleted day', () => {
  test.each([
    ['a full export', (text) => text],
    ['a file with no history', withoutHistory],
  ])('comes back from %s, on every device, as often as it is deleted', async (_name, shape) => {
    const text = shape(await (await phone(ONE_DAY)).export());
    const [account, here, other] = [memoryAccount(), await phone(), await phone()];
    await here.import(text);
    for (let round = 0; round < 3; round += 1) {
      await here.delete();
      await here.sync(account);
      await other.sync(account);
      expect(counts(await here.preview(text))).toEqual({ added: 1 });
      await here.import(text);
      await here.sync(account);
      await other.sync(account);
      expect(await here.day()).toMatchObject({ morning: MORNING, eveningStatus: 'done' });
      expect(await other.all()).toEqual(await here.all());
      expect((await here.preview(text)).changes).toEqual([]);
    }
  });

  test('comes back as a draft if that is what it was', async () => {
    const here = await phone();
    await here.edit('half writ', 'draft');
    const text = await here.export();
    await here.delete();
    await here.import(text);
    expect((await here.day()).morningStatus).toBe('in_progress');
  });

  test.each([false, true])('shows its newest text (newer file first: %s)', async (newerFirst) => {
    const here = await phone();
    await here.edit('first');
    const texts = [await here.export()];
    await here.edit('second');
    texts.push(await here.export());
    await here.delete();
    for (const text of newerFirst ? texts.reverse() : texts) await here.import(text);
    expect((await here.moves())[0]).toBe('second');
  });

  test('is removed by a later file only after the preview has said so', async () => {
    const [here, there] = [await phone(ONE_DAY), await phone(ONE_DAY)];
    await there.delete();
    const text = await there.export();
    expect(JSON.parse(text).days).toEqual([]);
    expect(counts(await here.preview(text))).toEqual({ removed: 1 });
  });
});

describe('a file edited by hand', () => {
  test('updates the day, here and through sync', async () => {
    const [account, here, fresh] = [memoryAccount(), await phone(ONE_DAY), await phone()];
    await here.sync(account);
    const text = withMove(await here.export(), 'by hand');
    expect(counts(await here.preview(text))).toEqual({ updated: 1 });

    await fresh.import(text);
    await fresh.sync(account);
    await here.sync(account);
    expect(await here.moves()).toEqual(['by hand']);
    expect((await here.preview(text)).changes).toEqual([]);
  });

  test.each([
    ['a full export', (text) => text],
    ['a file with no history', withoutHistory],
  ])('shows the latest of several edits to %s', async (_name, shape) => {
    const text = shape(await (await phone(ONE_DAY)).export());
    const here = await phone();
    for (const move of ['one', 'two', 'three', 'four']) {
      await here.import(withMove(text, move));
      expect((await here.moves())[0]).toBe(move);
      expect((await here.preview(withMove(text, move))).changes).toEqual([]);
    }
  });

  test('stands behind a newer edit in the app, as another version', async () => {
    const here = await phone(ONE_DAY);
    const text = withMove(await here.export(), 'by hand');
    await here.edit('in the app');
    await here.import(text);
    expect(await here.moves()).toEqual(['in the app', 'by hand']);
  });

  test('deletes nothing when a day is taken out, and adds no copy without its history', async () => {
    const here = await phone(ONE_DAY);
    const text = await here.export();
    for (const changed of [edited(text, (file) => file.days.pop()), withoutHistory(text)])
      expect((await here.preview(changed)).changes).toEqual([]);
  });

  test('can correct the latitude', async () => {
    const here = await phone(makeJournal({ days: 1, end: DATE, latitude: 52.5 }));
    await here.import(edited(await here.export(), (file) => (file.settings.latitude = 10)));
    expect(JSON.parse(await here.export()).settings.latitudes).toEqual([
      { from: null, latitude: 10 },
    ]);
  });
});
