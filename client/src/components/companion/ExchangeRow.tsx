import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { Text } from '@/components/ui/Text';
import { localTime } from '@/device/clock';
import type { ChatItem } from '@/features/companion/useChat';
import { formatDate } from '@/i18n/dates';
import { Answer } from './Answer';
import type { AnswerProps } from './Answer';

type Props = AnswerProps & {
  previous: ChatItem | undefined;
  onAnswerLayout: ViewProps['onLayout'];
};

export function ExchangeRow({ previous, onAnswerLayout, ...answer }: Props): ReactNode {
  const { t } = useTranslation();
  const { text, createdAt, status } = answer.item;
  const { date, dayStartedAt } = useMemo(() => localTime(createdAt), [createdAt]);
  return (
    <View className="gap-3 pt-3">
      {(!previous || previous.createdAt < dayStartedAt) && (
        <Text variant="label" className="text-center">
          {formatDate(date, 'short')}
        </Text>
      )}
      <View className="max-w-[85%] self-end rounded-card bg-leaf px-4 py-3">
        <Text selectable tone="on-leaf" accessibilityHint={t('companion.chat.fromYou')}>
          {text}
        </Text>
      </View>
      <View aria-live="polite">
        <View key={status} onLayout={onAnswerLayout}>
          <Answer {...answer} />
        </View>
      </View>
    </View>
  );
}
