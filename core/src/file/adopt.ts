import { mergeRecords } from '../records/merge';
import { bodyOf, isDayRecord, revsOf } from '../records/record';
import type { JournalRecord, RecordId } from '../records/record';
import { derivedRev, fingerprint, isDerivedRev } from './fingerprint';

export type HeldLookup = (id: RecordId) => JournalRecord | null;

/** The same writing under new revisions, which no tombstone here or in the cloud has replaced. */
function revive(record: JournalRecord, held: JournalRecord): JournalRecord {
  const tombstones = held.versions.filter(({ body }) => body === null).map(({ rev }) => rev);
  return {
    ...record,
    versions: record.versions
      .filter(({ body }) => body !== null)
      .map((version) => ({ ...version, rev: derivedRev(version.rev, revsOf(held)) })),
    replaces: [...record.replaces, ...revsOf(record), ...tombstones],
  };
}

/** Whether a deletion, and no newer writing, is what keeps the file's version out. */
function wasDeleted(record: JournalRecord, held: JournalRecord, heldAs: HeldLookup): boolean {
  const { rev, updatedAt } = record.versions[0]!;
  // Finish, too, retires a draft.
  const finished = record.kind === 'draft' && bodyOf(heldAs({ kind: 'morning', key: record.key }));
  return (
    isDayRecord(record) &&
    !finished &&
    held.replaces.includes(rev) &&
    (bodyOf(held) === null || held.versions[0]!.updatedAt < updatedAt)
  );
}

/** What to merge for one of a file's records, given what the device holds. */
export function adoptRecord(record: JournalRecord, heldAs: HeldLookup): JournalRecord {
  const held = heldAs(record);
  const [version] = record.versions;
  if (!held || !version?.body || revsOf(held).includes(version.rev)) return record;
  if (wasDeleted(record, held, heldAs)) return revive(record, held);
  if (!isDerivedRev(version.rev) || held.replaces.includes(version.rev)) return record;

  // What is left has no history of its own, or was edited by hand.
  const content = fingerprint(version.body);
  const known = held.versions.some(({ body }) => fingerprint(body) === content);
  if (known) return record.versions.length === 1 ? held : record;
  // Edits of one file share its time. Each is put a millisecond after the one imported before it.
  const latest = held.versions[0]!.updatedAt;
  if (latest < version.updatedAt || latest >= version.updatedAt + held.versions.length)
    return record;
  const edit = { ...version, rev: derivedRev(version.rev, latest), updatedAt: latest + 1 };
  return mergeRecords(record, { ...record, versions: [edit], replaces: [version.rev] });
}
