import { DAY_MS } from '@morning/core/dates';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { startTestServer } from '../../testing/server/index';

export const NOON = Date.parse('2027-03-01T12:00:00Z');
export const TRIAL_MS = 14 * DAY_MS;
export const STRONG_SECRET = 'a-test-secret-0123456789-abcdefghijk';

/** One server for a file. Each test starts at noon with a model that answers. */
export function serverForFile(options = () => ({})) {
  const world = { now: NOON, model: vi.fn(), server: null };
  beforeAll(async () => {
    world.server = await startTestServer({
      now: () => world.now,
      model: world.model,
      ...(await options()),
    });
  });
  beforeEach(() => {
    world.now = NOON;
    world.model.mockReset().mockResolvedValue('What changed?');
  });
  afterAll(() => world.server.stop());
  return world;
}

/** A session whose trial has just ended. */
export async function freeSession(world, identity?, options?) {
  const session = await world.server.signIn(identity, options);
  world.now += TRIAL_MS;
  return session;
}

/** Makes the next model call wait. Resolves, once it is waiting, with the function that ends it. */
export function stallModel(world) {
  return new Promise((onWaiting) =>
    world.model.mockImplementationOnce(() => new Promise(onWaiting)),
  );
}

export const entitlement = async (session) => (await session.call('GET /entitlement')).body;

export const refusal = ({ status, body }) => `${status} ${body.error?.code}`;

/** Every row of every table that has any, whatever tables there are. */
export async function allRows({ context: { pool } }) {
  const tables = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  const filled = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(`SELECT * FROM "${tablename}"`);
    if (rows.length > 0) filled[tablename] = rows;
  }
  return { filled, tableCount: tables.rowCount };
}
