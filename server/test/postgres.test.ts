import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from '@morning/core/dates';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { call, signInAt } from '../../testing/server/client';
import { completion, startModelEndpoint } from '../../testing/server/modelEndpoint';
import { skipWithoutPostgres, startPostgres } from '../../testing/server/postgres';
import { startServerProcess } from '../../testing/server/process';
import { evening, message, pullAll, purchase, syncOnce } from '../../testing/server/requests';
import { entitlement, refusal, STRONG_SECRET } from './support';

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const day = (index) => evening(addDays('2020-01-01', index), `day ${index}`);
const keysOf = (records) => new Set(records.map(({ key }) => key));

describe.skipIf(skipWithoutPostgres('the tests of several instances'))(
  'two instances on PostgreSQL',
  () => {
    let postgres, model, env;
    const servers = [];
    const start = async (more?) => {
      const server = await startServerProcess({ ...env, ...more });
      servers.push(server);
      return server;
    };
    const through = ({ url }, { token }) => ({
      call: (route, body) => call(url, route, { token, body }),
    });
    const either = (index, session) => through(servers[index % 2], session);

    beforeAll(async () => {
      postgres = startPostgres();
      model = await startModelEndpoint();
      env = {
        ...model.env,
        DATABASE_URL: postgres.createDatabase(),
        JWT_SECRET: STRONG_SECRET,
        TRIAL_DAYS: '0',
        REQUESTS_PER_MINUTE: '100000',
      };
      // Together, so that both meet the empty database and one must wait for the other's migration.
      await times(2, () => start());
    });
    afterAll(async () => {
      await Promise.all(servers.map((server) => server.stop('SIGKILL')));
      model.stop();
      postgres.stop();
    });

    /** A user for whom it is about midday, so that no refill can fall within a test. */
    function signIn(index = 0, identity?) {
      const hours = new Date().getUTCHours() - 12;
      const timeZone = `Etc/GMT${hours < 0 ? '' : '+'}${hours}`;
      return signInAt(servers[index].url, identity, { timeZone });
    }

    it('give exactly 5 replies to 50 simultaneous messages', async () => {
      const session = await signIn();
      model.answer = (res) => sleep(100).then(() => res.json(completion('Go on?')));
      const answers = await times(50, (index) =>
        either(index, session).call('POST /companion', message()),
      );
      expect(answers.map(({ status }) => status).sort()).toEqual([
        ...Array(5).fill(200),
        ...Array(45).fill(402),
      ]);
      expect(model.requests).toHaveLength(5);
      expect(await pullAll(session)).toHaveLength(5);
    });

    it('call the model once for one message sent 20 times at once', async () => {
      const [session, request] = [await signIn(), message()];
      model.requests = [];
      await times(20, (index) => either(index, session).call('POST /companion', request));
      expect([model.requests.length, (await entitlement(session)).creditsLeft]).toEqual([1, 4]);
    });

    it('make one account of simultaneous first sign-ins', async () => {
      const sessions = await times(10, (index) => signIn(index % 2, 'eager'));
      expect(new Set(sessions.map(({ userId }) => userId)).size).toBe(1);
    });

    it('give one purchase to one of the accounts that claim it at once', async () => {
      const [sessions, receipt] = [await times(6, () => signIn()), purchase()];
      const answers = await times(6, (index) =>
        either(index, sessions[index]).call('POST /purchases', receipt),
      );
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
    });

    it('let no pull skip a record while devices push at once', async () => {
      const session = await signIn();
      let pushing = 8;
      const devices = await times(10, async (device) => {
        const seen = [];
        let since = null;
        const sync = async (changes) => {
          const answer = await syncOnce(either(device, session), since, changes);
          seen.push(...changes, ...answer.changes);
          since = answer.cursor;
        };
        if (device < 8) {
          for (let turn = 0; turn < 20; turn++)
            await sync([day(1 + device * 20 + turn), ...(turn ? [] : [day(0)])]);
          pushing--;
        }
        while (pushing > 0) await sync([]);
        await sync([]);
        return seen;
      });
      for (const seen of devices) {
        expect(keysOf(seen).size).toBe(161);
        const rivals = seen
          .filter(({ key }) => key === '2020-01-01')
          .flatMap(({ versions }) => versions);
        expect(new Set(rivals.map(({ rev }) => rev)).size).toBe(8);
      }
    });

    it('lose nothing acknowledged, and store no half of a push, when one is killed', async () => {
      const [session, doomed] = [await signIn(), await start()];
      const acknowledged = [];
      let pushes = 0;
      await times(4, async () => {
        for (;;) {
          const first = 10 * pushes++;
          const changes = Array.from({ length: 10 }, (_, index) => day(first + index));
          if (!(await syncOnce(through(doomed, session), null, changes).catch(() => null))) return;
          if (acknowledged.push(...changes) >= 300) void doomed.stop('SIGKILL');
        }
      });
      const kept = await pullAll(session);
      expect(acknowledged.length).toBeGreaterThanOrEqual(300);
      expect(kept).toEqual(expect.arrayContaining(acknowledged));
      expect(kept.length % 10).toBe(0);
    });

    it('finish a reply in flight before shutting down', async () => {
      const [session, leaving] = [await signIn(), await start()];
      let exit;
      model.answer = async (res) => {
        exit = leaving.stop('SIGTERM');
        await sleep(200);
        res.json(completion('Still here'));
      };
      expect((await through(leaving, session).call('POST /companion', message())).body.reply).toBe(
        'Still here',
      );
      expect(await exit).toBe(0);
    });

    it('carry on after the database drops their connections', async () => {
      const session = await signIn();
      const drop = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname LIKE 'journal%'`;
      postgres.run('psql', ['-c', drop]);
      await expect
        .poll(async () => (await session.call('GET /entitlement')).status, { timeout: 20_000 })
        .toBe(200);
    });

    it('have no stand-in in production, where a test purchase is worth nothing', async () => {
      const session = await signIn();
      await session.call('POST /purchases', purchase());
      const production = await start({
        NODE_ENV: '',
        MODEL_URL: '',
        OPENAI_BASE_URL: model.env.MODEL_URL,
      });
      const there = through(production, session);
      model.requests = [];

      expect((await there.call('GET /auth/providers')).body).toEqual({ google: null, apple: null });
      expect((await there.call('GET /stand-in/google/authorize')).status).toBe(404);
      const proof = { provider: 'google', idToken: 'a.b.c', nonce: 'n' };
      expect(refusal(await there.call('POST /auth/session', proof))).toBe(
        '503 sign_in_unavailable',
      );
      expect(await entitlement(there)).toMatchObject({
        tier: 'free',
        companion: null,
        purchases: 'none',
      });
      expect(refusal(await there.call('POST /purchases', purchase()))).toBe(
        '503 purchases_unavailable',
      );
      expect(refusal(await there.call('POST /companion', message()))).toBe(
        '503 companion_unavailable',
      );
      expect((await there.call('POST /companion', message('I want to die'))).body.safety).toBe(
        true,
      );
      expect(model.requests).toEqual([]);
    });
  },
);
