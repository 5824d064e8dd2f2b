import type { DateLabel } from '@morning/core/dates';
import type { Session } from './session';

/** Values under this prefix are erased with their day. */
export function dayValueKey(date: DateLabel, name = ''): string {
  return `day/${date}/${name}`;
}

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
