import { MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from '@morning/core/file/format';
import { writeJournalFile } from '@morning/core/file/write';
import Toast from 'react-native-toast-message';
import { clock, localTime } from '@/device/clock';
import { files } from '@/device/files';
import { i18n } from '@/i18n';
import { journal } from '@/storage/journal';
import { handOutRecords } from '@/storage/transfer';

/** Offers the whole journal as a file. It tells the user of any trouble, and then returns false. */
export async function exportJournal(): Promise<boolean> {
  try {
    const text = writeJournalFile(await journal.run(handOutRecords), clock.now());
    const bytes = new TextEncoder().encode(text);
    await files.shareJson(`morning-journal-${localTime().date}.json`, bytes);
    if (bytes.length <= MAX_FILE_BYTES) return true;
    const text1 = i18n.t('settings.export.tooLarge', { limit: MAX_FILE_MEGABYTES });
    Toast.show({ type: 'error', text1, visibilityTime: 30_000 });
  } catch {
    Toast.show({ type: 'error', text1: i18n.t('settings.export.failed') });
  }
  return false;
}
