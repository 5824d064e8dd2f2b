import { makeJournal } from '../testing/makeJournal';
import { button, eveningCard, field, morningCard, openApp } from './support/app';
import { fillRitual } from './support/flows';
import { expect, test } from './support/test';
import { typeSlowed, watchRenders } from './support/typing';

const TEXT = 'the kettle was already warm, because somebody had thought of me first';

test('on a slow CPU no character is dropped, and only the field re-renders', async ({ page }) => {
  async function expectCleanTyping(name) {
    const { typed, inside, outside } = await typeSlowed(page, name, TEXT);
    expect({ name, typed, outside }).toEqual({ name, typed: TEXT, outside: 0 });
    expect(inside).toBeGreaterThan(0);
  }
  await page.addInitScript(watchRenders);
  await openApp(page, { records: makeJournal({ days: 3650, end: '2027-01-05' }) });

  await morningCard(page).click();
  await expectCleanTyping('Thank-you 2');
  await button(page, 'Next').click();
  await expectCleanTyping('Action');
  await page.reload();
  await morningCard(page).click();
  await expect(field(page, 'Action')).toHaveValue(TEXT);

  await button(page, 'Back').click();
  await fillRitual(page);
  await eveningCard(page).click();
  await expectCleanTyping('One honest line');
});
