import { makeJournal } from '../testing/makeJournal';
import { dayRows } from './support/account';
import { button, eveningCard, field, morningCard, openApp, openTab, TODAY } from './support/app';
import { audit } from './support/audit';
import { expectStreak, fillRitual } from './support/flows';
import { expect, test } from './support/test';

async function check(page, state, landmark) {
  await expect(landmark.first()).toBeVisible();
  await audit(page, state);
}

test('Large text: onboarding and an empty journal fit in every look', async ({ page }) => {
  await page.goto('/');
  for (const card of [1, 2, 3]) {
    await check(page, `onboarding-${card}`, page.getByLabel(`${card} of 4`));
    await button(page, 'Next').click();
  }
  await check(page, 'onboarding-4', button(page, 'Set reminders'));
  await button(page, 'Set reminders').click();
  await check(page, 'today-new', morningCard(page));
  await openTab(page, 'History');
  await check(page, 'history-empty', page.getByText('Your first morning will appear here.'));
});

test('Large text: the four steps fit in every look, with errors and a running timer', async ({
  page,
}) => {
  await openApp(page);
  await morningCard(page).click();
  await check(page, 'step-1', field(page, 'Thank-you 1'));
  await fillRitual(page, { 'Thank-you 3': '', 'Acting as': 'a '.repeat(101), Restore: '' });

  const error = page.getByRole('alert');
  await check(page, 'step-1-error', error);
  await button(page, 'Next').click();
  await check(page, 'step-2-error', error);
  await button(page, 'Next').click();
  await button(page, 'Start').click();
  await check(page, 'step-3-running', button(page, 'Pause'));
  await button(page, 'Next').click();
  await check(page, 'step-4-error', error);
  await button(page, 'Close').click();
  await check(page, 'today-in-progress', page.getByText('In progress'));
});

test('Large text: the close-out, History, a day and their dialogs fit in every look', async ({
  page,
}) => {
  const records = makeJournal({ days: 130, end: TODAY }).filter(
    ({ kind, key }) => key !== '2027-01-03' && (key !== TODAY || kind === 'morning'),
  );
  await openApp(page, { records });
  await expectStreak(page, 129, 17);
  await audit(page, 'today-morning-done');

  await eveningCard(page).click();
  await check(page, 'close-out', button(page, 'Energy 4'));
  await button(page, 'Save').click();
  await check(page, 'close-out-error', page.getByRole('alert'));
  await button(page, 'Energy 4').click();
  await button(page, 'Save').click();
  await expect(eveningCard(page)).toHaveAccessibleName(/Done/);
  await audit(page, 'today-done');

  await openTab(page, 'History');
  await check(page, 'history', dayRows(page));
  await page.getByRole('button', { name: /, 5 January 2027|day 5 January 2027/ }).click();
  await check(page, 'day', button(page, 'Edit morning'));
  await button(page, 'Delete day').click();
  await check(page, 'delete-day', page.getByText(/^Your streak will go/));
  await button(page, 'Cancel').click();
  await button(page, 'Edit morning').click();
  await field(page, 'Thank-you 1').fill('a second thought');
  await button(page, 'Close').click();
  await check(page, 'leave-edit', button(page, 'Discard changes'));
});

test('Space works on tabs, switches and radios, without scrolling the page', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).press('Space');
  for (const control of [
    page.getByRole('switch', { name: 'Morning reminder' }),
    page.getByRole('radio', { name: 'Dark' }),
  ]) {
    await control.press('Space');
    await expect(control).toBeChecked();
    await expect(control).toBeInViewport();
  }
});

test('focus starts at a step’s title, stays in a dialog and returns from it', async ({ page }) => {
  await openApp(page);
  await morningCard(page).click();
  await button(page, 'Next').press('Enter');
  await expect(page.getByRole('heading', { name: 'Identity' })).toBeFocused();
  for (const next of [
    button(page, 'Another example'),
    field(page, 'Acting as'),
    field(page, 'Action'),
    button(page, 'Back'),
    button(page, 'Next'),
  ]) {
    await page.keyboard.press('Tab');
    await expect(next).toBeFocused();
  }
  await button(page, 'Close').click();

  await openTab(page, 'Settings');
  await button(page, 'Delete all local data').press('Enter');
  for (let presses = 0; presses < 4; presses += 1) {
    await expect(page.locator('[role=dialog]:focus-within')).toBeVisible();
    await page.keyboard.press('Tab');
  }
  await page.keyboard.press('Escape');
  await expect(button(page, 'Delete all local data')).toBeFocused();
});

test('content rises in, unless the system asks for reduced motion', async ({ page }) => {
  await page.addInitScript(() => {
    window.motions = 0;
    for (const event of ['animationstart', 'transitionstart'])
      addEventListener(event, ({ target }) => {
        // A spinner reports work, and is no decoration.
        if (!target.closest('[role=progressbar]')) window.motions += 1;
      });
  });
  const motions = () => page.evaluate(() => window.motions);
  await openApp(page);
  await morningCard(page).click();
  await fillRitual(page);
  await expectStreak(page, 1);
  expect(await motions()).toBe(0);

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openTab(page, 'Settings');
  await expect.poll(motions).toBeGreaterThan(0);
});
