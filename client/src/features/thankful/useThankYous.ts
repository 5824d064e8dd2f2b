import type { Person } from '@morning/core/thankful/people';
import type { ThankYouFilter } from '@morning/core/thankful/search';
import { useMemo } from 'react';
import { journalApi } from '@/features/journal/journalApi';
import type { ReadFailure } from '@/features/journal/journalApi';
import type { Query } from '@/features/journal/query';
import { journal } from '@/storage/journal';
import { findThankYous, NEWEST, readPeople } from '@/storage/thankYous';
import type { ThankfulDay, ThankYouPage } from '@/storage/thankYous';

/** A day as the list shows it. `needle` is the search that found it. */
export type FoundDay = ThankfulDay & { needle: string; startsMonth: boolean };

/** The last answer stays on screen while the next is sought, so it names its own filter. */
export type Found = { days: FoundDay[]; filter: ThankYouFilter };

type Page = ThankYouPage & { filter: ThankYouFilter };

/** `fromJournal`, for a read that takes more than one turn. */
function asResult<T>(read: Promise<T>): Promise<{ data: T } | { error: ReadFailure }> {
  return read.then(
    (data) => ({ data }),
    () => ({ error: 'unreadable' }),
  );
}

const { useThankYousInfiniteQuery, usePeopleQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    thankYous: build.infiniteQuery<Page, ThankYouFilter, string>({
      infiniteQueryOptions: { initialPageParam: NEWEST, getNextPageParam: ({ next }) => next },
      // A search that the next keystroke made obsolete is aborted, and stops after its turn.
      queryFn: ({ queryArg: filter, pageParam }, { signal }) =>
        asResult<Page>(
          findThankYous(journal, filter, pageParam, signal).then((page) => ({ ...page, filter })),
        ),
      providesTags: ['morning', 'draft'],
    }),
    people: build.query<Person[], void>({
      queryFn: (_, { signal }) => asResult(readPeople(journal, signal)),
      providesTags: ['morning', 'draft'],
    }),
  }),
});

function joinPages(pages: Page[]): Found {
  const { filter } = pages[0]!;
  const days = pages
    .flatMap((page) => page.days)
    .map((day, index, all) => ({
      ...day,
      needle: filter.needle,
      startsMonth: day.date.slice(0, 7) !== all[index - 1]?.date.slice(0, 7),
    }));
  return { days, filter };
}

export function useThankYous(filter: ThankYouFilter): Query<Found> & { loadMore: () => void } {
  const { data, error, refetch, fetchNextPage, hasNextPage } = useThankYousInfiniteQuery(filter);
  const found = useMemo(() => data && joinPages(data.pages), [data]);
  return { data: found, error, refetch, loadMore: () => void (hasNextPage && fetchNextPage()) };
}

export function usePeople(): Query<Person[]> {
  return usePeopleQuery();
}
