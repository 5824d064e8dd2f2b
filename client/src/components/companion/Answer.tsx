import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ChatItem } from '@/features/companion/useChat';
import { Helplines } from './Helplines';

export type AnswerProps = {
  item: ChatItem;
  online: boolean;
  onRetry: (item: ChatItem) => void;
  onReport: (id: string) => void;
};

/** What stands under a message: its reply, the safety message, or why there is neither. */
export function Answer({ item, online, onRetry, onReport }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const { reply } = item;

  if (item.status === 'failed') {
    const cause = t(`companion.chat.failed.${item.cause}`);
    const message = item.uncharged ? `${cause} ${t('companion.chat.noCharge')}` : cause;
    return (
      <Notice variant="error" message={message}>
        <Button
          variant="secondary"
          icon="refresh-cw"
          label={t('common.retry')}
          disabled={!online}
          onPress={() => onRetry(item)}
        />
      </Notice>
    );
  }
  if (!reply) {
    return (
      <Card className="self-start py-3">
        <Text tone="quiet">{t('companion.chat.sending')}</Text>
      </Card>
    );
  }
  if (reply.safety) {
    return (
      <Card className="gap-2 border-leaf">
        <CardHeader icon="life-buoy" title={t('companion.help.title')} />
        <Text>{t('companion.help.safety')}</Text>
        <Helplines />
        <Text variant="small" tone="quiet">
          {t('companion.help.free')}
        </Text>
      </Card>
    );
  }
  return (
    <View className="flex-row items-end">
      <Card className="shrink py-3">
        <Text selectable accessibilityHint={t('companion.chat.fromCompanion')}>
          {reply.text}
        </Text>
      </Card>
      <Pressable
        role="button"
        aria-label={t('companion.report.open')}
        onPress={() => onReport(item.id)}
        className="size-12 items-center justify-center rounded-control active:bg-tint"
      >
        <Icon name="flag" size={14} />
      </Pressable>
    </View>
  );
}
