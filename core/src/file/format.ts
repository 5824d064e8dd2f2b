import { DAY_KINDS } from '../records/record';
import type { Kind, RecordId } from '../records/record';

export const FILE_FORMAT = 'morning-journal';
export const FILE_VERSION = 1;
export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1_000_000;

export function isDayRecord({ kind }: RecordId): boolean {
  return (DAY_KINDS as readonly Kind[]).includes(kind);
}
