import { addDays, dayNumber } from '../core/src/dates';
import {
  addDevice,
  dayRows,
  expectBackedUp,
  returnToApp,
  signIn,
  syncNow,
} from './support/account';
import { button, eveningCard, field, morningCard, openTab, TODAY } from './support/app';
import { converse, expect, REPLY, shown, test } from './support/companion';
import { exportFile } from './support/data';
import { closeOut, completeMorning, expectStreak } from './support/flows';

const MISSED = 10;
const ZONES = { 'Europe/Berlin': '+01:00', 'America/Los_Angeles': '-08:00' };
/** A letter a day. Energy follows the weather, so Patterns has one real thing to find. */
const SKIES = 'SROORSSROSRRSOSRORSSOROSRSORRSOSROSRRSOS';
const EVENINGS = {
  S: { weather: 'Sunny', energy: 5 },
  O: { weather: 'Overcast', energy: 3 },
  R: { weather: 'Rain', energy: 2 },
};

const dateOf = (day) => addDays(TODAY, day - 1);
const titleOf = (day) =>
  new Date(dateOf(day)).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });

// Chromium takes one override of its zone, and this test has to change it.
// eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures' names from it
test.use({ timezoneId: ({}, provide) => provide(undefined) });

test('forty days: a missed day, an edit, a trial’s end, a flight and a new phone', async ({
  page: firstPhone,
  backend,
}) => {
  test.setTimeout(600_000);
  const devtools = await firstPhone.context().newCDPSession(firstPhone);
  let page = firstPhone;
  let today = 0;
  let offset;

  async function flyTo(timezoneId) {
    await devtools.send('Emulation.setTimezoneOverride', { timezoneId });
    offset = ZONES[timezoneId];
  }

  async function pickUpAt(time) {
    const at = `${dateOf(today)}T${time}:00${offset}`;
    backend.setClock(at);
    await page.clock.setSystemTime(at);
    await returnToApp(page);
    await openTab(page, 'Today');
    await expect(page.getByRole('heading', { name: titleOf(today), exact: true })).toBeVisible();
  }

  async function morning() {
    today += 1;
    await pickUpAt('07:30');
    await expect(eveningCard(page)).toBeDisabled();
    await completeMorning(page, { 'Thank-you 1': `the light on day ${today}` });
  }

  async function evening() {
    await pickUpAt('21:00');
    await closeOut(page, { ...EVENINGS[SKIES[today - 1]], line: `the end of day ${today}` });
  }

  async function liveThrough(lastDay) {
    while (today < lastDay) {
      await morning();
      await evening();
    }
  }

  async function openDay(day) {
    const row = dayRows(page).filter({ hasText: new RegExp(`day ${day}$`) });
    await expect(async () => {
      await dayRows(page).last().scrollIntoViewIfNeeded();
      await row.click({ timeout: 1_000 });
    }).toPass();
  }

  async function see(text) {
    await expect(shown(page, text).first()).toBeVisible();
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/journey-${Date.now()}.png` });
  }

  await test.step('the first week earns an ember, and signing in starts the trial', async () => {
    await flyTo('Europe/Berlin');
    await page.clock.install({ time: `${TODAY}T07:20:00${offset}` });
    await page.goto('/');
    for (let card = 0; card < 3; card += 1) await button(page, 'Next').click();
    await page.getByLabel('Morning reminder').fill('06:45');
    await button(page, 'Set reminders').click();
    await expectStreak(page, 0);

    await liveThrough(3);
    await signIn(page, backend.identity);
    await openTab(page, 'Companion');
    await button(page, 'Agree and continue').click();
    await converse(page, 'Rain seems to slow me down.');
    await see('14 trial days left');
    expect(JSON.stringify(backend.prompts)).toContain('the end of day 3');

    await liveThrough(6);
    await expectStreak(page, 6, 0);
    await liveThrough(MISSED - 1);
    await expectStreak(page, 9, 1);
  });

  await test.step('the ember covers a missed day', async () => {
    today = MISSED;
    await morning();
    await expectStreak(page, 10, 0);
    await expect(page.getByRole('img', { name: 'Friday: covered by an ember' })).toBeVisible();
    await see('Close the day');
    await evening();
    await openTab(page, 'Patterns');
    await see('10 of 21');
  });

  await test.step('a week-old day can be edited, and an older one cannot', async () => {
    await openTab(page, 'History');
    await openDay(4);
    await button(page, 'Edit morning').click();
    await field(page, 'Thank-you 2').fill('  a Second thought ');
    await button(page, 'Save').click();
    await expect(button(page, 'Edit morning')).toBeVisible();
    await see('a Second thought');
    await button(page, 'Back').click();
    await openDay(3);
    await see('A day can be edited for 7 days');
    await expect(button(page, 'Edit morning')).toBeHidden();
    await button(page, 'Back').click();
  });

  await test.step('the trial ends into five credits a day', async () => {
    await liveThrough(16);
    await openTab(page, 'Companion');
    await see(/^Ends 22 January at 21:00/);
    await liveThrough(18);
    await expectStreak(page, 17, 1);
    await openTab(page, 'Companion');
    await see('Your trial has ended. You were not charged.');
    await converse(page, 'What keeps coming up?');
    await see('4 of 5 credits left today');
    const prompt = JSON.stringify(backend.prompts.at(-1));
    expect(prompt).toContain('the light on day 5');
    expect(prompt).not.toContain('the light on day 4');
  });

  await test.step('a flight west and back neither adds a day nor loses one', async () => {
    await liveThrough(20);
    await morning();
    await flyTo('America/Los_Angeles');
    // In Berlin it is already 06:00 tomorrow.
    await evening();
    await expectStreak(page, 20, 1);
    await openTab(page, 'Patterns');
    await see('20 of 21');
    await liveThrough(25);
    await openTab(page, 'Companion');
    await see('5 of 5 credits left today');
    await flyTo('Europe/Berlin');
    await liveThrough(30);
    await expectStreak(page, 29, 2);
  });

  await test.step('a new phone carries on', async () => {
    await syncNow(page);
    page = await addDevice(firstPhone, { at: `${dateOf(today)}T21:05:00${offset}` });
    await expectStreak(page, 0);
    await signIn(page, backend.identity);
    await expectBackedUp(page);
    await expect(page.getByLabel('Morning reminder time')).toHaveValue('06:45');
    await openTab(page, 'Today');
    await expectStreak(page, 29, 2);
    await expect(morningCard(page)).toHaveAccessibleName(/Done/);
    await openTab(page, 'Companion');
    await button(page, 'Agree and continue').click();
    await see(REPLY);
    await see('5 of 5 credits left today');
    await liveThrough(40);
  });

  await test.step('day 40 holds every day as written, and one pattern', async () => {
    await expectStreak(page, 39, 4);
    await see('Send this thanks');
    await openTab(page, 'Patterns');
    await see('over 39 days, your energy has tended to be highest on sunny days');
    await expect(page.getByRole('region', { name: 'Moon' })).toContainText('No reliable pattern');

    await openTab(page, 'Settings');
    const { days } = JSON.parse((await exportFile(page)).buffer.toString());
    expect(days).toHaveLength(39);
    for (const { date, thankYous, evening } of days) {
      const day = dayNumber(date) - dayNumber(TODAY) + 1;
      expect(thankYous.slice(0, 2).map(({ text }) => text)).toEqual([
        `the light on day ${day}`,
        day === 4 ? '  a Second thought ' : 'frost on the railings',
      ]);
      const { energy } = EVENINGS[SKIES[day - 1]];
      expect(evening).toMatchObject({ energy, line: `the end of day ${day}` });
    }
  });
});
