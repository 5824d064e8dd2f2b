import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@morning/core/dates';
import { startTestServer } from '../../testing/server/index';
import { signInHere } from './account';
import { button, field, MORNING, openApp, openTab } from './app';
import { test as base, expect } from './test';

export { expect };

export const REPLY = 'What was different about that day?';

/**
 * A real server whose clock starts each test at the app's own morning. `backend.model` answers for
 * the model, and `backend.prompts` lists what it was asked.
 */
export const test = base.extend({
  steered: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures' names from it
    async ({}, provide) => {
      const backend = {};
      const server = await startTestServer({
        now: () => Date.now() + backend.offset,
        model: (prompt) => (backend.prompts.push(prompt), backend.model()),
      });
      await provide(Object.assign(backend, { server }));
      await server.stop();
    },
    { scope: 'worker' },
  ],
  backend: ({ steered }, provide) =>
    provide(
      Object.assign(steered, {
        identity: randomUUID(),
        offset: Date.parse(MORNING) - Date.now(),
        prompts: [],
        model: async () => REPLY,
        setClock: (at) => void (steered.offset = Date.parse(at) - Date.now()),
        advance: (ms) => void (steered.offset += ms),
        otherDevice: () => steered.server.signIn(steered.identity, { timeZone: 'Europe/Berlin' }),
      }),
    ),
  baseURL: ({ backend }, provide) => provide(backend.server.url),
});

export const messageField = (page) => field(page, 'Message');
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

/** Makes the account 20 days before this morning, and spends some of today's credits elsewhere. */
export async function afterTrial(backend, { spent = 0 } = {}) {
  backend.advance(-20 * DAY_MS);
  await backend.otherDevice();
  backend.advance(20 * DAY_MS);
  const session = await backend.otherDevice();
  for (let sent = 0; sent < spent; sent += 1) {
    const body = { id: randomUUID(), message: 'From another phone', history: [], checkins: [] };
    expect((await session.call('POST /companion', body)).status).toBe(200);
  }
  backend.prompts.length = 0;
  return session;
}

/** Opens the app, signs in from the Companion tab and gives consent. */
export async function openChat(page, backend, options = {}) {
  await openApp(page, options);
  await openTab(page, 'Companion');
  await signInHere(page, backend.identity);
  await button(page, 'Agree and continue').click();
  await expect(messageField(page)).toBeVisible();
}

export async function send(page, text) {
  await messageField(page).fill(text);
  await button(page, 'Send').click();
  await expect(page.getByLabel('Conversation').getByText(text, { exact: true })).toBeVisible();
}

export async function converse(page, text) {
  await send(page, text);
  await expect(shown(page, 'Waiting for a reply')).toHaveCount(0);
}

export async function returnToChat(page) {
  await openTab(page, 'Today');
  await openTab(page, 'Companion');
}

export async function buy(page) {
  await button(page, 'Buy').click();
  await button(page, 'Confirm test purchase').click();
}

/** Lets the server handle these requests, and drops its answers. Returns a way to stop. */
export async function loseAnswers(page, path, options = {}) {
  await page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), options);
  return () => page.unroute(`**${path}`);
}
