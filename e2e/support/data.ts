import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { button } from './app';

/** Enough for a century of days on a busy machine. */
const SLOW = 100_000;

/** These start from Settings. */
export async function exportFile(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: SLOW }),
    button(page, 'Export as JSON').click(),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** `file` is a path, or the bytes themselves. */
export async function chooseFile(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Import from JSON').click(),
  ]);
  await chooser.setFiles(
    Buffer.isBuffer(file) ? { name: 'journal.json', mimeType: 'text/plain', buffer: file } : file,
  );
}

export async function importFile(page, file) {
  await chooseFile(page, file);
  await button(page, 'Import').click({ timeout: SLOW });
  await expect(page.getByText('The file was imported.')).toBeVisible({ timeout: SLOW });
}

export async function wipe(page) {
  await button(page, 'Delete all local data').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Skip')).toBeVisible({ timeout: SLOW });
}
