import type { DateLabel } from '@morning/core/dates';
import type { DayKind, RecordId } from '@morning/core/records/record';
import type { Session } from './session';

/** Values under this prefix are erased with their day. */
export function dayValueKey(date: DateLabel, name = ''): string {
  return `day/${date}/${name}`;
}

const EDITORS: Record<DayKind, string> = { morning: 'edit', draft: 'ritual', evening: 'closeOut' };

/** Where the flow that writes a record keeps its work in progress. */
export function editorKey({ kind, key }: RecordId<DayKind>): string {
  return dayValueKey(key, EDITORS[kind]);
}

/** What was typed to the companion and not sent. */
export const UNSENT_MESSAGE_KEY = 'companion/draft';

/** Local values stay on this device: they are never synced or exported. */
export async function readLocal<T>(session: Session, key: string): Promise<T | null> {
  const [row] = await session.all<{ value: string }>(
    'SELECT value FROM local_values WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.value) : null;
}

export function writeLocal(session: Session, key: string, value: unknown): Promise<void> {
  return session.run('INSERT OR REPLACE INTO local_values VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

export function removeLocal(session: Session, keyPrefix: string): Promise<void> {
  session.markErased();
  return session.run('DELETE FROM local_values WHERE key GLOB ?', [`${keyPrefix}*`]);
}

/** Whether anything of a day's, or an unsent message, is kept here. */
export async function holdsLocalWriting(session: Session): Promise<boolean> {
  const rows = await session.all(
    `SELECT 1 FROM local_values WHERE key GLOB 'day/*' OR (key = ? AND value <> '""') LIMIT 1`,
    [UNSENT_MESSAGE_KEY],
  );
  return rows.length > 0;
}
