import type { DateLabel } from '@morning/core/dates';
import { otherVersions, takenAs } from '@morning/core/journal/otherVersions';
import type { OtherVersion } from '@morning/core/journal/otherVersions';
import { readDay } from './days';
import { saveRecord } from './records';
import type { Session } from './session';

/** A tombstone ranks below all writing, so what the day shows stays as it is. */
export async function discardVersion(
  session: Session,
  date: DateLabel,
  { kind, revs }: OtherVersion,
): Promise<void> {
  await saveRecord(session, { kind, key: date, body: null, over: revs });
}

/** What the day showed until now becomes the other version. Needs a transaction. */
export async function takeVersion(
  session: Session,
  date: DateLabel,
  { revs }: OtherVersion,
): Promise<void> {
  // Read afresh: a sync may have changed the day since it was drawn.
  const day = await readDay(session, date);
  const other = otherVersions(day).find((offered) =>
    offered.revs.some((rev) => revs.includes(rev)),
  );
  const taken = other && takenAs(day, other);
  if (!taken) return;
  await discardVersion(session, date, other);
  await saveRecord(session, { kind: taken.kind, key: date, body: taken.body, over: [] });
}
