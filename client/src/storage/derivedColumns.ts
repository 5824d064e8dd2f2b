import { bodyOf, isKind } from '@morning/core/records/record';
import type { JournalRecord } from '@morning/core/records/record';
import { isBlank } from '@morning/core/text';
import { personKey } from '@morning/core/thankful/people';
import { searchText, writtenThankYous } from '@morning/core/thankful/search';
import type { SqlValue } from './session';

/** The `thanked` column is a JSON list of these. */
export type Thanked = [key: string, name: string];

/** Copies of what queries filter on, written with the record so that they cannot drift. */
export function derivedColumns(record: JournalRecord): Record<string, SqlValue> {
  const evening = isKind(record, 'evening') ? bodyOf(record) : null;
  const morning = isKind(record, 'morning') || isKind(record, 'draft') ? bodyOf(record) : null;
  const thankYous = writtenThankYous(morning?.thankYous ?? []);
  const thanked = thankYous
    .filter(({ to }) => !isBlank(to))
    .map(({ to }): Thanked => [personKey(to), to]);
  return {
    live: Number(bodyOf(record) !== null),
    energy: evening?.energy ?? null,
    weather: evening?.weather ?? null,
    thanks: thankYous.map(searchText).join('\n') || null,
    thanked: thanked.length > 0 ? JSON.stringify(thanked) : null,
  };
}
