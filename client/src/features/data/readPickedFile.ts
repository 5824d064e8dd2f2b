import { MAX_FILE_BYTES } from '@morning/core/file/format';
import { RefusedFile } from '@morning/core/file/problem';
import { readJournalFile } from '@morning/core/file/read';
import type { JournalFile } from '@morning/core/file/read';
import type { PickedFile } from '@/device/files.types';

function decode(bytes: Uint8Array): string {
  try {
    // As a stream, a file cut inside a character counts as cut off and not as wrongly encoded.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new RefusedFile({ cause: 'encoding' });
  }
}

export async function readPickedFile(file: PickedFile): Promise<JournalFile> {
  if (file.size > MAX_FILE_BYTES) throw new RefusedFile({ cause: 'tooLarge' });
  return readJournalFile(decode(await file.read()));
}
