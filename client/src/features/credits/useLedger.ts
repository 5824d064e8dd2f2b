import { LEDGER_PAGE } from '@morning/core/api/entitlement';
import type { LedgerEntry } from '@morning/core/api/entitlement';
import type { DateLabel } from '@morning/core/dates';
import { getLedger } from '@/api/entitlement';
import { withSession } from '@/features/account/withSession';
import { journalApi } from '@/features/journal/journalApi';
import type { Query } from '@/features/journal/query';
import type { AppDispatch } from '@/features/store/store';

const SHOWN_DAYS = 5;

export type DayOfUse = {
  date: DateLabel;
  credits: number;
  unlimited: number;
  uncharged: number;
  carried: number;
  /** The server's page ended within this day, so there may be more. */
  partial: boolean;
};

function daysOfUse(entries: LedgerEntry[]): DayOfUse[] {
  const uses = entries.filter(({ reason }) => reason !== 'refill');
  const dates = [...new Set(uses.map(({ date }) => date))].sort().reverse();
  const spent = (lines: LedgerEntry[]) => lines.reduce((sum, { change }) => sum - change, 0);
  return dates.slice(0, SHOWN_DAYS).map((date) => {
    const lines = uses.filter((entry) => entry.date === date);
    const because = (reason: LedgerEntry['reason']) => lines.filter((one) => one.reason === reason);
    return {
      date,
      credits: spent(lines),
      unlimited: because('reply').filter(({ tier }) => tier !== 'free').length,
      uncharged: because('failed').length,
      carried: spent(because('carried')),
      partial: lines.some((line) => line === entries[LEDGER_PAGE - 1] && line.reason !== 'carried'),
    };
  });
}

const { useLedgerQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    ledger: build.query<DayOfUse[], void>({
      queryFn: (_arg, { dispatch }) =>
        (dispatch as AppDispatch)(withSession(getLedger)).then(
          ({ entries }) => ({ data: daysOfUse(entries) }),
          () => ({ error: 'unreadable' }),
        ),
    }),
  }),
});

/** The newest days on which the companion was used, from the server's ledger. */
export function useLedger(): Query<DayOfUse[]> {
  return useLedgerQuery();
}
