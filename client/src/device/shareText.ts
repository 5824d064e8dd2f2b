import { Share } from 'react-native';

export async function shareText(text: string): Promise<'offered' | 'copied'> {
  await Share.share({ message: text });
  return 'offered';
}
