import type { Connection } from './session';

/** Append only: each runs once, and `user_version` counts those that have. */
const MIGRATIONS = [
  `CREATE TABLE records (
     kind TEXT NOT NULL,
     key TEXT NOT NULL,
     live INTEGER NOT NULL,
     outbox TEXT,
     private_rev TEXT,
     energy INTEGER,
     weather TEXT,
     thanks TEXT,
     thanked TEXT,
     data TEXT NOT NULL,
     PRIMARY KEY (kind, key)
   );
   CREATE INDEX live_records ON records (kind, live, key, energy, weather);
   CREATE INDEX outbox_records ON records (outbox) WHERE outbox IS NOT NULL;
   CREATE INDEX thank_yous ON records (key, kind, thanked, thanks) WHERE thanks IS NOT NULL;
   CREATE INDEX chat_order ON records (kind, (data ->> '$.versions[0].body.createdAt'), key)
     WHERE kind = 'chat' AND data ->> '$.versions[0].body.role' = 'user';
   CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT NOT NULL);`,
];

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

export async function migrate(connection: Connection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const applied = row?.user_version ?? 0;
  if (applied > MIGRATIONS.length) throw new NewerDatabaseError();
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < applied) continue;
    await connection.execAsync(`BEGIN; ${sql} PRAGMA user_version = ${index + 1}; COMMIT`);
  }
}
