import { z } from 'zod';
import { dateSchema } from '../journal/schemas';
import { mergeRecords } from '../records/merge';
import type { JournalRecord } from '../records/record';
import { recordSchema } from '../records/schema';
import { derivedRev, fingerprint } from './fingerprint';
import { FILE_FORMAT, FILE_VERSION } from './format';
import { fieldName, parseOrRefuse, RefusedFile } from './problem';
import type { Place } from './problem';
import { fileDaySchema, fileRecordSchema, fileSchema } from './schema';
import type { FileRecord } from './schema';
import { dayParts, lacksParts, settingParts } from './shownParts';
import type { ShownPart } from './shownParts';

export type JournalFile = {
  records: JournalRecord[];
  /** How many mornings were marked done without all their parts. */
  unfinished: number;
};

const headerSchema = z.object({ format: z.literal(FILE_FORMAT), version: z.unknown().optional() });
const datedSchema = z.object({ date: dateSchema });

const nameOf = ({ kind, key }: { kind: string; key: string }): string => `${kind}/${key}`;

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new RefusedFile({ cause: 'empty' });
  try {
    return JSON.parse(text);
  } catch {
    throw new RefusedFile({ cause: /^\s*\{/.test(text) ? 'damaged' : 'notJournal' });
  }
}

function checkHeader(json: unknown): void {
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new RefusedFile({ cause: 'notJournal' });
  if (parseOrRefuse(z.int().min(1), header.version, { path: ['version'] }) > FILE_VERSION)
    throw new RefusedFile({ cause: 'newerVersion' });
}

/** Joins a record's history to its content. Null if the content was taken out of the file. */
function restoreRecord(
  entry: FileRecord,
  part: ShownPart | undefined,
  place: Place,
): JournalRecord | null {
  const { kind, key, others, replaces } = entry;
  const body = !part || (part.isDefault && entry.body === null) ? entry.body : part.body;
  if (body === undefined) return null;
  const given = [{ ...entry, body }, ...others];
  const record = parseOrRefuse(recordSchema, { kind, key, versions: given, replaces }, place);
  // A revision always names one content, so text edited in the file is a save on top of it.
  const edits = record.versions.filter(
    (version, index) => version.body !== null && fingerprint(version.body) !== given[index]!.check,
  );
  return mergeRecords(record, {
    ...record,
    versions: edits.map((edit) => ({
      rev: derivedRev(edit.rev, edit.body),
      updatedAt: edit.updatedAt + 1,
      body: edit.body,
    })),
    replaces: edits.map(({ rev }) => rev),
  });
}

function recordWithoutHistory({ kind, key, body, updatedAt }: ShownPart): JournalRecord {
  const rev = derivedRev(updatedAt, body);
  return { kind, key, versions: [{ rev, updatedAt, body }], replaces: [] };
}

/** Reads the whole of a journal file into records, or throws `RefusedFile`. */
export function readJournalFile(text: string): JournalFile {
  const json = parseJson(text);
  checkHeader(json);
  const file = parseOrRefuse(fileSchema, json);

  const parts = settingParts(file.settings ?? {}, file.exportedAt);
  const dates = new Set<string>();
  let unfinished = 0;
  for (const [index, given] of file.days.entries()) {
    const { date } = parseOrRefuse(datedSchema, given, { path: ['days', index] });
    if (dates.has(date)) throw new RefusedFile({ cause: 'repeated', field: 'date', date });
    dates.add(date);
    const day = parseOrRefuse(fileDaySchema, given, { date });
    unfinished += Number(lacksParts(day));
    parts.push(...dayParts(day));
  }

  const shown = new Map(parts.map((part) => [nameOf(part), part]));
  const listed = new Set<string>();
  const records: JournalRecord[] = [];
  for (const [index, given] of file.records.entries()) {
    const place = { path: ['records', index] };
    const entry = parseOrRefuse(fileRecordSchema, given, place);
    const name = nameOf(entry);
    if (listed.has(name)) throw new RefusedFile({ cause: 'invalid', field: fieldName(place.path) });
    listed.add(name);
    const record = restoreRecord(entry, shown.get(name), place);
    if (record) records.push(record);
  }

  const plain = parts.filter((part) => !listed.has(nameOf(part)) && !part.isDefault);
  return { records: [...records, ...plain.map(recordWithoutHistory)], unfinished };
}
