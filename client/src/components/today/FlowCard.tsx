import type { TodayCard } from '@morning/core/journal/schedule';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { CardHeader, PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/i18n/dates';

const PARTS = {
  morning: { icon: 'sunrise', route: 'Ritual' },
  evening: { icon: 'moon', route: 'CloseOut' },
} as const;

type Wording = { status: string; body: string; action?: string };

type Props = { card: TodayCard; showDate: boolean; isNext: boolean };

export function FlowCard({ card, showDate, isNext }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, route } = PARTS[card.part];
  const title = t(`today.${card.part}.title`);
  const { status, body, action }: Wording =
    card.part === 'morning'
      ? t(`today.morning.${card.state}`, { returnObjects: true })
      : t(`today.evening.${card.state}`, { returnObjects: true });
  const date = showDate ? formatDate(card.date, 'weekdayDayMonth') : null;
  const locked = card.state === 'locked';

  return (
    <PressableCard
      aria-label={[title, date, status, action ?? body].filter(Boolean).join(', ')}
      disabled={locked}
      onPress={() => navigation.navigate(route, { date: card.date })}
    >
      {date && <Text variant="label">{date}</Text>}
      <CardHeader icon={icon} title={title} muted={locked}>
        {locked ? <Icon name="lock" size={16} /> : <Badge label={status} />}
      </CardHeader>
      <Text variant="small" tone="quiet">
        {body}
      </Text>
      {action && (
        <View
          className={`min-h-12 justify-center rounded-control px-4 py-2 ${isNext ? 'bg-leaf' : 'border border-field-edge'}`}
        >
          <Text variant="strong" tone={isNext ? 'on-leaf' : 'text'} className="text-center">
            {action}
          </Text>
        </View>
      )}
    </PressableCard>
  );
}
