import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLedger } from '@/features/credits/useLedger';
import { formatDate } from '@/i18n/dates';

const COUNTS = ['credits', 'carried', 'unlimited', 'uncharged'] as const;

export function CreditUse(): ReactNode {
  const { t } = useTranslation();
  const { data: days, error, refetch } = useLedger();

  if (error) {
    return (
      <Notice message={t('companion.ledger.failed')}>
        <Button variant="secondary" label={t('common.retry')} onPress={refetch} />
      </Notice>
    );
  }
  if (!days) return <Spinner />;
  if (days.length === 0) return <Text variant="small">{t('companion.ledger.empty')}</Text>;
  return days.map((day) => {
    const uses = COUNTS.filter((name) => day[name] > 0)
      .map((name) => t(`companion.ledger.${name}`, { count: day[name] }))
      .join(', ');
    return (
      <View key={day.date} className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="smallStrong">{formatDate(day.date, 'dayMonth')}</Text>
        <Text variant="small" tone="quiet" className="shrink">
          {day.partial ? t('companion.ledger.atLeast', { uses }) : uses}
        </Text>
      </View>
    );
  });
}
