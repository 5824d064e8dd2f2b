import { randomUUID } from 'node:crypto';
import { replyRecord } from '@morning/core/chat/reply';
import { DAY_MS, HOUR_MS } from '@morning/core/dates';
import { signInHere } from './support/account';
import { button, MORNING, openApp, openTab } from './support/app';
import { audit, setTextScale } from './support/audit';
import {
  afterTrial,
  converse,
  expect,
  loseAnswers,
  messageField,
  openChat,
  REPLY,
  returnToChat,
  send,
  shown,
  test,
} from './support/companion';
import { completeMorning } from './support/flows';

test('Acceptance 9: after five messages on the free tier, input is disabled and Upgrade is shown', async ({
  page,
  backend,
}) => {
  await afterTrial(backend);
  await openChat(page, backend);
  for (let left = 5; left > 0; left -= 1) {
    await expect(shown(page, `${left} of 5 credits left today`)).toBeVisible();
    if (left === 3) await audit(page, 'credits');
    await converse(page, `I keep skipping the restore part, take ${6 - left}.`);
  }
  await expect(shown(page, 'No credits left today')).toBeVisible();
  await expect(shown(page, 'Refills at midnight')).toBeVisible();
  await expect(messageField(page)).toBeDisabled();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(button(page, 'Upgrade')).toBeVisible();
  await expect(button(page, 'Get help now')).toBeInViewport();
  expect(backend.prompts).toHaveLength(5);
  await audit(page, 'zero');
});

test('Acceptance 11: with the network dropped, a banner appears and Send is disabled', async ({
  page,
  context,
  backend,
}) => {
  await openChat(page, backend);
  await messageField(page).fill('Half a thought');
  await context.setOffline(true);
  await expect(shown(page, 'Companion needs a connection')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(messageField(page)).toBeDisabled();
  await expect(messageField(page)).toHaveValue('Half a thought');
  await expect(button(page, 'Upgrade')).toBeVisible();
  await audit(page, 'offline');

  await button(page, 'Get help now').click();
  await expect(page.getByRole('link', { name: /988/ })).toBeVisible();
  await audit(page, 'help');
  await button(page, 'Close').click();

  await context.setOffline(false);
  await button(page, 'Send').click();
  await expect(shown(page, REPLY)).toBeVisible();
});

test('someone who never signs in sees an explanation, and the server hears nothing', async ({
  page,
}) => {
  const calls = [];
  page.on('request', (request) => {
    if (/^\/(auth|entitlement|companion|purchases|sync)/.test(new URL(request.url()).pathname))
      calls.push(request.url());
  });
  await openApp(page);
  await openTab(page, 'Companion');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(button(page, 'Get help now')).toBeVisible();
  await expect(shown(page, /^An AI/)).toBeVisible();
  await audit(page, 'signed-out');
  await openTab(page, 'Settings');
  await button(page, 'Manage subscription').click();
  await expect(shown(page, /^Pro belongs to an account/)).toBeVisible();
  await audit(page, 'paywall-signed-out');
  expect(calls).toEqual([]);
});

test('consent comes first, names the provider and can be withdrawn', async ({ page, backend }) => {
  await openApp(page);
  await completeMorning(page);
  await openTab(page, 'Companion');
  await signInHere(page, backend.identity);
  await expect(shown(page, /sends these to a test model/)).toBeVisible();
  await expect(messageField(page)).toHaveCount(0);
  await audit(page, 'consent');

  await button(page, 'Agree and continue').click();
  await expect(shown(page, 'Test mode: canned replies')).toBeVisible();
  await audit(page, 'empty');
  await converse(page, 'First');
  const [request] = await Promise.all([page.waitForRequest('**/companion'), send(page, 'Second')]);
  expect(request.postDataJSON()).toMatchObject({
    message: 'Second',
    history: [
      { role: 'user', text: 'First' },
      { role: 'assistant', text: REPLY },
    ],
    checkins: [{ thankYous: expect.arrayContaining(['i am grateful for coffee']) }],
  });

  await openTab(page, 'Settings');
  await button(page, 'Withdraw consent').click();
  await openTab(page, 'Companion');
  await expect(button(page, 'Agree and continue')).toBeVisible();
  await page.reload();
  await openTab(page, 'Companion');
  await expect(button(page, 'Agree and continue')).toBeVisible();
});

test('a failed message costs nothing, and Retry gets its reply', async ({ page, backend }) => {
  await afterTrial(backend);
  await openChat(page, backend);
  let fail;
  backend.model = () => new Promise((_resolve, reject) => (fail = reject));
  await send(page, 'Why do Mondays drag?');
  await expect(shown(page, 'Waiting for a reply')).toBeVisible();
  await audit(page, 'sending');
  fail(new Error('down'));
  await expect(shown(page, 'The companion could not answer. No credit was used.')).toBeVisible();
  await expect(shown(page, '5 of 5 credits left today')).toBeVisible();
  await audit(page, 'failed');

  backend.model = async () => REPLY;
  await button(page, 'Retry').click();
  await expect(shown(page, REPLY)).toBeVisible();
  await expect(shown(page, '4 of 5 credits left today')).toBeVisible();

  await openTab(page, 'Settings');
  await expect(shown(page, '1 credit used, 1 not charged')).toBeVisible();
  await button(page, 'Withdraw consent').scrollIntoViewIfNeeded();
  await audit(page, 'settings');
});

test('a lost reply is asked for again by id, and charged once', async ({ page, backend }) => {
  await afterTrial(backend);
  await openChat(page, backend);
  await page.route('**/sync', (route) => route.abort());
  await loseAnswers(page, '/companion', { times: 1 });
  await send(page, 'Did this arrive?');
  await expect(shown(page, REPLY)).toHaveCount(1);
  await expect(shown(page, '4 of 5 credits left today')).toBeVisible();
  expect(backend.prompts).toHaveLength(1);
});

test('a reply lost with the last credit is claimed by Retry after a restart', async ({
  page,
  backend,
}) => {
  await afterTrial(backend, { spent: 4 });
  await page.route('**/sync', (route) => route.abort());
  await openChat(page, backend);
  const stopLosing = await loseAnswers(page, '/companion');
  await send(page, 'Did this arrive?');
  await expect(shown(page, /^No reply has arrived/)).toBeVisible();
  await expect(shown(page, /No credit was used/)).toHaveCount(0);

  await stopLosing();
  await page.reload();
  await openTab(page, 'Companion');
  await expect(shown(page, 'No credits left today')).toBeVisible();
  await button(page, 'Retry').click();
  await expect(shown(page, REPLY)).toBeVisible();
  expect(backend.prompts).toHaveLength(1);
});

test("typed text outlasts zero credits and a restart, and input reopens at the server's midnight", async ({
  page,
  backend,
}) => {
  const other = await afterTrial(backend, { spent: 4 });
  await openChat(page, backend);
  await messageField(page).fill('  For tomorrow\n');
  await other.call('POST /companion', {
    id: randomUUID(),
    message: 'Hi',
    history: [],
    checkins: [],
  });
  await returnToChat(page);
  await expect(messageField(page)).toBeDisabled();

  await page.clock.setSystemTime('2027-01-09T12:00:00+01:00');
  await page.reload();
  await openTab(page, 'Companion');
  await expect(shown(page, 'No credits left today')).toBeVisible();

  backend.setClock('2027-01-06T23:59:55+01:00');
  await returnToChat(page);
  await expect(shown(page, '5 of 5 credits left today')).toBeVisible();
  await expect(messageField(page)).toBeEnabled();
  await expect(messageField(page)).toHaveValue('  For tomorrow\n');
});

test('crisis wording gets the fixed message, free and with no model', async ({ page, backend }) => {
  await afterTrial(backend);
  await openChat(page, backend);
  await page.setViewportSize({ width: 320, height: 568 });
  await send(page, "I don't want to be alive anymore");
  await expect(shown(page, 'You can talk to someone now')).toBeInViewport();
  await expect(page.getByRole('link', { name: /116 123/ })).toBeVisible();
  await audit(page, 'safety');
  await returnToChat(page);
  await expect(shown(page, '5 of 5 credits left today')).toBeVisible();
  expect(backend.prompts).toEqual([]);
});

test('with large text on a small phone, a reply comes into view at its start', async ({
  page,
  backend,
}) => {
  await openChat(page, backend);
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextScale(page, 2);
  await converse(page, 'Hello');
  await expect(shown(page, REPLY)).toBeInViewport({ ratio: 0.8 });
  await expect(button(page, 'Get help now')).toBeInViewport();
  await expect(button(page, 'Send')).toBeInViewport();
});

test('with the server out of reach, the banner says so until it is back', async ({
  page,
  backend,
}) => {
  await openChat(page, backend);
  await page.route('**/entitlement', (route) => route.abort());
  await returnToChat(page);
  await expect(shown(page, 'The server is out of reach')).toBeVisible();
  await audit(page, 'unreachable');
  await page.unroute('**/entitlement');
  await returnToChat(page);
  await expect(shown(page, '14 trial days left')).toBeVisible();
});

test('a server with no model says so, and takes no message', async ({ page, backend }) => {
  // Outside production a server always has the canned model, so its answer is changed instead.
  await page.route('**/entitlement', async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, companion: null } });
  });
  await openApp(page);
  await openTab(page, 'Companion');
  await signInHere(page, backend.identity);
  await expect(shown(page, 'Companion is not available')).toBeVisible();
  await expect(messageField(page)).toBeHidden();
  await expect(button(page, 'Upgrade')).toBeHidden();
  await audit(page, 'no-model');
});

test('a reply can be reported', async ({ page, backend }) => {
  await openChat(page, backend);
  await converse(page, 'Hello');
  await button(page, 'Report this reply').click();
  await audit(page, 'report');
  await button(page, 'Report').click();
  await expect(shown(page, 'The reply was reported.')).toBeVisible();
});

test('a long chat opens at its newest message, and pages back', async ({ page, backend }) => {
  const records = Array.from({ length: 2_000 }, (_, index) => {
    const [key, createdAt] = [randomUUID(), Date.parse(MORNING) - DAY_MS - index * 8 * HOUR_MS];
    const body = { role: 'user', text: `Note ${index}`, createdAt, replyTo: null, safety: false };
    return [
      { kind: 'chat', key, versions: [{ rev: key, updatedAt: createdAt, body }], replaces: [] },
      replyRecord({ messageId: key, text: `Answer ${index}`, safety: false, createdAt }),
    ];
  }).flat();
  await openChat(page, backend, { records });
  await expect(shown(page, /^Answer 0$/)).toBeInViewport();
  expect(await shown(page, /^Note/).count()).toBeLessThan(41);

  await expect(async () => {
    await page.getByLabel('Conversation').evaluate((list) => list.scrollBy(0, 600));
    await expect(shown(page, /^Note 70$/)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await messageField(page).fill('Back to today');
  await button(page, 'Send').click();
  await expect(shown(page, REPLY)).toBeInViewport();

  // A keyboard takes the lower half of the window.
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(shown(page, REPLY)).toBeInViewport();
  await expect(button(page, 'Send')).toBeInViewport();
});
