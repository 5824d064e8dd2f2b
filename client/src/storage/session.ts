import type { Kind } from '@morning/core/records/record';

export type SqlValue = string | number | null;

/** The part of expo-sqlite that the journal uses. */
export type Connection = {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, params: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
  closeAsync: () => Promise<void>;
};

/** One turn in the database's queue. Bind users' text only as JSON, which SQLite keeps exact. */
export type Session = {
  all: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
  run: (sql: string, params?: SqlValue[]) => Promise<void>;
  exec: (sql: string) => Promise<void>;
  now: () => number;
  newId: () => string;
  /** Tells the screens and sync, once the task has finished. */
  announce: (kind: Kind) => void;
  /** Clears the write-ahead log of old text, once the task has finished. */
  markErased: () => void;
};
