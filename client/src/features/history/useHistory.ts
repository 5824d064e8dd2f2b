import type { DateLabel } from '@morning/core/dates';
import type { Day } from '@morning/core/journal/day';
import type { MorningStatus } from '@morning/core/journal/entries';
import { DAY_KINDS } from '@morning/core/records/record';
import { useMemo } from 'react';
import { fromJournal, journalApi } from '@/features/journal/journalApi';
import type { Query } from '@/features/journal/query';
import { readDaysBefore } from '@/storage/days';

export type DaySummary = {
  date: DateLabel;
  morningStatus: MorningStatus;
  energy: number | null;
  preview: string;
};

const PAGE_DAYS = 40;
const AFTER_EVERY_DATE = '~';

function summarise({ date, morningStatus, morning, evening }: Day): DaySummary {
  return {
    date,
    morningStatus,
    energy: evening?.energy ?? null,
    preview: morning?.thankYous[0].text || (evening?.line ?? ''),
  };
}

const { useHistoryInfiniteQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    history: build.infiniteQuery<DaySummary[], void, string>({
      infiniteQueryOptions: {
        initialPageParam: AFTER_EVERY_DATE,
        getNextPageParam: (page) => page[PAGE_DAYS - 1]?.date,
      },
      queryFn: ({ pageParam }) =>
        fromJournal(async (session) =>
          (await readDaysBefore(session, pageParam, PAGE_DAYS)).map(summarise),
        ),
      providesTags: DAY_KINDS,
    }),
  }),
});

export function useHistory(): Query<DaySummary[]> & { loadMore: () => void } {
  const { data, error, refetch, fetchNextPage, hasNextPage } = useHistoryInfiniteQuery();
  const days = useMemo(() => data?.pages.flat(), [data]);
  return { data: days, error, refetch, loadMore: () => void (hasNextPage && fetchNextPage()) };
}
