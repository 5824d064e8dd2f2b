const LOCK = 'morning-journal';

let held = false;
let claim: Promise<void> | undefined;

/** Only one tab can open the database. The lock passes to the next when this one closes. */
export function claimJournal(): Promise<void> {
  claim ??= new Promise((resolve) => {
    void navigator.locks.request(LOCK, () => {
      held = true;
      resolve();
      return new Promise(() => {});
    });
  });
  return claim;
}

export async function isJournalClaimedElsewhere(): Promise<boolean> {
  const { pending = [] } = await navigator.locks.query();
  return !held && pending.some(({ name }) => name === LOCK);
}

export function keepAvailableOffline(): void {
  // Without this a browser that is short of space may evict the journal.
  void navigator.storage.persist();
  // Private windows may refuse a service worker, and the app works online without one.
  if (!__DEV__) navigator.serviceWorker.register('/sw.js').catch(() => {});
}

/** expo-sqlite's worker never recovers from a failed start, so only a new page can try again. */
export function retryLaunch(): void {
  location.reload();
}
