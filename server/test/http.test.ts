import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { call, standInProof } from '../../testing/server/client';
import { evening, message } from '../../testing/server/requests';
import { entitlement, freeSession, refusal, serverForFile } from './support';

const BUNDLE = `index-${'0f'.repeat(16)}.js`;
const WEB_URL = 'http://localhost:8081';
const WEB_DIR = mkdtempSync(join(tmpdir(), 'morning-web-'));
writeFileSync(join(WEB_DIR, 'index.html'), 'the app');
writeFileSync(join(WEB_DIR, BUNDLE), '// code\n'.repeat(1000));
afterAll(() => rmSync(WEB_DIR, { recursive: true }));

const world = serverForFile(() => ({
  env: { WEB_DIR, WEB_URL, MESSAGES_PER_MINUTE: '3', REQUESTS_PER_MINUTE: '10' },
}));
const get = (path, headers?) => fetch(world.server.url + path, { headers });

async function postRaw({ token }, path, body, type = 'application/json') {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': type };
  const response = await fetch(world.server.url + path, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

describe('bad input', () => {
  const json = (changes) => JSON.stringify({ ...message(), ...changes });
  it.each([
    ['broken JSON', 400, '{"message":'],
    ['no body', 400, undefined],
    ['another content type', 400, json({}), 'text/plain'],
    ['deep nesting', 400, '['.repeat(200_000) + ']'.repeat(200_000)],
    ['a blank message', 400, json({ message: ' ' })],
    ['an id that is not plain text', 400, json({ id: '\ud800' })],
    ['2,001 characters', 400, json({ message: '🙂'.repeat(2_001) })],
    ['21 earlier messages', 400, json({ history: Array(21).fill({ role: 'user', text: 'a' }) })],
    ['a system message', 400, json({ history: [{ role: 'system', text: 'a' }] })],
    ['a megabyte', 413, json({ message: 'a'.repeat(1_100_000) })],
  ])('with %s gets %i and costs nothing', async (_name, status, body, type?) => {
    const session = await freeSession(world);
    expect(await postRaw(session, '/companion', body, type)).toMatchObject({
      status,
      body: { error: { code: expect.any(String), message: expect.any(String) } },
    });
    expect((await entitlement(session)).creditsLeft).toBe(5);
    expect(world.model).not.toHaveBeenCalled();
  });

  it('names the field, and counts characters as the app does', async () => {
    const session = await freeSession(world);
    const send = (length) => session.call('POST /companion', message('🙂'.repeat(length)));
    expect((await send(2_000)).status).toBe(200);
    expect((await send(2_001)).body.error.details).toEqual([
      { path: 'message', problem: 'too_long' },
    ]);
  });

  it('limits a flood by account, not by address', async () => {
    const [flooding, neighbour] = [await freeSession(world), await freeSession(world)];
    const send = (session) => session.call('POST /companion', message());
    for (let sent = 0; sent < 3; sent++) await send(flooding);
    const limited = await send(flooding);
    expect(refusal(limited)).toBe('429 rate_limited');
    expect(Number(limited.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await entitlement(flooding)).creditsLeft).toBe(2);
    expect((await send(neighbour)).status).toBe(200);

    for (let sent = 0; sent < 5; sent++) await entitlement(flooding);
    expect(refusal(await flooding.call('POST /sync', { changes: [] }))).toBe('429 rate_limited');
  });
});

it('gives two accounts that use one message id their own replies', async () => {
  const request = message();
  for (const reply of ['For the first', 'For the second']) {
    world.model.mockResolvedValue(reply);
    expect((await (await freeSession(world)).call('POST /companion', request)).body.reply).toBe(
      reply,
    );
  }
});

it('logs no token and no text, whatever goes wrong', async () => {
  const { url, logs, context } = world.server;
  const session = await freeSession(world);
  const proof = await standInProof(url, 'PRIVATE');
  await call(url, 'POST /auth/session', { body: { ...proof, nonce: 'PRIVATE' } });
  await postRaw(session, '/sync?PRIVATE', '{"line": PRIVATE}');
  await postRaw(session, '/PRIVATE', '{}');
  await get('/%PRIVATE');
  world.model.mockRejectedValue(new Error('PRIVATE'));
  await session.call('POST /companion', message('PRIVATE'));
  // PostgreSQL quotes the row that breaks a constraint.
  await context.pool.query(`ALTER TABLE "SyncedRecord" ADD CHECK (json NOT LIKE '%PRIVATE%')`);
  const failed = await session.call('POST /sync', { changes: [evening('2027-03-01', 'PRIVATE')] });

  expect(refusal(failed)).toBe('500 internal');
  await expect.poll(() => logs.at(-1)).toMatch(/^POST \/sync 500 .* internal DatabaseError:23514$/);
  expect(JSON.stringify([logs, failed.body])).not.toMatch(/PRIVATE|eyJ/);
  expect((await session.call('POST /sync', { changes: [] })).status).toBe(200);
});

describe('the web app', () => {
  it.each(['/', '/delete-account', '/privacy', '/companion', '/signed-in'])(
    'answers at %s',
    async (path) => {
      const response = await get(path);
      expect([await response.text(), response.headers.get('Cache-Control')]).toEqual([
        'the app',
        'no-cache',
      ]);
    },
  );

  it('is compressed, and cached for good where a name has a hash', async () => {
    const { headers } = await get(`/${BUNDLE}`);
    expect(headers.get('Cache-Control')).toContain('immutable');
    expect(headers.get('Content-Encoding')).toBe('gzip');
  });

  it('stands in for neither a missing file nor a missing route', async () => {
    expect([(await get('/old.js')).status, (await get('/auth/other')).status]).toEqual([404, 404]);
    expect(refusal(await call(world.server.url, 'GET /other'))).toBe('404 not_found');
  });

  it('may be called from WEB_URL and no other origin', async () => {
    const allowed = async (Origin) =>
      (await get('/health', { Origin })).headers.get('Access-Control-Allow-Origin');
    expect([await allowed(WEB_URL), await allowed('https://other.invalid')]).toEqual([
      WEB_URL,
      null,
    ]);
  });
});
