import type { SyncResponse } from '@morning/core/api/sync';
import type { Context } from '../context';
import { push } from './push';
import type { SyncHead, SyncStore } from './store';

/** Null for a cursor that this account, as it now stands, cannot have issued. */
function positionOf(cursor: string, head: SyncHead): number | null {
  const [, epoch, seq] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
  return epoch === head.epoch && Number(seq) <= head.seq ? Number(seq) : null;
}

export async function sync(
  store: SyncStore,
  head: SyncHead,
  { since, changes }: { since: string | null; changes: unknown[] },
): Promise<SyncResponse> {
  const position = since === null ? 0 : positionOf(since, head);
  const { rejected, from, to, asSent } = await push(store, head.seq, changes);

  const hasEverything = position === from && asSent;
  const after = hasEverything ? to : (position ?? 0);
  const { rows, remaining } = hasEverything
    ? { rows: [], remaining: 0 }
    : await store.pageAfter(after);
  return {
    cursor: `${head.epoch}.${rows.at(-1)?.seq ?? after}`,
    changes: rows.map(({ json }) => JSON.parse(json)),
    remaining,
    rejected,
    reset: position === null,
  };
}

/** After a backup is restored: voids every cursor, so that each device sends all it has again. */
export function startNewEpoch({ prisma }: Pick<Context, 'prisma'>): Promise<number> {
  return prisma.$executeRaw`UPDATE "Account" SET epoch = gen_random_uuid()`;
}
