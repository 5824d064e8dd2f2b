import { planImport } from '@morning/core/file/plan';
import type { ImportPlan } from '@morning/core/file/plan';
import { recordName } from '@morning/core/records/record';
import type { JournalRecord } from '@morning/core/records/record';
import { mergeIncoming } from './incoming';
import { selectRecords, selectStored } from './records';
import type { Session } from './session';

const RECORDS_PER_STEP = 1_000;

/** Every record. Their revisions are about to leave the device, so none stays private. */
export async function handOutRecords(session: Session): Promise<JournalRecord[]> {
  // In the table's own order, which reads each page once.
  const stored = await selectStored(session, '1');
  if (stored.some(({ privateRev }) => privateRev))
    await session.run('UPDATE records SET private_rev = NULL WHERE private_rev IS NOT NULL');
  return stored.map(({ record }) => record);
}

export async function previewImport(
  session: Session,
  records: JournalRecord[],
): Promise<ImportPlan> {
  const held = new Map((await selectRecords(session, '1')).map((one) => [recordName(one), one]));
  return planImport(records, (id) => held.get(recordName(id)) ?? null);
}

/** Needs a transaction. It plans again, since a sync may have run since the preview. */
export async function importRecords(
  session: Session,
  records: JournalRecord[],
  onProgress: (share: number) => void = () => {},
): Promise<void> {
  const { changes } = await previewImport(session, records);
  for (let start = 0; start < changes.length; start += RECORDS_PER_STEP) {
    onProgress(start / changes.length);
    await mergeIncoming(session, changes.slice(start, start + RECORDS_PER_STEP), 'file');
  }
}
