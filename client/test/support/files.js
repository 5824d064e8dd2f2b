/* global jest, beforeEach */
import { Buffer } from 'node:buffer';

/** The app's cache, as a map from address to bytes. */
export const cache = new Map();
/** What the share sheet was handed, the latest last. */
export const shared = [];
let chosen = null;

beforeEach(() => {
  cache.clear();
  shared.length = 0;
  chosen = null;
});

/** What the user will choose in the next file picker. Without it they cancel. */
export function chooseFile(content) {
  chosen = Buffer.from(content);
}

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }
  get contents() {
    return [...cache.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents.length > 0;
  }
  create() {}
  delete() {
    if (!this.exists) throw new Error('Nothing to delete');
    this.contents.forEach((uri) => cache.delete(uri));
  }
}

class File extends Entry {
  get size() {
    return cache.get(this.uri).length;
  }
  write(content) {
    cache.set(this.uri, Buffer.from(content));
  }
  async bytes() {
    return new Uint8Array(cache.get(this.uri));
  }
  async text() {
    return cache.get(this.uri).toString();
  }
}

class Directory extends Entry {
  list() {
    return this.contents.map((uri) => new File(uri));
  }
}

export const fileSystem = { File, Directory, Paths: { cache: new Directory('file:///cache') } };

export const sharing = {
  shareAsync: jest.fn(async (uri) => void shared.push({ uri, text: cache.get(uri).toString() })),
};

export const documentPicker = {
  async getDocumentAsync() {
    if (!chosen) return { canceled: true, assets: null };
    const uri = 'file:///cache/DocumentPicker/chosen.json';
    cache.set(uri, chosen);
    chosen = null;
    return { canceled: false, assets: [{ uri }] };
  },
};
