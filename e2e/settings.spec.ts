import { addDays } from '../core/src/dates';
import { writeJournalFile } from '../core/src/file/write';
import { makeJournal } from '../testing/makeJournal';
import { button, morningCard, openApp, openTab, TODAY } from './support/app';
import { audit } from './support/audit';
import { chooseFile } from './support/data';
import { expect, test } from './support/test';

const reminder = (page, name) => page.getByRole('switch', { name });

test('a reminder’s time is kept, and the browser says that it cannot ring', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await expect(page.getByText('Reminders need the phone app')).toBeVisible();
  await reminder(page, 'Evening reminder').click();
  const time = page.getByLabel('Evening reminder time');
  await expect(time).toHaveValue('21:00');
  await time.fill('22:15');
  await time.blur();
  await expect(time).toHaveValue('22:15');

  await page.reload();
  await openTab(page, 'Settings');
  await expect(time).toHaveValue('22:15');
  await expect(reminder(page, 'Morning reminder')).not.toBeChecked();
});

test('the theme follows the system until one is chosen, which outlasts a reload', async ({
  page,
}) => {
  const ground = () =>
    page
      .getByRole('main')
      .last()
      .evaluate((main) => getComputedStyle(main).backgroundColor);
  const [LIGHT, DARK] = ['rgb(237, 241, 238)', 'rgb(7, 17, 13)'];
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(page);
  await openTab(page, 'Settings');
  await expect.poll(ground).toBe(DARK);
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect.poll(ground).toBe(LIGHT);
  await page.waitForFunction(() => localStorage['persist:flags'].includes('light'));

  await page.reload();
  await openTab(page, 'Settings');
  await expect.poll(ground).toBe(LIGHT);
  await page.getByRole('radio', { name: 'System' }).click();
  await expect.poll(ground).toBe(DARK);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect.poll(ground).toBe(LIGHT);
});

const FILE = writeJournalFile(makeJournal({ days: 30, end: addDays(TODAY, -1), latitude: 9 }), 1);

test('Settings, Privacy and the crash page are accessible', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await reminder(page, 'Morning reminder').click();
  await expect(page.getByLabel('Morning reminder time')).toBeVisible();
  await audit(page, 'reminders');

  await chooseFile(page, Buffer.from(FILE.replace(/"energy":\d/, '"energy":9')));
  await page.getByText('evening › energy').scrollIntoViewIfNeeded();
  await audit(page, 'refused');
  await chooseFile(page, Buffer.from(FILE));
  await expect(page.getByText('30 days to add')).toBeVisible();
  await audit(page, 'preview');
  await button(page, 'Import').click();
  await expect(page.getByText('The file was imported.')).toBeVisible();
  await audit(page, 'imported');

  await button(page, 'Delete all local data').click();
  await audit(page, 'delete');
  await button(page, 'Cancel').click();
  await button(page, 'Privacy').click();
  await expect(page.getByRole('heading', { name: 'Deleting' })).toBeVisible();
  await audit(page, 'privacy');
  await button(page, 'Back').click();

  // A screen whose code cannot be fetched throws.
  await page.route('**/RitualScreen-*.js', (route) => route.abort());
  await openTab(page, 'Today');
  await morningCard(page).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await audit(page, 'crash');
  await page.unroute('**/RitualScreen-*.js');
  await button(page, 'Restart').click();
  await morningCard(page).click();
  await expect(page.getByText('Step 1 of 4')).toBeVisible();
});
