import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './files.types';

const EXPORTS = 'exports';
/** Where expo-document-picker copies the chosen file. */
const PICKED = 'DocumentPicker';

export function removeCacheFolder(name: string): void {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

export const files: Files = {
  async shareJson(name, bytes) {
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    // The receiving app may go on reading after this returns, so the file stays for now.
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pick(take) {
    // Any type: mail and chat apps often relabel JSON, and a filter would grey it out.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    try {
      const file = new File(asset.uri);
      return await take({ size: file.size, read: () => file.bytes() });
    } finally {
      removeCacheFolder(PICKED);
    }
  },

  removeCopies: () => [EXPORTS, PICKED].forEach(removeCacheFolder),
};
