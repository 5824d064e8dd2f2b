import { addDays } from '../core/src/dates';
import { writeJournalFile } from '../core/src/file/write';
import { makeJournal } from '../testing/makeJournal';
import { button, openApp, openTab, readStoredFiles, readStoredRecords, TODAY } from './support/app';
import { chooseFile, exportFile, importFile, wipe } from './support/data';
import { closeOut, completeMorning, expectStreak } from './support/flows';
import { expect, test } from './support/test';

const YESTERDAY = addDays(TODAY, -1);
const MARKER = 'quokka-7319';

test('export, wipe and import give back an identical journal of 3,650 days', async ({ page }) => {
  await openApp(page, { records: makeJournal({ days: 3_649, end: YESTERDAY, latitude: 52.5 }) });
  await completeMorning(page, { Move: '  Дякую 👨‍👩‍👧 "<b>" {{name}}\nagain ' });
  await closeOut(page, { line: 'a long day' });
  const before = await readStoredRecords(page);
  await page.goto('/');
  await openTab(page, 'Settings');
  const { name, buffer } = await exportFile(page);
  expect(name).toBe(`morning-journal-${TODAY}.json`);

  await wipe(page);
  await button(page, 'Skip').click();
  await expectStreak(page, 0);
  await openTab(page, 'Settings');
  await chooseFile(page, buffer);
  await expect(page.getByText('3,650 days to add')).toBeVisible();
  await Promise.all([
    page.getByRole('progressbar', { name: 'Importing' }).waitFor(),
    button(page, 'Import').click(),
  ]);
  await expect(page.getByText('The file was imported.')).toBeVisible();
  await chooseFile(page, buffer);
  await expect(page.getByText('That file holds nothing new')).toBeVisible();
  await openTab(page, 'Today');
  await expect(page.getByRole('img', { name: /^Streak: 3,?650 days/ })).toBeVisible();
  expect(await readStoredRecords(page)).toEqual(before);
});

test('a file re-saved by an editor imports, and a cut one is named as such', async ({ page }) => {
  const file = JSON.parse(writeJournalFile(makeJournal({ days: 8, end: YESTERDAY }), 1));
  const resaved = Buffer.from(`\ufeff${JSON.stringify(file, null, 4).replaceAll('\n', '\r\n')}`);
  await openApp(page);
  await openTab(page, 'Settings');
  await chooseFile(page, resaved.subarray(0, 5_000));
  await expect(page.getByRole('alert')).toContainText('cut off');
  await importFile(page, resaved);
  await openTab(page, 'Today');
  await expectStreak(page, 8, 1);
});

for (const [name, erase] of Object.entries({
  async 'all local data'(page) {
    await openTab(page, 'Settings');
    await wipe(page);
  },
  async 'one day'(page) {
    await openTab(page, 'History');
    await page.getByRole('button', { name: /^Wednesday 6 January/ }).click();
    await page.getByRole('button', { name: /^Delete/ }).click();
    await button(page, 'Delete').click();
    await expect(page.getByText('Your first morning will appear here.')).toBeVisible();
  },
})) {
  test(`deleting ${name} leaves none of its text in the browser’s files`, async ({ page }) => {
    await openApp(page);
    await completeMorning(page, { 'Thank-you 1': MARKER });
    await closeOut(page, { line: MARKER });
    expect((await readStoredFiles(page)).all.includes(MARKER)).toBe(true);
    await page.goto('/');
    await erase(page);
    expect((await readStoredFiles(page)).all.includes(MARKER)).toBe(false);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(MARKER);
  });
}
