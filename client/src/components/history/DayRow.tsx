import type { MorningStatus } from '@morning/core/journal/entries';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { DaySummary } from '@/features/history/useHistory';
import { formatDate } from '@/i18n/dates';

const ICONS: Record<MorningStatus, IconName> = {
  done: 'check-circle',
  in_progress: 'edit-3',
  not_started: 'moon',
};

type Props = { day: DaySummary };

export function DayRow({ day: { date, morningStatus, energy, preview } }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const energyText = energy === null ? null : t('history.energy', { level: energy });
  const name = [
    formatDate(date, 'full'),
    t(`history.status.${morningStatus}`),
    energyText,
    preview,
  ];
  return (
    <PressableCard
      aria-label={name.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Day', { date })}
      className="mb-3 gap-1.5"
    >
      <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-2">
        <View className="max-w-full flex-row items-center gap-2">
          <Icon
            name={ICONS[morningStatus]}
            color={morningStatus === 'done' ? 'leaf' : 'quiet'}
            size={18}
          />
          <Text variant="smallStrong" className="shrink">
            {formatDate(date, 'short')}
          </Text>
        </View>
        {energyText && <Badge label={energyText} />}
      </View>
      {preview !== '' && (
        <Text tone="quiet" numberOfLines={2}>
          {preview}
        </Text>
      )}
    </PressableCard>
  );
}
