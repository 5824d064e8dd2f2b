export type PickedFile = { size: number; read: () => Promise<Uint8Array> };

export type Files = {
  /** Opens the share sheet on a phone, and downloads in a browser. */
  shareJson: (name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Lends the file that the user chooses to `take`. Null if they choose none. */
  pick: <T>(take: (file: PickedFile) => Promise<T>) => Promise<T | null>;
  /** Removes the copies that sharing and picking leave in the app's cache. */
  removeCopies: () => void;
};
