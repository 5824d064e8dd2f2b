import { syncRequestSchema } from '@morning/core/api/schemas';
import type { SyncResponse } from '@morning/core/api/sync';
import type { Context } from '../services/context';
import { sqlSyncStore } from '../services/sync/store';
import { sync } from '../services/sync/sync';
import type { Handler } from './request';

export function postSync({ pool }: Context): Handler<SyncResponse> {
  return async (req, res) => {
    const { caller, head } = res.locals;
    const store = sqlSyncStore(pool, caller.accountId);
    res.json(await sync(store, head, syncRequestSchema.parse(req.body)));
  };
}
