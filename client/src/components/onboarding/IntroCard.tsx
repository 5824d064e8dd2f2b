import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

export const INTRO_CARDS = ['morning', 'evening', 'private'] as const;

const POINTS = {
  morning: [
    ['heart', 'thankful'],
    ['user', 'identity'],
    ['wind', 'stillness'],
    ['trending-up', 'moveRestore'],
  ],
  evening: [
    ['moon', 'closeOut'],
    ['calendar', 'streak'],
    ['activity', 'patterns'],
  ],
  private: [
    ['smartphone', 'device'],
    ['feather', 'unjudged'],
    ['cloud', 'backup'],
  ],
} as const satisfies Record<(typeof INTRO_CARDS)[number], [IconName, string][]>;

type Props = { name: (typeof INTRO_CARDS)[number] };

export function IntroCard({ name }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-5 py-5">
      {POINTS[name].map(([icon, point]) => (
        <View key={point} className="flex-row items-center gap-4">
          <View className="size-12 items-center justify-center rounded-full bg-tint">
            <Icon name={icon} color="leaf" size={22} />
          </View>
          <View className="flex-1">
            <Text variant="strong">{t(`onboarding.points.${point}.title`)}</Text>
            <Text variant="small" tone="quiet">
              {t(`onboarding.points.${point}.body`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
