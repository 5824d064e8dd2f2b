import { MAX_FILE_BYTES } from '@morning/core/file/format';
import { writeJournalFile } from '@morning/core/file/write';
import { screen } from '@testing-library/react-native';
import { start as startData } from '@/features/data/start';
import { makeJournal } from '../../testing/makeJournal';
import { keychain, signIn, withServer } from './support/account';
import {
  completeMorning,
  findButton,
  launch,
  openTab,
  press,
  storedRecords,
  TODAY,
} from './support/app';
import { backedUp, choose, exportFile, failWrites, importFile, wipe } from './support/data';
import { cache, shared, sharing } from './support/files';

const server = withServer();

const JOURNAL = makeJournal({ days: 5, end: '2027-01-05', latitude: 52.5 });
const FILE = writeJournalFile(JOURNAL, 1);

test('Exact text: identical after save, export, import and sync, and shown as text', async () => {
  const exact = '  Дякую 👨‍👩‍👧 "двічі"\n\n<b>bold</b> {{name}} $t(common.yes) \\n \0 ';
  await launch();
  await completeMorning({ 'Thank-you 2': exact });
  const text = await exportFile();
  expect(JSON.parse(text).days[0].thankYous[1].text).toBe(exact);

  await wipe();
  await press('Skip');
  await importFile(text);
  await signIn('exact');
  await backedUp(server, 'exact');
  await wipe();
  await press('Skip');
  await signIn('exact');

  await openTab('History');
  await press(/^Wednesday 6 January 2027/);
  await screen.findByText(exact, { normalizer: (shown) => shown });
});

describe('export', () => {
  test('hands the share sheet a dated JSON file without the token', async () => {
    await launch({ records: JOURNAL });
    await signIn('exporter');
    const text = await exportFile();
    expect(sharing.shareAsync).toHaveBeenCalledWith(
      `file:///cache/exports/morning-journal-${TODAY}.json`,
      { mimeType: 'application/json', UTI: 'public.json' },
    );
    expect(JSON.parse(text).days).toHaveLength(5);
    expect(text).not.toContain(JSON.parse([...keychain.values()][0]).token);

    startData();
    expect(cache.size).toBe(0);
  });

  test('says so when it fails', async () => {
    await launch({ records: JOURNAL });
    await openTab('Settings');
    sharing.shareAsync.mockRejectedValueOnce(new Error('No space left'));
    await press('Export as JSON');
    await screen.findByText(/^The file could not be made/);
  });

  test('says so when the file is too large to import', async () => {
    const body = { role: 'user', text: '駅'.repeat(10_000), createdAt: 1, replyTo: null };
    const messages = Array.from({ length: Math.ceil(MAX_FILE_BYTES / 30_000) }, (_, index) => ({
      kind: 'chat',
      key: `message-${index}`,
      versions: [{ rev: 'a', updatedAt: 1, body }],
      replaces: [],
    }));
    await launch({ records: messages });
    await openTab('Settings');
    await press('Export as JSON');
    await screen.findByText(/it is over 50 MB, so the app cannot import it/);
    expect(shared).toHaveLength(1);
  });
});

describe('import', () => {
  test('previews, waits for a yes, shows in History and is not repeated', async () => {
    await launch();
    await choose(`\ufeff${FILE.replaceAll('\n', '\r\n')}`);
    await screen.findByText('5 days to add');
    screen.getByText('1 setting to change');
    await press('Cancel');
    expect(await storedRecords()).toEqual([]);
    expect(cache.size).toBe(0);

    await importFile(FILE);
    await openTab('History');
    await findButton(/^Tuesday 5 January 2027/);
    await choose(FILE);
    await screen.findByText(/^That file holds nothing new/);
  });

  test('names what is wrong with a file, and writes nothing', async () => {
    const bytes = Buffer.from(FILE);
    const insideACharacter = bytes.findIndex((byte) => byte >= 0xc0) + 1;
    await launch();
    for (const [content, message] of [
      ['', /is empty/],
      ['Dear diary', /not a Morning Journal export/],
      [bytes.subarray(0, insideACharacter), /cut off/],
      [Buffer.from(`\ufeff${FILE}`, 'utf16le'), /not UTF-8/],
      [FILE.replace('"version": 1', '"version": 2'), /newer version/],
      [Buffer.alloc(MAX_FILE_BYTES + 1), /over 50 MB/],
      [FILE.replace(/"energy":\d/, '"energy":9'), /day 2027-01-01, “evening › energy”/],
    ]) {
      await choose(content);
      await screen.findByText(message);
    }
    expect(await storedRecords()).toEqual([]);
  });

  test('on a full disk says so, and leaves the journal as it was', async () => {
    await launch();
    await choose(FILE);
    failWrites();
    await press('Import');
    await screen.findByText(/^The import could not be saved/);
    expect(await storedRecords()).toEqual([]);
  });
});
