import { THANKFUL_EXAMPLES } from '../client/src/content/thankfulExamples';
import { morningOf } from '../testing/thankfulDays';
import { button, field, morningCard, openApp, openTab, readStoredRecords } from './support/app';
import { fillRitual } from './support/flows';
import { expect, test } from './support/test';

const example = (page) => page.getByTestId('example-concrete');
const examplesOf = (lens) => THANKFUL_EXAMPLES[lens].map(({ concrete }) => concrete);

async function openStep(page, options = {}) {
  await openApp(page, options);
  await morningCard(page).click();
  await expect(example(page)).not.toBeEmpty();
}

async function tabTo(page, target) {
  for (let presses = 0; presses < 20; presses += 1) {
    await page.keyboard.press('Tab');
    if (await target.evaluate((element) => element === document.activeElement)) break;
  }
  await expect(target).toBeFocused();
}

test('the step can be completed by keyboard and accessible names alone', async ({ page }) => {
  await openStep(page, { records: [morningOf('2027-01-05', [['soup', 'José']])] });
  const { keyboard } = page;
  await tabTo(page, button(page, 'A near miss: swap lens 1'));
  await keyboard.press('Enter');
  await expect(button(page, 'Your past self: swap lens 1')).toBeFocused();
  await tabTo(page, button(page, 'To someone, for number 1'));
  await keyboard.press('Enter');
  await expect(field(page, 'To, for number 1')).toBeFocused();
  await keyboard.type('jo');
  await tabTo(page, button(page, 'José'));
  await keyboard.press('Enter');

  const lenses = ['Your past self', 'A place', 'Someone you will never meet'];
  for (const [index, lens] of lenses.entries()) {
    const input = field(page, `Thank-you ${index + 1}`);
    await expect(input).toBeFocused();
    await expect(input).toHaveAccessibleDescription(`Optional lens: ${lens}`);
    await keyboard.type(`thing ${index + 1}`);
    await keyboard.press('Enter');
  }
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'To, for number 1')).toHaveValue('José');
  await expect(field(page, 'Thank-you 1')).toHaveValue('thing 1');
  await expect(field(page, 'Thank-you 3')).toHaveValue('thing 3');
});

test('an input method composes undisturbed, and its Return stays in the field', async ({
  page,
}) => {
  await openStep(page);
  const first = field(page, 'Thank-you 1');
  await first.click();
  const devtools = await page.context().newCDPSession(page);
  for (const text of ['ぱ', 'ぱん', 'ぱんや', 'パン屋']) {
    const caret = { selectionStart: text.length, selectionEnd: text.length };
    await devtools.send('Input.imeSetComposition', { text, ...caret });
    await expect(first).toHaveValue(text);
  }
  const confirm = { type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 229 } as const;
  await devtools.send('Input.dispatchKeyEvent', confirm);
  await devtools.send('Input.insertText', { text: 'パン屋' });
  // Dictation arrives as whole phrases.
  await page.keyboard.insertText(' by the station');
  await expect(first).toBeFocused();
  await expect(first).toHaveValue('パン屋 by the station');

  await button(page, 'Close').click();
  await expect(morningCard(page)).toHaveAccessibleName(/In progress/);
  const draft = (await readStoredRecords(page)).find(({ kind }) => kind === 'draft');
  expect(draft.versions[0].body.thankYous[0].text).toBe('パン屋 by the station');
});

test('the example suits the field in focus, and a swap outlasts a reload', async ({ page }) => {
  await openStep(page);
  for (const [index, lens] of ['nearMiss', 'place', 'stranger'].entries()) {
    await field(page, `Thank-you ${index + 1}`).click();
    expect(examplesOf(lens)).toContain(await example(page).textContent());
  }
  await button(page, 'A place: swap lens 2').click();
  await field(page, 'Thank-you 2').fill('x');
  await button(page, 'Close').click();
  await expect(morningCard(page)).toHaveAccessibleName(/In progress/);
  await page.reload();
  await morningCard(page).click();
  await expect(button(page, 'Your past self: swap lens 2')).toBeVisible();
});

test('with lenses off every pair is dealt once, and none moves the fields', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Daily lenses' }).click();
  await expect(page.getByRole('switch', { name: 'Daily lenses' })).not.toBeChecked();
  await openTab(page, 'Today');
  await morningCard(page).click();
  await expect(example(page)).not.toBeEmpty();
  await expect(page.getByRole('button', { name: /swap lens/ })).toHaveCount(0);

  const all = Object.keys(THANKFUL_EXAMPLES).flatMap(examplesOf);
  for (const width of [320, 360, 375, 390, 412, 430, 800]) {
    await page.setViewportSize({ width, height: 844 });
    const dealt = await button(page, 'Another example').evaluate(async (another, count) => {
      const shown = [];
      while (shown.length < count) {
        const { textContent } = document.querySelector('[data-testid=example-concrete]');
        shown.push({
          textContent,
          top: document.querySelector('textarea').getBoundingClientRect().y,
        });
        another.click();
        await Promise.resolve();
      }
      return shown;
    }, all.length);
    expect(dealt.map(({ textContent }) => textContent).sort()).toEqual([...all].sort());
    expect.soft(new Set(dealt.map(({ top }) => top)).size, `${width} wide`).toBe(1);
  }
});

test('the counter comes near the limit, with the caret and Next in view', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 340 });
  await openStep(page);
  const third = field(page, 'Thank-you 3');
  await third.fill('word '.repeat(89));
  await expect(page.getByText(/characters? left/)).toBeHidden();
  await expect(third).toHaveAccessibleDescription(/^Optional lens/);
  await page.keyboard.type('word ');
  await expect(third).toHaveAccessibleDescription('50 characters left');
  await page.keyboard.type('word '.repeat(10));
  await expect(third).toHaveAccessibleDescription('0 characters left');

  const [box, next] = [await third.boundingBox(), await button(page, 'Next').boundingBox()];
  expect(box.y + box.height - 12).toBeLessThanOrEqual(next.y);
  await expect(button(page, 'Next')).toBeInViewport({ ratio: 1 });
});

test('Finish returns to a name that is over its limit', async ({ page }) => {
  await openStep(page);
  await button(page, 'To someone, for number 3').click();
  await field(page, 'To, for number 3').fill('n'.repeat(81));
  await fillRitual(page);
  await expect(field(page, 'To, for number 3')).toBeFocused();
  await expect(page.getByRole('alert')).toHaveText('1 character over the limit of 80');
});

test('one word and a rich entry leave the same screen, apart from the text', async ({ page }) => {
  await openStep(page);
  async function screenWith(text) {
    for (const position of [1, 2, 3]) await field(page, `Thank-you ${position}`).fill(text);
    return (await page.locator('#root').innerHTML()).replaceAll(text, '');
  }
  expect(await screenWith('My sister stayed on the phone while I read it all. '.repeat(8))).toBe(
    await screenWith('coffee'),
  );
});
