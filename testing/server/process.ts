import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { loadServer } from './index';

export type ServerProcess = {
  url: string;
  /** Resolves with the exit code once the process has gone. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** Runs a script that prints its address. Rejects with its errors if it ends before that. */
export function startProcess(script: string, env: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', script], {
    cwd: here('.'),
    // Nothing else is inherited, and this folder has no .env, so no real setting can get in.
    env: { PATH: process.env.PATH, ...env },
  });
  const closed = once(child, 'close').then(([code]) => code as number | null);
  let errors = '';
  child.stderr.on('data', (chunk) => (errors += chunk));
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const url = /running at (\S+)/.exec(line)?.[1];
      if (url) resolve({ url, stop: (signal) => (child.kill(signal), closed) });
    });
    void closed.then((code) => reject(new Error(`Exited with ${code}: ${errors}`)));
  });
}

/** The server as an operator starts it, in a process of its own. */
export async function startServerProcess(env: Record<string, string>): Promise<ServerProcess> {
  await loadServer();
  return startProcess(here('../../server/src/server.ts'), { NODE_ENV: 'test', PORT: '0', ...env });
}
