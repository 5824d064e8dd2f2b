#!/usr/bin/env node
import { join } from 'node:path';
import { config } from 'dotenv';
import { parseEnv } from './config/env';
import type { Env } from './config/env';
import { startNewEpoch } from './services/sync/sync';
import { connect, startServer } from './start';

const { log } = console;

const USAGE = `Usage: morning-journal-server [new-epoch]

With no command, serves the app and its API. Settings come from the environment or from .env.
To try it with an embedded database and stand-ins, set NODE_ENV=development.

  new-epoch   Run after restoring a backup. Makes every device send its journal again.`;

async function serve(env: Env): Promise<void> {
  const server = await startServer(env, { log });
  log(`Morning Journal is running at ${server.url}`);
  if (env.allowsStandIns) log(`NODE_ENV is ${env.NODE_ENV}: what is not set up has a stand-in.`);
  // Ctrl-C reaches this process twice under npm: from the terminal, and passed on by its parent.
  await new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  await server.stop();
}

async function newEpoch(env: Env): Promise<void> {
  const database = await connect(env, { log });
  log(`Accounts that will sync in full: ${await startNewEpoch(database)}`);
  await database.close();
}

const command = process.argv[2];
if (command && command !== 'new-epoch') {
  log(USAGE);
  process.exit(command === '--help' ? 0 : 2);
}

try {
  // npm runs a workspace's script in the workspace's folder, and says where it was started.
  config({ path: join(process.env.INIT_CWD ?? '.', '.env'), quiet: true });
  await (command ? newEpoch : serve)(parseEnv(process.env));
} catch (error) {
  // No request's error gets here, so the message holds nothing of a user's.
  console.error((error instanceof Error && error.message) || error);
  process.exitCode = 1;
}
