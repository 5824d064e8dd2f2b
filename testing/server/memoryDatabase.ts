import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import type { Connection } from '../../server/src/config/database';
import { startEmbedded } from '../../server/src/config/embedded';

const MODULES = fileURLToPath(new URL('../../node_modules', import.meta.url));

/** Creating a cluster takes most of PGlite's start, so an empty one is made once per install. */
async function emptyCluster(): Promise<Blob> {
  const installed = await stat(`${MODULES}/@electric-sql/pglite/package.json`);
  const file = `${MODULES}/.cache/empty-pglite-${installed.mtimeMs}.tar`;
  if (!existsSync(file)) {
    const db = await PGlite.create();
    const dump = await db.dumpDataDir('none');
    await db.close();
    // Renamed into place, because several test workers may get here at once.
    const partial = `${file}.${randomUUID()}`;
    await mkdir(`${MODULES}/.cache`, { recursive: true });
    await writeFile(partial, Buffer.from(await dump.arrayBuffer()));
    await rename(partial, file);
  }
  return new Blob([await readFile(file)]);
}

export async function memoryDatabase(): Promise<Connection> {
  return startEmbedded({ loadDataDir: await emptyCluster() });
}
