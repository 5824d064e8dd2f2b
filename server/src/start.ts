import { createSecretKey } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { CREDIT_LEASE_MS } from '@morning/core/api/companion';
import { HOUR_MS } from '@morning/core/dates';
import { createApp } from './app';
import { openDatabase } from './config/database';
import type { Connection, Database } from './config/database';
import type { Env } from './config/env';
import { describeError } from './config/log';
import type { Log } from './config/log';
import type { AppContext } from './controllers/request';
import { webRoutes } from './routes/web.routes';
import { configuredModel } from './services/companion/model';
import type { Model, Outside } from './services/context';
import { sweep } from './services/housekeeping';
import { appleProvider, googleProvider } from './services/identity/providers';

// This file runs from src/ in a checkout, and from dist/, beside the web app, in the package.
const nearby = (path: string): string => fileURLToPath(new URL(path, import.meta.url));
const WEB_DIR = nearby(existsSync(nearby('web')) ? 'web' : '../../client/dist');

/** All but `log` are for tests. */
export type Parts = { log: Log; now?: () => number; connection?: Connection; model?: Model };

export type RunningServer = { url: string; context: AppContext; stop(): Promise<void> };

async function connectionFor(env: Env): Promise<Connection> {
  if (env.DATABASE_URL) return { options: { connectionString: env.DATABASE_URL } };
  const { startEmbedded } = await import('./config/embedded');
  const folder = env.DATA_DIR ?? (env.NODE_ENV === 'test' ? undefined : '.data');
  return startEmbedded({ dataDir: folder && resolve(join(folder, 'postgres')) });
}

export async function connect(env: Env, { log, connection }: Parts): Promise<Database> {
  const migrations = nearby('../prisma/migrations');
  return openDatabase(connection ?? (await connectionFor(env)), migrations, log);
}

/** Picks the real parts or their stand-ins, opens the database and listens. */
export async function startServer(env: Env, parts: Parts): Promise<RunningServer> {
  const { log, now = Date.now } = parts;
  const real: Outside = {
    providers: { google: googleProvider(env), apple: appleProvider(env) },
    model: parts.model ?? configuredModel(env),
    // A real store's verifier goes here: see docs/production.md.
    verifier: null,
  };
  const standIns = env.allowsStandIns ? await import('./stand-ins') : null;
  const { prisma, pool, close } = await connect(env, parts);
  const context: AppContext = {
    ...(standIns?.withStandIns(real, now) ?? real),
    env,
    prisma,
    pool,
    now,
    log,
    plan: { trialDays: env.TRIAL_DAYS, dailyCredits: env.DAILY_CREDITS },
    secret: createSecretKey(env.JWT_SECRET, 'utf8'),
  };

  const tidy = () => sweep(context).catch((error) => log(`sweep ${describeError(error)}`));
  await tidy();
  const pages = standIns ? [standIns.standInPages(context)] : [];
  const app = createApp(context, [...pages, webRoutes(env.WEB_DIR ?? WEB_DIR)]);
  const http = app.listen(env.PORT, env.HOST);
  await once(http, 'listening').catch(async (error: unknown) => {
    await close();
    throw error;
  });
  const tidying = setInterval(tidy, HOUR_MS);

  const host = ['127.0.0.1', '0.0.0.0', '::', '::1'].includes(env.HOST) ? 'localhost' : env.HOST;
  return {
    url: `http://${host}:${(http.address() as AddressInfo).port}`,
    context,
    /** Lets requests in flight finish, for as long as a reply can take. */
    async stop() {
      clearInterval(tidying);
      const giveUp = setTimeout(() => http.closeAllConnections(), CREDIT_LEASE_MS);
      const closing = setInterval(() => http.closeIdleConnections(), 50);
      await once(http.close(), 'close');
      clearTimeout(giveUp);
      clearInterval(closing);
      await close();
    },
  };
}
