import Toast from 'react-native-toast-message';
import { shareText } from '@/device/shareText';
import { i18n } from '@/i18n';

/** Hands over the words alone: no date, name or mention of the app is added. */
export async function sendThanks(text: string): Promise<void> {
  try {
    if ((await shareText(text)) === 'copied')
      Toast.show({ type: 'info', text1: i18n.t('thankful.send.copied') });
  } catch {
    Toast.show({ type: 'error', text1: i18n.t('thankful.send.failed') });
  }
}
