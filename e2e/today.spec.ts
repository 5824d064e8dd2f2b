import { makeJournal } from '../testing/makeJournal';
import {
  button,
  eveningCard,
  field,
  installDatabase,
  morningCard,
  openApp,
  openTab,
  readStoredFiles,
  readStoredRecords,
  TODAY,
} from './support/app';
import { audit } from './support/audit';
import { completeMorning, expectStreak } from './support/flows';
import { expect, test } from './support/test';

test('Today turns over at 17:00, midnight and 03:00 without a restart', async ({ page }) => {
  await openApp(page, {
    at: `${TODAY}T16:50:00+01:00`,
    records: makeJournal({ days: 2, end: '2027-01-05' }),
  });
  await expect(eveningCard(page)).toBeDisabled();
  await page.clock.fastForward('10:00');
  await expect(eveningCard(page)).toBeEnabled();

  await page.clock.fastForward('07:00:00');
  await expect(page.getByRole('heading', { name: '7 January' })).toBeVisible();
  await expect(morningCard(page)).toHaveAccessibleName(/Wednesday 6 January, Not started/);
  await expectStreak(page, 2);
  await audit(page, 'today-after-midnight');

  await page.clock.fastForward('03:00:00');
  await expect(morningCard(page)).toHaveAccessibleName(/^Morning Ritual, Not started/);
  await expectStreak(page, 0);
});

test('Typing at midnight: the close-out belongs to the day on which it was opened', async ({
  page,
}) => {
  await openApp(page, { at: `${TODAY}T23:57:00+01:00` });
  await eveningCard(page).click();
  await field(page, 'One honest line').fill('nearly');
  await page.clock.fastForward('05:00');
  await page.keyboard.type(' midnight');
  await button(page, 'Energy 3').click();
  await button(page, 'Save').click();
  await expect(eveningCard(page)).toHaveAccessibleName(/6 January, Done/);

  const records = await readStoredRecords(page);
  expect(records.map(({ kind, key, versions }) => [kind, key, versions[0].body.line])).toEqual([
    ['evening', TODAY, 'nearly midnight'],
  ]);
});

test('Killed mid-word: a reload keeps the word', async ({ page }) => {
  await openApp(page);
  await morningCard(page).click();
  await field(page, 'Thank-you 2').pressSequentially('the lift work', { delay: 30 });
  await page.waitForTimeout(500);
  await page.reload();
  await morningCard(page).click();
  await expect(field(page, 'Thank-you 2')).toHaveValue('the lift work');
});

test('Keyboard: at 360×640 the end of 500 characters and Next both stay in view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openApp(page);
  await morningCard(page).click();
  const third = field(page, 'Thank-you 3');
  await third.click();
  // A keyboard takes this much from the page.
  await page.setViewportSize({ width: 360, height: 340 });
  await page.keyboard.insertText('many small words '.repeat(27));
  await page.keyboard.type('z'.repeat(41));

  const box = await third.boundingBox();
  const next = await button(page, 'Next').boundingBox();
  const lastLineEnd = box.y + box.height - 13;
  expect(lastLineEnd).toBeGreaterThan(80);
  expect(lastLineEnd).toBeLessThanOrEqual(next.y - 10);
  await expect(button(page, 'Next')).toBeInViewport({ ratio: 1 });
});

test('Failed load: a damaged database is reported and left as it was', async ({ page }) => {
  const damaged = Buffer.from('not a database '.repeat(600));
  await openApp(page);
  await installDatabase(page, damaged);
  await page.goto('/');
  await button(page, 'Retry').click();
  await expect(page.getByText('Your journal could not be opened')).toBeVisible();
  await audit(page, 'failed-load');
  expect((await readStoredFiles(page)).database.equals(damaged)).toBe(true);
});

test('the timer runs to its end and chimes', async ({ page }) => {
  await openApp(page);
  await morningCard(page).click();
  await button(page, 'Next').click();
  await button(page, 'Next').click();
  await button(page, 'Start').click();
  await expect(button(page, 'Pause')).toBeVisible();
  const chime = page.waitForRequest(/chime.*\.wav/);
  await page.clock.fastForward('03:01');
  await expect(page.getByText('The time is up.')).toBeVisible();
  await chime;
});

test('a second tab explains itself, and takes over when the first closes', async ({
  page,
  context,
}) => {
  await openApp(page);
  await completeMorning(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Already open in another tab')).toBeVisible();
  await audit(second, 'second-tab');
  await page.close();
  await expectStreak(second, 1);
});

test('the app asks the browser to keep its storage', async ({ page }) => {
  await page.addInitScript(
    () => (navigator.storage.persist = async () => (window.askedToPersist = true)),
  );
  await openApp(page);
  await expect.poll(() => page.evaluate(() => window.askedToPersist)).toBe(true);
});

test('History scrolls back through years with only a screenful drawn', async ({ page }) => {
  await openApp(page, { records: makeJournal({ days: 3650, end: TODAY }) });
  await openTab(page, 'History');
  const rows = page.getByRole('button', { name: /Morning done/ });
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(rows.filter({ hasText: 'Jul 2026' }).first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  expect(await rows.count()).toBeLessThan(60);
});

test('the browser’s Back button leaves a flow and keeps its draft', async ({ page }) => {
  await openApp(page);
  await morningCard(page).click();
  await field(page, 'Thank-you 1').fill('kept');
  await page.goBack();
  await expect(morningCard(page)).toHaveAccessibleName(/In progress/);
});
