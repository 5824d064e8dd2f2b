import type { Kind } from '@morning/core/records/record';
import type { Database } from '@/storage/database';

export type Announcer = {
  hold: (kind: Kind) => void;
  /** Tells the screens each time the number of records received has doubled. */
  received: (total: number) => Promise<void>;
  flush: () => Promise<void>;
};

/**
 * The streak and Patterns read the whole journal again after a change. Doing that for every page
 * would make a restore's time grow with the square of its size.
 */
export function createAnnouncer(journal: Pick<Database, 'run'>): Announcer {
  const held = new Set<Kind>();
  let nextAt = 0;

  async function flush(): Promise<void> {
    if (held.size > 0) await journal.run(async ({ announce }) => held.forEach(announce));
    held.clear();
  }

  return {
    hold: (kind) => void held.add(kind),
    async received(total) {
      if (total < nextAt) return;
      nextAt = 2 * total;
      await flush();
    },
    flush,
  };
}
