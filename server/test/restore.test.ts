import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { bodyOf } from '@morning/core/records/record';
import { recordSchema } from '@morning/core/records/schema';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { call, startTestServer } from '../../testing/server/index';
import { memoryDatabase } from '../../testing/server/memoryDatabase';
import { skipWithoutPostgres, startPostgres } from '../../testing/server/postgres';
import { evening, pullAll, pushAll, syncOnce } from '../../testing/server/requests';

it('opens the database of release 1.0.0', async () => {
  const connection = await memoryDatabase();
  const loader = new pg.Client(connection.options);
  await loader.connect();
  await loader.query(readFileSync(new URL('fixtures/release-1.0.0.sql', import.meta.url), 'utf8'));
  await loader.end();
  const server = await startTestServer({
    connection,
    now: () => Date.parse('2027-01-20T13:00:00Z'),
  });
  onTestFinished(server.stop);

  const [writer, subscriber, deleted] = await Promise.all(
    ['tester-1', 'tester-2', 'tester-3'].map((identity) => server.signIn(identity)),
  );
  const records = (await pullAll(writer)).map((record) => recordSchema.parse(record));
  expect(records).toHaveLength(6);
  expect(records.slice(-2).map(bodyOf)).toMatchObject([
    { line: ' Дякую 👨‍👩‍👧\n"<b>" ' },
    { text: 'What changed?' },
  ]);
  expect(writer.entitlement).toMatchObject({ tier: 'free', creditsLeft: 4 });
  expect([subscriber.entitlement.tier, deleted.entitlement.tier]).toEqual(['pro', 'free']);
});

it.skipIf(skipWithoutPostgres('the test of backup and restore'))(
  'has devices send everything again after a restore and a new epoch',
  async () => {
    const postgres = startPostgres();
    const original = postgres.createDatabase();
    let server = await startTestServer({ env: { DATABASE_URL: original } });
    onTestFinished(() => server.stop().finally(postgres.stop));
    const [early, late, other] = ['01', '02', '03'].map((day) => evening(`2027-03-${day}`, day));
    const phone = await server.signIn('ada');
    await pushAll(phone, [early]);
    const backup = postgres.run('pg_dump', [original]);
    const since = await pushAll(phone, [late]);
    await server.stop();

    const env = { NODE_ENV: 'test', DATABASE_URL: postgres.createDatabase() };
    postgres.run('psql', ['-q', env.DATABASE_URL], backup);
    const cwd = fileURLToPath(new URL('.', import.meta.url));
    execFileSync(process.execPath, ['--import', 'tsx', '../src/server.ts', 'new-epoch'], {
      cwd,
      env,
    });
    server = await startTestServer({ env });

    // Another device takes the very number that the phone's cursor holds.
    const tablet = await server.signIn('ada');
    await syncOnce(tablet, null, [other]);
    const sync = (body) => call(server.url, 'POST /sync', { token: phone.token, body });
    const { body } = await sync({ since, changes: [] });
    expect(body).toMatchObject({ reset: true, changes: [early, other] });
    await sync({ since: body.cursor, changes: [early, late] });
    expect(await pullAll(tablet)).toEqual([early, other, late]);
  },
);
