import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { asConnection } from '../../../testing/sqlite';

/** The phone's storage. `before` runs ahead of every call, and may wait or throw. */
export const disk = { folder: '', sqlite: null, before: null };

export function insertBlankDisk() {
  Object.assign(disk, {
    folder: mkdtempSync(join(tmpdir(), 'journal-')),
    sqlite: null,
    before: null,
  });
}

/** The database and its log, as someone with the phone's files could read them. */
export const textOnDisk = () =>
  readdirSync(disk.folder)
    .map((name) => readFileSync(join(disk.folder, name), 'latin1'))
    .join();

export const removeDisk = () => rmSync(disk.folder, { recursive: true, force: true });

export async function openDatabaseAsync(name) {
  await disk.before?.('OPEN');
  disk.sqlite = new Sqlite(join(disk.folder, name));
  const calls = Object.entries(asConnection(disk.sqlite)).map(([method, call]) => [
    method,
    async (sql = 'CLOSE', params) => {
      await disk.before?.(sql);
      return call(sql, params);
    },
  ]);
  return Object.fromEntries(calls);
}
