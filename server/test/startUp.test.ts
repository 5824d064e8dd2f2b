import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { signInAt } from '../../testing/server/client';
import { startServerProcess } from '../../testing/server/process';
import { evening, pullAll, syncOnce } from '../../testing/server/requests';
import { parseEnv } from '../src/config/env';
import { STRONG_SECRET } from './support';

describe('the settings', () => {
  const production = { DATABASE_URL: 'postgres://db.invalid/journal', JWT_SECRET: STRONG_SECRET };

  it.each([undefined, '', 'production', 'staging', 'Development'])(
    'allow no stand-in when NODE_ENV is %j',
    (NODE_ENV) => {
      expect(parseEnv({ ...production, NODE_ENV }).allowsStandIns).toBe(false);
    },
  );

  it.each([
    ['DATABASE_URL', { DATABASE_URL: '' }],
    ['JWT_SECRET', { JWT_SECRET: undefined }],
    ['JWT_SECRET', { JWT_SECRET: 'a'.repeat(64) }],
    ['MODEL_NAME', { MODEL_URL: 'http://model.invalid/v1' }],
    ['MODEL_URL', { MODEL_URL: 'model.invalid:11434', MODEL_NAME: 'm' }],
    ['APPLE_KEY_ID', { APPLE_TEAM_ID: 'TEAM' }],
    ['DAILY_CREDITS', { DAILY_CREDITS: 'five' }],
  ])('name %s when given %j', (name, change) => {
    expect(() => parseEnv({ ...production, ...change })).toThrow(name);
  });
});

it('refuses to start in production with no settings', async () => {
  await expect(startServerProcess({ NODE_ENV: '' })).rejects.toThrow(
    /with 1.*DATABASE_URL.*JWT_SECRET/s,
  );
});

it('keeps the embedded database to one process, and over a restart', async () => {
  const env = { NODE_ENV: 'development', DATA_DIR: mkdtempSync(join(tmpdir(), 'morning-data-')) };
  let server = await startServerProcess(env);
  onTestFinished(async () => {
    await server.stop();
    rmSync(env.DATA_DIR, { recursive: true });
  });
  const record = evening('2027-03-01', 'kept');
  await syncOnce(await signInAt(server.url, 'ada'), null, [record]);
  await expect(startServerProcess(env)).rejects.toThrow('Another server is using');

  expect(await server.stop()).toBe(0);
  server = await startServerProcess(env);
  expect(await pullAll(await signInAt(server.url, 'ada'))).toEqual([record]);
}, 120_000);
