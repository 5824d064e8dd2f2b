import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { deliver } from '@/features/companion/deliver';
import { reportReply } from '@/features/companion/useChat';
import type { ChatItem } from '@/features/companion/useChat';
import { useAppDispatch } from '@/features/store/hooks';
import { ExchangeRow } from './ExchangeRow';
import { useNewestInView } from './useNewestInView';

type Props = {
  items: ChatItem[];
  online: boolean;
  /** Stands after the newest message. */
  end: ReactNode;
  onNearOldest: () => void;
};

/** Inverted, so it rests at the newest message whatever the keyboard or an older page does. */
export function MessageList({ items, online, end, onNearOldest }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { list, onListLayout, onEndLayout, onAnswerLayout } = useNewestInView(items[0]);
  const [reporting, setReporting] = useState<string | null>(null);

  function report(): void {
    if (reporting) void dispatch(reportReply(reporting));
    setReporting(null);
  }

  return (
    <>
      <FlatList
        ref={list}
        onLayout={onListLayout}
        inverted
        role="group"
        aria-label={t('companion.chat.label')}
        tabIndex={0}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ExchangeRow
            item={item}
            previous={items[index + 1]}
            online={online}
            onRetry={(message) => void dispatch(deliver(message))}
            onReport={setReporting}
            onAnswerLayout={index === 0 ? onAnswerLayout : undefined}
          />
        )}
        windowSize={7}
        onEndReached={onNearOldest}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={<View onLayout={onEndLayout}>{end}</View>}
        ListFooterComponent={
          items.length > 0 ? null : (
            <View className="gap-1 py-3">
              <Text variant="heading">{t('companion.chat.emptyTitle')}</Text>
              <Text tone="quiet">{t('companion.chat.emptyBody')}</Text>
            </View>
          )
        }
      />
      <Dialog
        open={reporting !== null}
        title={t('companion.report.title')}
        body={t('companion.report.body')}
        onDismiss={() => setReporting(null)}
      >
        <Button label={t('companion.report.confirm')} onPress={report} />
      </Dialog>
    </>
  );
}
