import { getDocumentAsync } from 'expo-document-picker';
import type { Files } from './files.types';

/** Long enough for any browser to have begun the download. */
const DOWNLOAD_START_MS = 10_000;

export const files: Files = {
  async shareJson(name, bytes) {
    const href = URL.createObjectURL(new Blob([bytes], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },

  async pick(take) {
    const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    URL.revokeObjectURL(uri);
    return take({ size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) });
  },

  removeCopies: () => {},
};
