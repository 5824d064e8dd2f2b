import type { Factor, PatternsReport } from '@morning/core/patterns/report';
import { MIN_DAYS } from '@morning/core/patterns/thresholds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDays } from './format';
import { HowTested } from './HowTested';

const ICONS = { moon: 'moon', daylight: 'sun', weather: 'cloud' } as const;

type Props = { factor: Factor; card: PatternsReport[Factor]; children?: ReactNode };

/** The frame that the three cards share. `children` follow the verdict. */
export function FactorCard({ factor, card, children }: Props): ReactNode {
  const { t } = useTranslation();
  const title = t(`patterns.${factor}.title`);

  return (
    <Card role="region" aria-label={title} className="pb-1.5">
      <CardHeader icon={ICONS[factor]} title={title} muted={!card.shown}>
        {card.shown ? (
          <Badge label={t(`patterns.strength.${card.label}`)} />
        ) : (
          <Text variant="small" tone="quiet">
            {formatDays(card.n)}
          </Text>
        )}
      </CardHeader>
      {!card.shown && (
        <View className="gap-1">
          <Text>{t('patterns.none')}</Text>
          {card.lack && (
            <Text variant="small" tone="quiet">
              {t(`patterns.lack.${card.lack}`, { total: MIN_DAYS })}
            </Text>
          )}
        </View>
      )}
      {children}
      <HowTested factor={factor} card={card} />
    </Card>
  );
}
