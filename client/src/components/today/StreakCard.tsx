import type { DayMark, StreakSummary } from '@morning/core/streak';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Ember } from '@/components/ui/Ember';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/i18n/dates';

const MARKS: Record<DayMark, { ring: string; sign: ReactNode }> = {
  complete: { ring: 'bg-tint', sign: <Icon name="check" color="leaf" size={16} /> },
  forgiven: { ring: 'bg-tint', sign: <Ember size={16} /> },
  missed: { ring: 'border border-edge', sign: null },
  open: { ring: 'border border-dashed border-field-edge', sign: null },
};

type Props = { streak: StreakSummary };

export function StreakCard({ streak: { current, embers, week } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        <View
          accessible
          role="img"
          aria-label={t('today.streakSummary', { count: current })}
          className="min-w-2/5 grow"
        >
          <Text variant="label">{t('today.streak')}</Text>
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="numeral">{current}</Text>
            <Text variant="small" tone="quiet">
              {t('today.days', { count: current })}
            </Text>
          </View>
        </View>
        <View
          accessible
          role="img"
          aria-label={t('today.embersSummary', { held: embers })}
          className="min-w-2/5 grow"
        >
          <Text variant="label">{t('today.embers')}</Text>
          <View className="flex-row items-center gap-1">
            <Text variant="numeral">{embers}</Text>
            <Ember size={22} />
          </View>
        </View>
      </View>
      <View role="group" aria-label={t('today.week')} className="flex-row justify-between">
        {week.map(({ date, mark }) => (
          <View
            key={date}
            accessible
            role="img"
            aria-label={t(`today.marks.${mark}`, { date: formatDate(date, 'weekday') })}
            className="items-center gap-1"
          >
            <View className={`size-8 items-center justify-center rounded-full ${MARKS[mark].ring}`}>
              {MARKS[mark].sign}
            </View>
            <Text variant="label">{formatDate(date, 'weekdayInitial')}</Text>
          </View>
        ))}
      </View>
      <Text variant="small" tone="quiet">
        {t('today.embersExplained')}
      </Text>
    </Card>
  );
}
