import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const BIN = [
  spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim(),
  ...(process.env.PATH ?? '').split(delimiter),
].find((folder) => folder && existsSync(join(folder, 'initdb')));

const MISSING =
  'PostgreSQL is not installed: initdb is neither in `pg_config --bindir` nor on PATH';

/** Whether to skip `what`. In CI nothing is skipped, so a missing PostgreSQL fails there. */
export function skipWithoutPostgres(what: string): boolean {
  if (BIN || process.env.CI) return false;
  console.warn(`Skipping ${what}. ${MISSING}.`);
  return true;
}

export type Postgres = {
  /** Makes an empty database and returns its URL. */
  createDatabase(): string;
  /** Runs one of PostgreSQL's programs, such as pg_dump. */
  run(program: string, args: string[], input?: string): string;
  stop(): void;
};

/** PostgreSQL refuses to run as root. */
function owner(): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway cluster with stock settings, reachable only through a socket in its own folder. */
export function startPostgres(): Postgres {
  if (!BIN) throw new Error(MISSING);
  const folder = mkdtempSync(join(tmpdir(), 'morning-pg-'));
  const user = owner();
  chownSync(folder, user.uid ?? -1, user.gid ?? -1);
  const env = { PATH: process.env.PATH, PGHOST: folder, PGUSER: 'postgres', LC_ALL: 'C' };
  const run: Postgres['run'] = (program, args, input) =>
    execFileSync(join(BIN, program), args, { ...user, cwd: folder, env, input, encoding: 'utf8' });

  run('initdb', ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync']);
  run('pg_ctl', ['-D', 'data', '-l', 'log', '-o', `-k ${folder} -h ''`, '-w', 'start']);
  let databases = 0;
  return {
    run,
    createDatabase() {
      const name = `journal${++databases}`;
      run('createdb', [name]);
      return `postgresql://postgres@${encodeURIComponent(folder)}/${name}`;
    },
    stop() {
      run('pg_ctl', ['-D', 'data', '-m', 'immediate', '-w', 'stop']);
      rmSync(folder, { recursive: true });
    },
  };
}
