import { confirmsNoCharge } from '@morning/core/api/errors';
import { useMemo } from 'react';
import Toast from 'react-native-toast-message';
import { postReport } from '@/api/companion';
import { withSession } from '@/features/account/withSession';
import { fromJournal, journalApi } from '@/features/journal/journalApi';
import type { Query } from '@/features/journal/query';
import { useAppSelector } from '@/features/store/hooks';
import type { AppThunk } from '@/features/store/store';
import { i18n } from '@/i18n';
import { CHAT_END, CHAT_PAGE, readExchanges } from '@/storage/chat';
import type { ChatCursor, Exchange } from '@/storage/chat';
import { selectAttempts } from './attemptsSlice';
import type { Attempt } from './attemptsSlice';

const EXPLAINED = [
  'no_credits',
  'model_failed',
  'companion_unavailable',
  'rate_limited',
  'invalid_request',
  'too_large',
  'storage',
  'noConsent',
] as const satisfies Attempt[];

export type Delivery =
  | { status: 'sent' | 'sending' }
  | { status: 'failed'; cause: (typeof EXPLAINED)[number] | 'unknown'; uncharged: boolean };

export type ChatItem = Exchange & Delivery;

/** A message with no reply and no attempt was cut off by a restart, or came from another device. */
function deliveryOf({ reply }: Exchange, attempt: Attempt | undefined): Delivery {
  if (reply) return { status: 'sent' };
  if (attempt === 'sending' || attempt === 'answered') return { status: 'sending' };
  const cause = EXPLAINED.find((explained) => explained === attempt) ?? 'unknown';
  return { status: 'failed', cause, uncharged: confirmsNoCharge(attempt) };
}

const { useChatInfiniteQuery } = journalApi.injectEndpoints({
  endpoints: (build) => ({
    chat: build.infiniteQuery<Exchange[], void, ChatCursor>({
      infiniteQueryOptions: {
        initialPageParam: CHAT_END,
        getNextPageParam: (page) => page[CHAT_PAGE - 1],
      },
      queryFn: ({ pageParam }) => fromJournal((session) => readExchanges(session, pageParam)),
      providesTags: ['chat'],
    }),
  }),
});

/** Newest first. */
export function useChat(): Query<ChatItem[]> & { loadOlder: () => void } {
  const { data, error, refetch, fetchNextPage, hasNextPage } = useChatInfiniteQuery();
  const attempts = useAppSelector(selectAttempts);
  const items = useMemo(
    () => data?.pages.flat().map((one) => ({ ...one, ...deliveryOf(one, attempts[one.id]) })),
    [data, attempts],
  );
  return { data: items, error, refetch, loadOlder: () => void (hasNextPage && fetchNextPage()) };
}

export function reportReply(messageId: string): AppThunk<Promise<void>> {
  return (dispatch) =>
    dispatch(withSession((session) => postReport(session, { messageId }))).then(
      () => Toast.show({ type: 'info', text1: i18n.t('companion.report.done') }),
      () => Toast.show({ type: 'error', text1: i18n.t('companion.report.failed') }),
    );
}
