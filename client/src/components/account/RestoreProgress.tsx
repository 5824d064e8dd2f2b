import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { Text } from '@/components/ui/Text';
import { useColor } from '@/config/colors';
import type { Progress } from '@/features/sync/exchange';

export function RestoreProgress({ received, remaining }: Progress): ReactNode {
  const { t } = useTranslation();
  const percent = Math.floor((100 * received) / (received + remaining));
  return (
    <View className="gap-2">
      <Text variant="small">{t('account.backup.restoringAt', { percent })}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={t('account.backup.restoring')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <Bar
          progress={percent / 100}
          width={null}
          height={8}
          borderWidth={0}
          animated={false}
          color={useColor('leaf')}
          unfilledColor={useColor('edge')}
        />
      </View>
    </View>
  );
}
