import { MIN_DAYS } from '@morning/core/patterns/thresholds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ProgressBar } from '@/components/ui/ProgressBar';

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
      <ProgressBar
        label={t('patterns.progress.label')}
        value={loggedDays}
        max={MIN_DAYS}
        valueText={count}
      />
      <Text tone="quiet">{t('patterns.progress.body', { total: MIN_DAYS })}</Text>
    </Card>
  );
}
