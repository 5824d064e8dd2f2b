import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Points } from '@/components/ui/Points';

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
    <Card className="gap-4">
      <Points
        points={POINTS[name].map(([icon, point]) => ({
          icon,
          title: t(`onboarding.points.${point}.title`),
          detail: t(`onboarding.points.${point}.body`),
        }))}
      />
    </Card>
  );
}
