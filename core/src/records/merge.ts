import type { Bodies, JournalRecord, Kind, RecordId, Version } from './record';

/** Writing comes before a tombstone that never saw it, then the newest, then the greater rev. */
function winnerFirst(a: Version, b: Version): number {
  return (
    Number(a.body === null) - Number(b.body === null) ||
    b.updatedAt - a.updatedAt ||
    (a.rev < b.rev ? 1 : -1)
  );
}

/**
 * The one merge for saves, sync and import, on the device and the server. Order, grouping and
 * repetition never change its result.
 */
export function mergeRecords<K extends Kind>(
  held: JournalRecord<K> | null,
  incoming: JournalRecord<K>,
): JournalRecord<K> {
  const replaces = new Set([...(held?.replaces ?? []), ...incoming.replaces]);
  const byRev = new Map(
    [...incoming.versions, ...(held?.versions ?? [])].map((version) => [version.rev, version]),
  );
  return {
    kind: incoming.kind,
    key: incoming.key,
    versions: [...byRev.values()].filter(({ rev }) => !replaces.has(rev)).sort(winnerFirst),
    replaces: [...replaces].sort(),
  };
}

/** Whether two merged states of one record are the same. */
export function sameState(a: JournalRecord | null, b: JournalRecord): boolean {
  const same = (x: string[], y: string[]): boolean =>
    x.length === y.length && x.every((rev, index) => rev === y[index]);
  const revs = (record: JournalRecord): string[] => record.versions.map(({ rev }) => rev);
  return a !== null && same(revs(a), revs(b)) && same(a.replaces, b.replaces);
}

export type Save<K extends Kind> = RecordId<K> & {
  body: Bodies[K] | null;
  rev: string;
  now: number;
  /** The revisions that the writer saw. Any other stays, as another version. */
  over: string[];
};

export function applySave<K extends Kind>(
  held: JournalRecord<K> | null,
  { kind, key, body, rev, now, over }: Save<K>,
): JournalRecord<K> {
  const versions = held?.versions ?? [];
  const updatedAt = Math.max(now, ...versions.map((version) => version.updatedAt + 1));
  const tombstones = versions
    .filter((version) => version.body === null)
    .map((version) => version.rev);
  return mergeRecords(held, {
    kind,
    key,
    versions: [{ rev, updatedAt, body }],
    replaces: [...over, ...tombstones],
  });
}
