import { bodyOf, isKind } from '@morning/core/records/record';
import type { JournalRecord } from '@morning/core/records/record';
import type { SqlValue } from './session';

/** Copies of what queries filter on, written with the record so that they cannot drift. */
export function derivedColumns(record: JournalRecord): Record<string, SqlValue> {
  const evening = isKind(record, 'evening') ? bodyOf(record) : null;
  return {
    live: Number(bodyOf(record) !== null),
    energy: evening?.energy ?? null,
    weather: evening?.weather ?? null,
  };
}
