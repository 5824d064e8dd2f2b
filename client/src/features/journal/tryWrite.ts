import Toast from 'react-native-toast-message';
import { i18n } from '@/i18n';

/** Waits for a write, and tells the user when it failed. */
export async function tryWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    Toast.show({ type: 'error', text1: i18n.t('common.storage.writeFailed') });
    return false;
  }
}
