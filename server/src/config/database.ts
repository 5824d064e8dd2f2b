import { PrismaPg } from '@prisma/adapter-pg';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { PrismaClient } from '../generated/client';
import type { Prisma } from '../generated/client';
import { describeError } from './log';
import type { Log } from './log';

export type Transaction = Prisma.TransactionClient;

export type Database = {
  prisma: PrismaClient;
  /** The same connections, for the few statements that run on every request or in bulk. */
  pool: pg.Pool;
  close(): Promise<void>;
};

export type Connection = { options: pg.PoolConfig; close?(): Promise<void> };

const MIGRATION_LOCK = 1;
const WAIT_MS = 20_000;

async function migrate(pool: pg.Pool, dir: string): Promise<void> {
  const dbClient = await pool.connect();
  try {
    // The library's own lock fails rather than waits, and instances may start together.
    await dbClient.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runner({
      dbClient,
      dir,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
    await dbClient.query('SELECT pg_advisory_unlock($1)', [MIGRATION_LOCK]);
  } finally {
    dbClient.release();
  }
}

export async function openDatabase(
  connection: Connection,
  migrationsDir: string,
  log: Log,
): Promise<Database> {
  const pool = new pg.Pool({ connectionTimeoutMillis: WAIT_MS, ...connection.options });
  // Unheard, a dropped connection would end the process. Whoever was using it gets the error too.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (error) => log(`database ${describeError(error)}`));
  const prisma = new PrismaClient({
    adapter: new PrismaPg(pool),
    transactionOptions: { maxWait: WAIT_MS, timeout: WAIT_MS },
  });
  const close = async (): Promise<void> => {
    await prisma.$disconnect();
    await pool.end();
    await connection.close?.();
  };
  await migrate(pool, migrationsDir).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return { prisma, pool, close };
}
