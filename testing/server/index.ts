import { execFileSync } from 'node:child_process';
import type { Connection } from '../../server/src/config/database';
import { parseEnv } from '../../server/src/config/env';
import type { Model } from '../../server/src/services/context';
import type { RunningServer } from '../../server/src/start';
import { signInAt } from './client';
import type { SignInOptions, TestSession } from './client';
import { memoryDatabase } from './memoryDatabase';

export { call, signInAt } from './client';
export type { TestSession } from './client';

export type TestServerOptions = {
  /** The server's clock. The real one by default; `advance` adds to either. */
  now?: () => number;
  env?: Record<string, string>;
  /** In place of the canned replies. Throw to fail. */
  model?: Model['complete'];
  /** In place of an empty database. */
  connection?: Connection;
  port?: number;
};

export type TestServer = RunningServer & {
  /** Moves the server's clock by this many milliseconds. */
  advance(ms: number): void;
  /** The same identity, typed on the stand-in's page, reaches the same account. */
  signIn(identity?: string, options?: SignInOptions): Promise<TestSession>;
  logs: string[];
};

/** The Prisma client is not in git, so a new checkout has to generate it before the app loads. */
export async function loadServer() {
  const cwd = new URL('../../server', import.meta.url);
  execFileSync(process.execPath, ['scripts/generate.mjs'], { cwd });
  return import('../../server/src/start');
}

/** The real app in this process, with an in-memory database, the stand-ins and client/dist. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { now = Date.now, model, connection, port = 0 } = options;
  const env = parseEnv({
    NODE_ENV: 'test',
    PORT: String(port),
    // Every test signs in from the same address.
    SIGN_INS_PER_MINUTE: '100000',
    ...options.env,
  });
  const logs: string[] = [];
  let offset = 0;
  const { startServer } = await loadServer();
  const server = await startServer(env, {
    now: () => now() + offset,
    log: (line) => logs.push(line),
    model: model && { provider: 'a test model', canned: true, complete: model },
    connection: connection ?? (env.DATABASE_URL ? undefined : await memoryDatabase()),
  });
  return {
    ...server,
    logs,
    advance: (ms) => void (offset += ms),
    signIn: (identity, signInOptions) => signInAt(server.url, identity, signInOptions),
  };
}
