import { mergeRecords, sameState } from '../records/merge';
import { bodyOf, DAY_KINDS, isDayRecord } from '../records/record';
import type { JournalRecord } from '../records/record';
import { adoptRecord } from './adopt';
import type { HeldLookup } from './adopt';

export const IMPORT_EFFECTS = [
  'added',
  'updated',
  'otherVersions',
  'removed',
  'unchanged',
  'settings',
  'messages',
  'muted',
] as const;

type Effect = (typeof IMPORT_EFFECTS)[number];

/** The first five count days, each day once. */
export type ImportSummary = Record<Effect, number>;
export type ImportPlan = { changes: JournalRecord[]; summary: ImportSummary };

type Step = { before: JournalRecord | null; after: JournalRecord | null };

const COUNTED_AS: Record<string, Effect> = {
  setting: 'settings',
  chat: 'messages',
  muted: 'muted',
};

const writingIn = (record: JournalRecord | null): string[] =>
  record?.versions.filter(({ body }) => body !== null).map(({ rev }) => rev) ?? [];

const showsOther = ({ before, after }: Step): boolean =>
  writingIn(before)[0] !== writingIn(after)[0];

function effectOnDay(steps: Step[]): Effect | null {
  const was = steps.some(({ before }) => bodyOf(before));
  const is = steps.some(({ after }) => bodyOf(after));
  if (!was) return is ? 'added' : null;
  if (!is) return 'removed';
  if (steps.some(showsOther)) return 'updated';
  const grew = steps.some(
    ({ before, after }) => writingIn(after).length > writingIn(before).length,
  );
  return grew ? 'otherVersions' : 'unchanged';
}

/** What importing these records would change. It reads, and writes nothing. */
export function planImport(records: JournalRecord[], heldAs: HeldLookup): ImportPlan {
  const summary = Object.fromEntries(IMPORT_EFFECTS.map((effect) => [effect, 0])) as ImportSummary;
  const changes: JournalRecord[] = [];
  const days = new Map<string, Record<string, JournalRecord>>();

  for (const record of records) {
    const before = heldAs(record);
    const after = mergeRecords(before, adoptRecord(record, heldAs));
    if (after.versions.length > 0 && !sameState(before, after)) changes.push(after);
    const counted = COUNTED_AS[record.kind];
    if (isDayRecord(record))
      days.set(record.key, { ...days.get(record.key), [record.kind]: after });
    else if (counted && showsOther({ before, after })) summary[counted] += 1;
  }

  for (const [key, merged] of days) {
    const effect = effectOnDay(
      DAY_KINDS.map((kind) => {
        const before = heldAs({ kind, key });
        return { before, after: merged[kind] ?? before };
      }),
    );
    if (effect) summary[effect] += 1;
  }
  return { changes, summary };
}
