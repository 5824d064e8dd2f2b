import { makeJournal } from '../testing/makeJournal';
import { morningOf } from '../testing/thankfulDays';
import { button, field, morningCard, openApp, openTab, TODAY } from './support/app';
import { audit } from './support/audit';
import { completeMorning } from './support/flows';
import { expect, test } from './support/test';

const EXACT = ' Crème brûlée, 100% <b>{{name}}</b>\n👨‍👩‍👧 ';
const DEEP = `${'and then one more thing '.repeat(18)}a heron on the weir`;
const WEEK_AGO = morningOf('2026-12-30', [[EXACT, 'Mum'], EXACT, EXACT]);
const YESTERDAY = morningOf('2027-01-05', [['a lift home', 'mum '], DEEP, 'nul\0 Straße']);
const DONE = morningOf(TODAY, []);

const search = (page) => page.getByRole('searchbox', { name: 'Search thank-yous' });
const rows = (page) => page.getByRole('button', { name: /day \d+ \w+ \d{4}$/ });
const heading = (page, name) => page.getByRole('heading', { name });

async function openThankYous(page) {
  await openTab(page, 'History');
  await page.getByRole('radio', { name: 'Thank-yous' }).click();
}

test('search marks its match in the words as written, however deep', async ({ page }) => {
  await openApp(page, { records: [WEEK_AGO, YESTERDAY] });
  await openThankYous(page);
  await expect(rows(page)).toHaveCount(6);

  for (const [typed, marks] of [
    ['BRULEE', ['brûlée', 'brûlée', 'brûlée']],
    ['%', ['%', '%', '%']],
    ['strasse', ['Straße']],
    ['heron', ['heron']],
  ]) {
    await search(page).fill('');
    await search(page).pressSequentially(typed);
    await expect(page.getByTestId('match')).toHaveText(marks);
    await expect(page.getByTestId('match').first()).toBeInViewport({ ratio: 1 });
    await expect(search(page)).toBeFocused();
  }
  await search(page).fill('_');
  await expect(page.getByText('No thank-you matches.')).toBeVisible();
});

test('one person’s thank-yous open their days, and follow a deletion', async ({ page }) => {
  await openApp(page, { records: [WEEK_AGO, YESTERDAY] });
  await openThankYous(page);
  await button(page, 'Filter by person').click();
  await page.getByRole('group', { name: 'People' }).getByRole('button').click();
  await expect(rows(page)).toHaveCount(2);

  await page.getByRole('button', { name: /^a lift home/ }).click();
  await button(page, 'Delete day').click();
  await button(page, 'Delete').click();
  await expect(rows(page)).toHaveCount(1);
  await page.getByRole('button', { name: /show everyone again$/ }).click();
  await expect(rows(page)).toHaveCount(3);
});

test('scrolling reaches the first morning of a journal', async ({ page }) => {
  await openApp(page, { records: makeJournal({ days: 70, end: '2027-01-05' }) });
  await openThankYous(page);
  await rows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', { name: /28 October 2026$/ })).toHaveCount(3, {
      timeout: 200,
    });
  }).toPass({ intervals: [50] });
});

test('the look-back comes after the morning, stays, and stays hidden', async ({ page }) => {
  await openApp(page, { records: [morningOf('2027-01-02', []), morningOf('2027-01-03', [])] });
  const brought = page.getByText(/^number \d of/);
  await expect(brought).toBeHidden();
  await completeMorning(page);
  const text = await brought.textContent();
  for (let launch = 0; launch < 3; launch += 1) {
    await page.getByRole('button', { name: /^Open this thank-you’s day/ }).click();
    await expect(button(page, 'Delete day')).toBeVisible();
    await page.goto('/');
    await expect(brought).toHaveText(text);
  }
  await button(page, 'Don’t show this one again').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.reload();
  await openThankYous(page);
  await expect(page.getByRole('button', { name: text })).toBeVisible();
  await openTab(page, 'Today');
  await expect(heading(page, 'From an earlier morning')).toBeHidden();
});

test('the look-back goes with its day, and at midnight', async ({ page }) => {
  await openApp(page, { records: [WEEK_AGO, YESTERDAY, DONE] });
  await page.getByRole('button', { name: /day, 30 December 2026$/ }).click();
  await button(page, 'Delete day').click();
  await button(page, 'Delete').click();
  await expect(morningCard(page)).toBeVisible();
  await expect(button(page, 'Send this thanks')).toBeHidden();

  await page.clock.fastForward('24:00:00');
  await expect(morningCard(page)).toHaveAccessibleName(/Begin/);
  await completeMorning(page);
  await expect(button(page, 'Send this thanks')).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await expect(button(page, 'Send this thanks')).toBeHidden();
});

test('the exact text goes to the share sheet, or else the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, { records: [WEEK_AGO, DONE] });
  await page.evaluate(() => (navigator.share = undefined));
  await button(page, 'Send this thanks').click();
  await expect(page.getByText(/^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(EXACT);

  await page.evaluate(() => {
    navigator.share = async (data) => {
      window.shared = data;
      throw new DOMException('Closed', 'AbortError');
    };
  });
  await button(page, 'Send this thanks').click();
  expect(await page.evaluate(() => window.shared)).toEqual({ text: EXACT });
  await expect(page.getByText(/could not be shared/)).toBeHidden();
});

const CROWD = [1, 2, 3, 4, 5].map((day) =>
  morningOf(
    `2026-11-0${day}`,
    [1, 2, 3].map((place) => ['w'.repeat(60), `Friend ${day}${place} ${'long'.repeat(day * 3)}`]),
  ),
);

test('every state is accessible', async ({ page }) => {
  await openApp(page, { records: [...CROWD, WEEK_AGO, YESTERDAY, DONE] });
  async function check(label, shown) {
    await expect(shown.first()).toBeVisible();
    await audit(page, label);
  }

  await check('look-back', heading(page, 'A week ago'));
  await button(page, 'Don’t show this one again').click();
  await check('look-back hidden', button(page, 'Undo'));

  await morningCard(page).click();
  await button(page, 'To someone, for number 2').click();
  await field(page, 'Thank-you 1').fill(`${DEEP} at dawn`);
  await check('step', page.getByRole('group', { name: 'Names used before' }));
  await button(page, 'Save').click();

  await openThankYous(page);
  await check('list', rows(page));
  await search(page).fill('nothing like it');
  await check('no match', page.getByText('No thank-you matches.'));
  await search(page).fill('w');
  await button(page, 'Filter by person').click();
  await field(page, 'Find a name').fill('friend 5');
  await check('people', page.getByRole('group', { name: 'People' }));
  await page.getByRole('button', { name: /^Friend 51/ }).click();
  await expect(rows(page)).toHaveCount(1);
  await check('one person', page.getByTestId('match'));
  await rows(page).click();
  await check('thankful-day', button(page, 'Send this thanks, number 1'));
});

test('a new journal says what will come', async ({ page }) => {
  await openApp(page);
  await openThankYous(page);
  await button(page, 'Filter by person').click();
  await expect(page.getByText('Your thank-yous will gather here.')).toBeVisible();
  await expect(page.getByText(/^Names appear here/)).toBeVisible();
  await audit(page, 'thank-yous-empty');
  await openTab(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Look back' })).toBeChecked();
  await audit(page, 'settings-new');
});
