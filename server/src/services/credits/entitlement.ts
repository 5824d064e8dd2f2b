import { LEDGER_PAGE } from '@morning/core/api/entitlement';
import type { Entitlement, LedgerResponse } from '@morning/core/api/entitlement';
import type { Caller, Context } from '../context';
import { recheckPurchases } from './purchases';
import { entitlementOf, withWallet } from './wallet';

export async function readEntitlement(context: Context, caller: Caller): Promise<Entitlement> {
  await recheckPurchases(context, caller.accountId);
  return withWallet(context, caller, (locked) => entitlementOf(context, locked));
}

export async function readLedger(context: Context, caller: Caller): Promise<LedgerResponse> {
  const rows = await withWallet(context, caller, ({ tx, accountId }) =>
    tx.ledgerEntry.findMany({
      where: { accountId },
      omit: { accountId: true, messageId: true },
      orderBy: { id: 'desc' },
      take: LEDGER_PAGE,
    }),
  );
  return { entries: rows.map((row) => ({ ...row, id: Number(row.id) })) };
}
