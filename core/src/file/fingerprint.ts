function withSortedKeys(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(withSortedKeys);
  const fields = value as Record<string, unknown>;
  return Object.keys(fields)
    .sort()
    .map((name) => [name, withSortedKeys(fields[name])]);
}

/**
 * Tells two contents of one record apart, whatever the order of their keys. It is 32-bit FNV-1a:
 * it guards no secret, and a cryptographic hash in JavaScript would dominate an export's time.
 */
export function fingerprint(value: unknown): string {
  const text = JSON.stringify(withSortedKeys(value));
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(36);
}

/** A revision that every device works out alike, so a repeated import adds nothing. */
export function derivedRev(...sources: unknown[]): string {
  return `file-${fingerprint(sources)}`;
}

export function isDerivedRev(rev: string): boolean {
  return rev.startsWith('file-');
}
