import type { Settings } from '@morning/core/journal/schemas';
import { DEFAULT_SETTINGS } from '@morning/core/journal/settings';
import { bodyOf } from '@morning/core/records/record';
import { saveRecord, selectRecords } from './records';
import type { Session } from './session';

export async function readSettings(session: Session): Promise<Settings> {
  const records = await selectRecords<'setting'>(session, `kind = 'setting' AND live = 1`);
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(records.map((record) => [record.key, bodyOf(record)?.value])),
  };
}

/** A value that the app `suggested` is dated at zero, so that any real choice wins over it. */
export async function saveSetting<Name extends keyof Settings>(
  session: Session,
  name: Name,
  value: Settings[Name],
  { suggested = false } = {},
): Promise<void> {
  await saveRecord(session, {
    kind: 'setting',
    key: name,
    body: { value },
    ...(suggested ? { over: [], now: 0 } : { over: 'all' }),
  });
}
