import { randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { createDatabase } from '../client/src/storage/database';
import { putStored } from '../client/src/storage/records';

/** A real SQLite behind the calls that the app makes to expo-sqlite. */
export function asConnection(sqlite) {
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, params) => sqlite.prepare(sql).run(params),
    getAllAsync: async (sql, params) => sqlite.prepare(sql).all(params),
    closeAsync: async () => void sqlite.close(),
  };
}

/** The app's own database code on a SQLite in memory. */
export function memoryJournal({ now = Date.now, newId = randomUUID, bytes = undefined } = {}) {
  const sqlite = new Sqlite(bytes ?? ':memory:');
  return { ...createDatabase({ open: async () => asConnection(sqlite), now, newId }), sqlite };
}

/** Stores records as if they had been written on this device. */
export function seed(journal, records) {
  const stored = records.map((record) => ({ record, outbox: 'waiting', privateRev: null }));
  return journal.transaction((session) => putStored(session, stored));
}
