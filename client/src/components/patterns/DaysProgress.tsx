import { MIN_DAYS } from '@morning/core/patterns/thresholds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useColor } from '@/config/colors';

type Props = { loggedDays: number };

export function DaysProgress({ loggedDays }: Props): ReactNode {
  const { t } = useTranslation();
  const count = t('patterns.progress.count', { done: loggedDays, total: MIN_DAYS });
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="label">{t('patterns.progress.label')}</Text>
        <Text variant="numeral">{count}</Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('patterns.progress.label')}
        aria-valuemin={0}
        aria-valuemax={MIN_DAYS}
        aria-valuenow={loggedDays}
        aria-valuetext={count}
      >
        <Bar
          progress={loggedDays / MIN_DAYS}
          animated={false}
          width={null}
          height={10}
          borderRadius={5}
          borderWidth={0}
          color={useColor('leaf')}
          unfilledColor={useColor('edge')}
        />
      </View>
      <Text tone="quiet">{t('patterns.progress.body', { total: MIN_DAYS })}</Text>
    </Card>
  );
}
