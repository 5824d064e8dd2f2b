import { useRef } from 'react';
import type { RefObject } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';
import type { ChatItem } from '@/features/companion/useChat';

type OnLayout = (event: LayoutChangeEvent) => void;

type NewestInView = {
  list: RefObject<FlatList<ChatItem> | null>;
  onListLayout: OnLayout;
  onEndLayout: OnLayout;
  onAnswerLayout: OnLayout;
};

/** Brings each new answer into view. One too tall to fit shows its start, not its end. */
export function useNewestInView(newest: ChatItem | undefined): NewestInView {
  const answer = `${newest?.id} ${newest?.status}`;
  const list = useRef<FlatList<ChatItem>>(null);
  const shown = useRef(answer);
  const heights = useRef({ list: 0, end: 0 });

  return {
    list,
    onListLayout: ({ nativeEvent }) => void (heights.current.list = nativeEvent.layout.height),
    onEndLayout: ({ nativeEvent }) => void (heights.current.end = nativeEvent.layout.height),
    onAnswerLayout({ nativeEvent }) {
      if (shown.current === answer) return;
      shown.current = answer;
      const overflow = nativeEvent.layout.height + heights.current.end - heights.current.list;
      list.current?.scrollToOffset({ offset: Math.max(0, overflow), animated: false });
    },
  };
}
