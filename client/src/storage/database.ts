import type { Kind } from '@morning/core/records/record';
import { migrate } from './migrations';
import type { Connection, Session } from './session';

type Task<T> = (session: Session) => Promise<T>;

export type Database = {
  /** Runs reads, or a single write, with nothing else in between. */
  run: <T>(task: Task<T>) => Promise<T>;
  /** Runs several writes, all or nothing. */
  transaction: <T>(task: Task<T>) => Promise<T>;
  /** Hears which kinds of record a finished task changed. */
  onChange: (listener: (kinds: Kind[]) => void) => () => void;
  /** The next task opens the database again. */
  close: () => Promise<void>;
};

type Parts = Pick<Session, 'now' | 'newId'> & { open: () => Promise<Connection> };

/** One connection and one queue: expo-sqlite's own transactions let other queries join them. */
export function createDatabase({ open, now, newId }: Parts): Database {
  const listeners = new Set<(kinds: Kind[]) => void>();
  let connection: Connection | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue<T>(job: () => Promise<T>): Promise<T> {
    const result = queue.then(job);
    queue = result.catch(() => {});
    return result;
  }

  async function connect(): Promise<Connection> {
    const opened = await open();
    try {
      await opened.execAsync('PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL');
      await migrate(opened);
      return opened;
    } catch (error) {
      await opened.closeAsync();
      throw error;
    }
  }

  function run<T>(task: Task<T>): Promise<T> {
    return enqueue(async () => {
      const db = (connection ??= await connect());
      const changed = new Set<Kind>();
      let erased = false;
      const result = await task({
        now,
        newId,
        all: (sql, params = []) => db.getAllAsync(sql, params),
        run: async (sql, params = []) => void (await db.runAsync(sql, params)),
        exec: (sql) => db.execAsync(sql),
        announce: (kind) => void changed.add(kind),
        markErased: () => void (erased = true),
      });
      // Erased text stays in the log until this. The task is committed, so a failure can wait
      // for the next checkpoint.
      if (erased) await db.execAsync('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => {});
      if (changed.size > 0) listeners.forEach((listener) => listener([...changed]));
      return result;
    });
  }

  return {
    run,
    transaction: (task) =>
      run(async (session) => {
        await session.exec('BEGIN');
        try {
          const result = await task(session);
          await session.exec('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and says so with a second error.
          await session.exec('ROLLBACK').catch(() => {});
          throw error;
        }
      }),
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () =>
      enqueue(async () => {
        await connection?.closeAsync();
        connection = null;
      }),
  };
}
