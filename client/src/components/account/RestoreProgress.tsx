import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Progress } from '@/features/sync/exchange';

export function RestoreProgress({ received, remaining }: Progress): ReactNode {
  const { t } = useTranslation();
  const percent = Math.floor((100 * received) / (received + remaining));
  return (
    <View className="gap-2">
      <Text variant="small">{t('account.backup.restoringAt', { percent })}</Text>
      <ProgressBar label={t('account.backup.restoring')} value={percent} />
    </View>
  );
}
