import { openDatabaseAsync } from 'expo-sqlite';
import { v4 as uuid } from 'uuid';
import { clock } from '@/device/clock';
import { claimJournal } from '@/device/hosting';
import { createDatabase } from './database';

export const JOURNAL_FILE = 'journal.db';

export const journal = createDatabase({
  async open() {
    await claimJournal();
    return openDatabaseAsync(JOURNAL_FILE);
  },
  now: () => clock.now(),
  newId: () => uuid(),
});
