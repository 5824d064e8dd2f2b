/** Resolves once this copy of the app is the only one using the journal. A phone runs just one. */
export async function claimJournal(): Promise<void> {}

export async function isJournalClaimedElsewhere(): Promise<boolean> {
  return false;
}

/** An installed app already opens offline and keeps its files. */
export function keepAvailableOffline(): void {}

export function retryLaunch(reopen: () => void): void {
  reopen();
}
