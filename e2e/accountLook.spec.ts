import { mergeRecords } from '../core/src/records/merge';
import { makeJournal } from '../testing/makeJournal';
import { dayRows, expectBackedUp, newIdentity, signIn, signInHere } from './support/account';
import { button, openApp, openTab } from './support/app';
import { audit } from './support/audit';
import { expect, test } from './support/test';

const [mine, theirs] = [1, 2].map((seed) => makeJournal({ days: 1, end: '2027-01-05', seed }));
const WRITTEN_TWICE = mine.map((record, index) => mergeRecords(record, theirs[index]));

test('every account screen is accessible and fits', async ({ page }) => {
  test.slow();
  async function check(state, landmark) {
    await landmark.scrollIntoViewIfNeeded();
    await audit(page, state);
  }
  await openApp(page, { records: WRITTEN_TWICE });
  await openTab(page, 'History');
  await dayRows(page).click();
  await check('other version', button(page, 'Discard this version').last());
  await button(page, 'Discard this version').first().click();
  await check('discarding', button(page, 'Discard'));
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();

  await openTab(page, 'Settings');
  await page.route('**/auth/providers', (route) => route.abort(), { times: 1 });
  await button(page, 'Sign in').click();
  await check('no server', page.getByText(/^The server could not be reached/));
  await button(page, 'Sign in').click();
  await check('providers', page.getByText(/^A test sign-in/));
  await signIn(page, newIdentity());
  await expectBackedUp(page);
  await check('backed up', button(page, 'Sync now'));

  const firstPage = {
    cursor: 'x.1',
    changes: theirs,
    remaining: 3,
    rejected: [],
    reset: false,
  };
  const held = new Promise((resolve) => void page.route('**/sync', resolve, { times: 1 }));
  await page.route('**/sync', (route) => route.fulfill({ json: firstPage }), { times: 1 });
  await button(page, 'Sync now').click();
  await check('restoring', page.getByRole('progressbar', { name: 'Restoring your journal' }));
  await page.route('**/sync', (route) => route.abort());
  await (await held).abort();
  await check('failing', page.getByText(/^The server could not be reached/));
  await page.unroute('**/sync');

  await button(page, 'Sign out').click();
  await signInHere(page, newIdentity());
  await check('whose journal', button(page, 'Merge into this account'));
  await button(page, 'Remove this device’s journal first').click();
  await check('removing', button(page, 'Remove and sign in'));
  await button(page, 'Back').click();
  await button(page, 'Merge into this account').click();

  await button(page, 'Delete account and cloud data').click();
  await expect(page.getByText('What goes')).toBeVisible();
  await check('deletion', button(page, 'Delete account and cloud data'));
  await button(page, 'Delete account and cloud data').click();
  await check('confirming', button(page, 'Delete account'));
  await button(page, 'Delete account').click();
  await check('deleted', button(page, 'Wipe this device'));

  await page.goto('/delete-account');
  await check('deletion, signed out', button(page, 'Sign in'));
});
