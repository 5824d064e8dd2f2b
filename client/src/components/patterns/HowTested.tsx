import type { Factor, PatternsReport } from '@morning/core/patterns/report';
import {
  MAX_P,
  MIN_DAYS,
  MIN_EFFECT,
  MIN_TAG_DAYS,
  STRONG_EFFECT,
} from '@morning/core/patterns/thresholds';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatFigure, formatP } from './format';

const CONDITIONS = ['days', 'size', 'chance'] as const;
const CAVEATS = ['stricter', 'comesAndGoes'] as const;
const THRESHOLDS = {
  days: MIN_DAYS,
  size: MIN_EFFECT,
  strong: STRONG_EFFECT,
  p: MAX_P,
  tagDays: MIN_TAG_DAYS,
};

type Props = { factor: Factor; card: PatternsReport[Factor] };

export function HowTested({ factor, card }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  return (
    <View className="-mt-2">
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-11 flex-row items-center gap-1.5 rounded-control active:opacity-60"
      >
        <Text variant="smallStrong" tone="leaf" className="shrink">
          {t('patterns.how.title')}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} color="leaf" size={16} />
      </Pressable>
      {open && (
        <View className="gap-3 pb-3">
          {card.shown && (
            <View className="flex-row flex-wrap gap-x-4 rounded-control bg-tint px-3 py-2">
              {[
                `n = ${card.n}`,
                'H' in card ? `H = ${formatFigure(card.H)}` : `ρ = ${formatFigure(card.effect)}`,
                formatP(card.p),
              ].map((figure) => (
                <Text key={figure} variant="smallStrong">
                  {figure}
                </Text>
              ))}
            </View>
          )}
          <Text variant="small">
            {t(`patterns.${factor}.test`, THRESHOLDS)} {t('patterns.how.conditions')}
          </Text>
          {CONDITIONS.map((condition, index) => (
            <View key={condition} className="flex-row gap-2">
              <Text variant="smallStrong" tone="leaf" className="min-w-3">
                {index + 1}
              </Text>
              <Text variant="small" className="flex-1">
                {t(`patterns.how.${condition}`, THRESHOLDS)}
              </Text>
            </View>
          ))}
          {CAVEATS.map((caveat) => (
            <Text key={caveat} variant="small" tone="quiet">
              {t(`patterns.how.${caveat}`)}
            </Text>
          ))}
          <Text variant="small" tone="quiet">
            {t(`patterns.${factor}.limit`)}
          </Text>
        </View>
      )}
    </View>
  );
}
