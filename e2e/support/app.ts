import { expect } from '@playwright/test';
import { selectRecords } from '../../client/src/storage/records';
import { memoryJournal, seed } from '../../testing/sqlite';

export const TODAY = '2027-01-06';
export const MORNING = `${TODAY}T07:30:00+01:00`;

/** expo-sqlite keeps each file in the origin's private storage, behind a header that names it. */
const HEADER_BYTES = 4096;

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const morningCard = (page) => page.getByRole('button', { name: /^Morning Ritual/ });
export const eveningCard = (page) => page.getByRole('button', { name: /^Evening Close-out/ });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Leaves the app for an empty page of the same origin, which frees the database's files. */
async function leaveApp(page) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    window.files = await Array.fromAsync(folder.values());
    for (const handle of window.files) {
      const header = await (await handle.getFile()).slice(0, 512).text();
      if (/journal\.db\0/.test(header)) window.journalFile = handle;
    }
  });
}

export async function databaseBytes(records) {
  const journal = memoryJournal();
  await seed(journal, records);
  return journal.sqlite.serialize();
}

/** Replaces the browser's database file. The app must have been opened once. */
export async function installDatabase(page, bytes) {
  await leaveApp(page);
  await page.route('**/seed.db', (route) => route.fulfill({ body: bytes }), { times: 1 });
  await page.evaluate(async (position) => {
    const data = await (await fetch('/seed.db')).arrayBuffer();
    let writer;
    // The app's worker lets go of the file a moment after the page does.
    while (
      !(writer = await window.journalFile
        .createWritable({ keepExistingData: true })
        .catch(() => null))
    ) {
      await new Promise((resolve) => setTimeout(resolve, 20));
    }
    await writer.truncate(position);
    await writer.write({ type: 'write', position, data });
    await writer.close();
  }, HEADER_BYTES);
}

/** Leaves the app, and returns the database file and everything stored beside it. */
export async function readStoredFiles(page) {
  await leaveApp(page);
  const [database, ...all] = await page.evaluate(
    (start) =>
      Promise.all(
        [window.journalFile, ...window.files].map(async (handle) =>
          new Uint8Array(await (await handle.getFile()).slice(start).arrayBuffer()).toBase64(),
        ),
      ),
    HEADER_BYTES,
  );
  const decode = (text) => Buffer.from(text, 'base64');
  return { database: decode(database), all: Buffer.concat(all.map(decode)) };
}

/** Leaves the app, and returns every record that it stored. */
export async function readStoredRecords(page) {
  const journal = memoryJournal({ bytes: (await readStoredFiles(page)).database });
  return journal.run((session) => selectRecords(session, '1 ORDER BY kind, key'));
}

/** Opens Today, past onboarding, with the clock running from `at` (null for the real time). */
export async function openApp(page, { at = MORNING, records = [], bytes = undefined } = {}) {
  if (at) await page.clock.install({ time: at });
  await page.goto('/');
  await button(page, 'Skip').click();
  await page.waitForFunction(() => localStorage['persist:flags']?.includes('"onboarded":"true"'));
  if (bytes || records.length > 0) {
    await installDatabase(page, bytes ?? (await databaseBytes(records)));
    await page.goto('/');
  }
  await expect(morningCard(page).first()).toBeVisible();
}
