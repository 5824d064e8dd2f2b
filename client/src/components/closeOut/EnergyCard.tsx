import { ENERGY_LEVELS } from '@morning/core/journal/entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Slider } from './Slider';

type Props = { value: number | null; onChange: (value: number) => void; missing: boolean };

export function EnergyCard({ value, onChange, missing }: Props): ReactNode {
  const { t } = useTranslation();
  const unset = t('ritual.closeOut.energyUnset');
  return (
    <Card className={`gap-0 pb-2 ${missing ? 'border-alert' : ''}`}>
      <View aria-hidden className="min-h-9 flex-row flex-wrap items-center justify-between">
        <Text variant="label">{t('ritual.closeOut.energy')}</Text>
        {value === null ? (
          <Text variant="small" tone="quiet">
            {unset}
          </Text>
        ) : (
          <Text variant="numeral">{value}</Text>
        )}
      </View>
      <Slider
        label={t('ritual.closeOut.energy')}
        valueText={value?.toString() ?? unset}
        min={1}
        max={ENERGY_LEVELS.length}
        value={value}
        onChange={onChange}
      />
      <View className="flex-row justify-between">
        {ENERGY_LEVELS.map((level) => (
          <Pressable
            key={level}
            role="button"
            aria-label={t('ritual.closeOut.energyLevel', { level })}
            onPress={() => onChange(level)}
            className="min-h-11 w-11 items-center justify-center rounded-control active:bg-tint"
          >
            <Text
              variant={level === value ? 'smallStrong' : 'small'}
              tone={level === value ? 'leaf' : 'quiet'}
            >
              {level}
            </Text>
          </Pressable>
        ))}
      </View>
      {missing && (
        <Text variant="small" tone="alert" role="alert" className="pb-2">
          {t('ritual.closeOut.energyRequired')}
        </Text>
      )}
    </Card>
  );
}
