const RETRY_MS = 2_000;

type Unsaved = { value?: unknown; write: () => Promise<unknown>; followsOthers?: boolean };

// Outside any screen, so that a failing save goes on trying after its flow is left.
const unsaved = new Map<string, Unsaved>();
const listeners = new Set<() => void>();
let writing = false;
let failing = false;
let retry: ReturnType<typeof setTimeout> | undefined;

async function flush(): Promise<void> {
  if (writing) return;
  writing = true;
  clearTimeout(retry);
  // This also reaches what is added on the way. A write that fails holds up no other.
  for (const [key, entry] of unsaved) {
    if (entry.followsOthers && unsaved.keys().next().value !== key) continue;
    try {
      await entry.write();
      if (unsaved.get(key) === entry) unsaved.delete(key);
    } catch {
      // It stays in line.
    }
  }
  writing = false;
  const wasFailing = failing;
  failing = unsaved.size > 0;
  if (failing) retry = setTimeout(flush, RETRY_MS);
  if (failing !== wasFailing) listeners.forEach((listener) => listener());
}

function enqueue(key: string, entry: Unsaved): void {
  // Deleting first puts it last in line, so writes keep their order.
  unsaved.delete(key);
  unsaved.set(key, entry);
  void flush();
}

/** Writes now, or as soon as storage allows. A newer value for the key takes its place. */
export function autosave(key: string, value: unknown, write: Unsaved['write']): void {
  enqueue(key, { value, write });
}

/** Writes once everything that is waiting now has been saved. */
export function afterAutosave(key: string, write: Unsaved['write']): void {
  enqueue(key, { write, followsOthers: true });
}

/** A value that is newer than what storage holds. */
export function unsavedValue<T>(key: string): T | undefined {
  return unsaved.get(key)?.value as T | undefined;
}

/** Runs a write that makes the drafts under a prefix obsolete. If it fails, they are kept. */
export async function supersede<T>(keyPrefix: string, write: () => Promise<T>): Promise<T> {
  const obsolete = [...unsaved].filter(([key]) => key.startsWith(keyPrefix));
  obsolete.forEach(([key]) => unsaved.delete(key));
  try {
    return await write();
  } catch (error) {
    obsolete
      .filter(([key]) => !unsaved.has(key))
      .forEach(([key, entry]) => unsaved.set(key, entry));
    throw error;
  } finally {
    void flush();
  }
}

export function isAutosaveFailing(): boolean {
  return failing;
}

export function onAutosaveStatus(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
