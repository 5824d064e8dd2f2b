import { addDays } from '../core/src/dates';
import { makeJournal } from '../testing/makeJournal';
import { button, eveningCard, field, morningCard, openApp, openTab, TODAY } from './support/app';
import { completeMorning, expectStreak, fillRitual } from './support/flows';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const YESTERDAY = addDays(TODAY, -1);

async function goOffline(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
}

async function openOffline(page, options = {}) {
  await openApp(page, options);
  await goOffline(page);
}

test('Acceptance 1: a fresh install, offline, completes the four steps', async ({ page }) => {
  await page.clock.install({ time: `${TODAY}T07:30:00+01:00` });
  await page.goto('/');
  await goOffline(page);
  for (let card = 0; card < 3; card += 1) await button(page, 'Next').click();
  await expect(page.getByLabel('Morning reminder')).toHaveValue('07:00');
  await expect(page.getByLabel('Evening reminder')).toHaveValue('21:00');
  await button(page, 'Set reminders').click();
  await expect(eveningCard(page)).toBeDisabled();

  await completeMorning(page);

  await expect(morningCard(page)).toHaveAccessibleName(/Done/);
  await expectStreak(page, 1);
  await page.reload();
  await expectStreak(page, 1);
});

test('Acceptance 2: the close-out’s energy shows in History', async ({ page }) => {
  await openOffline(page);
  await completeMorning(page);
  await eveningCard(page).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose your energy')).toBeInViewport();

  await page.getByRole('slider', { name: 'Energy' }).press('ArrowRight');
  await page.getByRole('radiogroup', { name: /^Move/ }).getByRole('radio', { name: 'Yes' }).click();
  await button(page, 'Save').click();

  await openTab(page, 'History');
  const row = page.getByRole('button', { name: /6 January 2027/ });
  await expect(row).toContainText('Energy 4');
  await row.click();
  await expect(page.getByText('Move happened').locator('..')).toContainText('Yes');
  await expect(page.getByText('Restore happened')).toBeHidden();
});

test('Acceptance 3: an ember covers day 8', async ({ page }) => {
  const records = makeJournal({ days: 9, end: YESTERDAY }).filter(
    ({ key }) => key !== addDays(TODAY, -2),
  );
  await openOffline(page, { records });
  await expectStreak(page, 8, 0);
  await expect(page.getByRole('img', { name: 'Monday: covered by an ember' })).toBeVisible();
});

test('Acceptance 4: today is not missed at 15:00', async ({ page }) => {
  await openOffline(page, {
    at: `${TODAY}T15:00:00+01:00`,
    records: makeJournal({ days: 1, end: YESTERDAY }),
  });
  await expectStreak(page, 1);
  await expect(page.getByRole('img', { name: 'Wednesday: still open' })).toBeVisible();
});

test('Acceptance 5: Finish waits for the third thank-you', async ({ page }) => {
  await openOffline(page);
  await morningCard(page).click();
  await fillRitual(page, { 'Thank-you 3': '  ', Action: '' });

  await expect(field(page, 'Thank-you 3')).toBeFocused();
  await expect(field(page, 'Thank-you 3')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Thank-you 1')).toHaveAttribute('aria-invalid', 'false');
  await button(page, 'Next').click();
  await expect(field(page, 'Action')).toHaveAttribute('aria-invalid', 'true');
  await button(page, 'Close').click();
  await expect(morningCard(page)).toHaveAccessibleName(/In progress/);
  await expectStreak(page, 0);
});

test('Acceptance 6: text comes back as typed, with no feedback', async ({ page }) => {
  await openOffline(page);
  await completeMorning(page, { 'Thank-you 1': 'i am grateful for coffee' });
  await page.reload();
  await morningCard(page).click();

  await expect(field(page, 'Thank-you 1')).toHaveValue('i am grateful for coffee');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(page.getByText(/\b(score|rating|well done|great job)\b/i)).toHaveCount(0);
});
