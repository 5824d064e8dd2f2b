import type { ChatMessage, Evening, Morning, Settings } from '../journal/schemas';

/** What each kind of record holds. The comments name its key. */
export type Bodies = {
  /** The date. */
  morning: Morning;
  /** The date. */
  draft: Morning;
  /** The date. */
  evening: Evening;
  /** The setting's name. */
  setting: { value: Settings[keyof Settings] };
  /** The id of a thank-you that Today must not bring back. */
  muted: true;
  /** The message's id. */
  chat: ChatMessage;
};

export type Kind = keyof Bodies;

export const DAY_KINDS = ['morning', 'draft', 'evening'] as const;
export type DayKind = (typeof DAY_KINDS)[number];

export const KINDS: readonly Kind[] = [...DAY_KINDS, 'setting', 'muted', 'chat'];

/** One save. A `rev` always names the same content, and a null body is a tombstone. */
export type Version<K extends Kind = Kind> = {
  rev: string;
  updatedAt: number;
  body: Bodies[K] | null;
};

export type RecordId<K extends Kind = Kind> = { kind: K; key: string };

/** The unit of storage, sync and export. */
export type JournalRecord<K extends Kind = Kind> = RecordId<K> & {
  /** Every save that nobody has replaced, the winner first. */
  versions: Version<K>[];
  /** Every revision that a later save was written over, sorted. */
  replaces: string[];
};

export function recordName({ kind, key }: RecordId): string {
  return `${kind}/${key}`;
}

export function isKind<K extends Kind>(record: JournalRecord, kind: K): record is JournalRecord<K> {
  return record.kind === kind;
}

export function isDayRecord(record: JournalRecord): record is JournalRecord<DayKind> {
  return DAY_KINDS.some((kind) => kind === record.kind);
}

export function bodyOf<K extends Kind>(record: JournalRecord<K> | null): Bodies[K] | null {
  return record?.versions[0]?.body ?? null;
}

export function revsOf(record: JournalRecord | null): string[] {
  return record?.versions.map((version) => version.rev) ?? [];
}

/** What an editor that shows this record is about to write over. */
export function shownRevs(record: JournalRecord | null): string[] {
  return revsOf(record).slice(0, 1);
}
