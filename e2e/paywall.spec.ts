import { DAY_MS } from '@morning/core/dates';
import { button, openTab } from './support/app';
import { audit } from './support/audit';
import {
  afterTrial,
  buy,
  converse,
  expect,
  loseAnswers,
  messageField,
  openChat,
  returnToChat,
  shown,
  test,
} from './support/companion';

const PRO = 'Pro: unlimited messages';

const tierOf = async (session) => (await session.call('GET /entitlement')).body.tier;

test('sign in, trial, expiry, zero credits, buy, chat', async ({ page, backend }) => {
  await openChat(page, backend);
  await expect(shown(page, '14 trial days left')).toBeVisible();
  for (let sent = 1; sent <= 6; sent += 1) await converse(page, `On the trial ${sent}`);

  backend.advance(12 * DAY_MS);
  await returnToChat(page);
  await expect(shown(page, '2 trial days left')).toBeVisible();
  await expect(shown(page, /^Ends 20 January at 07:3\d\. Then 5 free messages/)).toBeVisible();
  await audit(page, 'trial-ending');

  backend.advance(2 * DAY_MS);
  await returnToChat(page);
  await expect(shown(page, /^Your trial has ended/)).toBeVisible();
  await audit(page, 'trial-ended');
  for (let sent = 1; sent <= 5; sent += 1) await converse(page, `On credits ${sent}`);
  await expect(messageField(page)).toBeDisabled();

  await button(page, 'Upgrade').click();
  await expect(shown(page, 'These are test purchases. No money moves.')).toBeVisible();
  await page.getByRole('radio', { name: /\$39\.99 a year/ }).click();
  await expect(shown(page, /Renews automatically at \$39\.99 every year/)).toBeVisible();
  await audit(page, 'paywall');
  await buy(page);

  await expect(shown(page, PRO)).toBeVisible();
  await expect(shown(page, 'Renews 20 January 2028')).toBeVisible();
  await expect(button(page, 'Upgrade')).toHaveCount(0);
  backend.model = async () => 'And what now?';
  await converse(page, 'On Pro');
  await expect(shown(page, 'And what now?')).toBeVisible();
  await audit(page, 'pro');
});

test('a cancelled or failed purchase leaves the tier unchanged', async ({ page, backend }) => {
  await openChat(page, backend);
  await button(page, 'Upgrade').click();
  await button(page, 'Buy').click();
  await expect(button(page, 'Confirm test purchase')).toBeVisible();
  await audit(page, 'test-store');
  await button(page, 'Cancel').click();
  await expect(shown(page, /^The purchase was cancelled/)).toBeInViewport();

  await button(page, 'Buy').click();
  await button(page, 'Simulate a failed payment').click();
  await expect(shown(page, /^The store could not complete that/)).toBeInViewport();
  await audit(page, 'paywall-failed');
  await button(page, 'Restore').click();
  await expect(shown(page, 'No active subscription was found.')).toBeVisible();
  expect(await tierOf(await backend.otherDevice())).toBe('trial');

  await button(page, 'Terms of use').click();
  await expect(page.getByRole('heading', { name: 'Trial and credits' })).toBeVisible();
  await audit(page, 'terms');
});

test('a purchase that never reached the server is finished at the next launch', async ({
  page,
  backend,
}) => {
  const other = await afterTrial(backend);
  await openChat(page, backend);
  await page.route('**/purchases', (route) => route.abort());
  await button(page, 'Upgrade').click();
  await buy(page);
  await expect(shown(page, /no need to pay again/)).toBeVisible();

  await Promise.all([page.waitForEvent('requestfailed'), button(page, 'Buy').click()]);
  await expect(shown(page, /no need to pay again/)).toBeVisible();
  await expect(button(page, 'Confirm test purchase')).toHaveCount(0);
  expect(await tierOf(other)).toBe('free');

  await page.unroute('**/purchases');
  await page.reload();
  await expect.poll(() => tierOf(other)).toBe('pro');
});

test('a lost confirmation is finished while the Paywall is open', async ({ page, backend }) => {
  await openChat(page, backend);
  await loseAnswers(page, '/purchases', { times: 1 });
  await button(page, 'Upgrade').click();
  await buy(page);
  await expect(shown(page, /no need to pay again/)).toBeVisible();
  await page.clock.fastForward(21_000);
  await expect(messageField(page)).toBeVisible();
  await expect(shown(page, PRO)).toBeVisible();
});

test('Restore brings a purchase to a new account only once its owner is deleted', async ({
  page,
  backend,
}) => {
  await openChat(page, backend);
  await button(page, 'Upgrade').click();
  await buy(page);
  await expect(shown(page, PRO)).toBeVisible();
  const purchases = await page.evaluate(() => localStorage.testStore);

  const phone = await (await page.context().browser().newContext()).newPage();
  await phone.addInitScript((kept) => (localStorage.testStore = kept), purchases);
  await openChat(phone, { identity: `other-${backend.identity}` });
  await button(phone, 'Upgrade').click();
  await button(phone, 'Restore').click();
  await expect(shown(phone, /belongs to another account/)).toBeVisible();

  await (await backend.otherDevice()).call('DELETE /account');
  await button(phone, 'Restore').click();
  await expect(messageField(phone)).toBeVisible();
  await expect(shown(phone, PRO)).toBeVisible();
  await phone.context().close();
});

test('a subscription that stops renewing runs to its end', async ({ page, backend }) => {
  await afterTrial(backend);
  await openChat(page, backend);
  await button(page, 'Upgrade').click();
  await buy(page);
  await openTab(page, 'Settings');
  await button(page, 'Manage subscription').click();
  await button(page, 'Stop renewing').click();
  await expect(shown(page, 'Ends 5 February 2027, and will not renew').last()).toBeVisible();

  for (const days of [15, 16]) {
    backend.advance(days * DAY_MS);
    await Promise.all([page.waitForResponse('**/entitlement'), returnToChat(page)]);
  }
  await expect(shown(page, '5 of 5 credits left today').first()).toBeVisible();
});

test('with no store, or no connection, the Paywall says so', async ({ page, context, backend }) => {
  await page.route('**/entitlement', async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, purchases: 'store' } });
  });
  await openChat(page, backend);
  await button(page, 'Upgrade').click();
  await expect(shown(page, /no store is connected/)).toBeVisible();
  await expect(button(page, 'Buy')).toHaveCount(0);
  await audit(page, 'no-store');
  await context.setOffline(true);
  await expect(shown(page, /need a connection/)).toBeVisible();
});
