import type { JournalRecord } from '@morning/core/records/record';
import { selectRecords } from './records';
import type { Session } from './session';

/** Every record. Their revisions are about to leave the device, so none stays private. */
export async function handOutRecords(session: Session): Promise<JournalRecord[]> {
  await session.run('UPDATE records SET private_rev = NULL WHERE private_rev IS NOT NULL');
  return selectRecords(session, '1 ORDER BY kind, key');
}
