import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { button, openApp, openTab } from './app';
import { PHONE } from './browser';

/** The tests of one worker share a server. */
export const newIdentity = () => randomUUID();

/** Presses the Sign in button that is on screen, and returns the provider's popup. */
export async function openProvider(page, provider = 'Google') {
  const choice = button(page, `Sign in with ${provider} (test)`);
  await expect(choice.or(button(page, 'Sign in'))).toBeVisible();
  if (!(await choice.isVisible())) await button(page, 'Sign in').click();
  const [popup] = await Promise.all([page.waitForEvent('popup'), choice.click()]);
  return popup;
}

/** Signs in from the screen that is open, through the stand-in's page. */
export async function signInHere(page, identity, provider = 'Google') {
  const popup = await openProvider(page, provider);
  await popup.getByLabel('Test identity').fill(identity);
  await Promise.all([
    page.waitForResponse('**/auth/session'),
    button(popup, 'Continue').click({ noWaitAfter: true }),
  ]);
}

/** Signs in from Settings, and stays there. `server.signIn(identity)` reaches the same account. */
export async function signIn(page, identity, provider = 'Google') {
  await openTab(page, 'Settings');
  await signInHere(page, identity, provider);
  await expect(button(page, 'Sign out')).toBeVisible();
}

/** Another phone with the app open on Today. It closes with `page`. */
export async function addDevice(page, options = {}) {
  const baseURL = new URL(page.url()).origin;
  const context = await page
    .context()
    .browser()
    .newContext({ ...PHONE, baseURL });
  page.once('close', () => context.close().catch(() => {}));
  const other = await context.newPage();
  await openApp(other, options);
  return other;
}

/** Waits in Settings until a sync has finished and nothing is waiting. */
export async function expectBackedUp(page) {
  await expect(page.getByText(/^\d+ \w+ \d{4} at \d\d:\d\d$/).first()).toBeVisible();
  await expect(page.getByText('Nothing is waiting.')).toBeVisible();
  await expect(button(page, 'Sync now')).toBeEnabled();
}

/** What the browser tells a page that has come to the front again. */
export const returnToApp = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

export async function syncNow(page) {
  await openTab(page, 'Settings');
  await Promise.all([page.waitForResponse('**/sync'), button(page, 'Sync now').click()]);
  await expectBackedUp(page);
}

export const dayRows = (page) =>
  page.getByRole('button', { name: /Morning done|Morning in progress|Close-out only/ });

/** Opens History, and counts its days. */
export async function expectDays(page, count) {
  await openTab(page, 'History');
  if (count === 0)
    await expect(page.getByText('Your first morning will appear here.')).toBeVisible();
  await expect(dayRows(page)).toHaveCount(count);
}

/** The first page of what the server holds for this identity. */
export async function cloudRecords(server, identity) {
  const session = await server.signIn(identity);
  return (await session.call('POST /sync', { since: null, changes: [] })).body.changes;
}
