import { WEATHER_TAGS } from '@morning/core/journal/entries';
import type { CloseOut } from '@morning/core/journal/schemas';
import { TEXT_LIMITS } from '@morning/core/text';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { ExampleCard } from '@/components/ritual/ExampleCard';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { FormField } from '@/components/ui/FormField';
import { Text } from '@/components/ui/Text';
import { WEATHER_ICONS } from '@/config/weatherIcons';
import { EXAMPLES } from '@/content/examples';
import type { CloseOutValues, OpenedCloseOut } from '@/features/closeOut/openCloseOut';
import { DoneToggle } from './DoneToggle';
import { EnergyCard } from './EnergyCard';

type Props = {
  form: UseFormReturn<CloseOutValues, unknown, CloseOut>;
  items: OpenedCloseOut['items'];
  onEnergyLayout: ViewProps['onLayout'];
};

export function CloseOutFields({ form, items, onEnergyLayout }: Props): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      {items &&
        (['move', 'restore'] as const).map((item) => (
          <Controller
            key={item}
            control={control}
            name={`${item}Done`}
            render={({ field }) => (
              <DoneToggle
                label={t(`ritual.moveRestore.${item}`)}
                text={items[item]}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      <View onLayout={onEnergyLayout}>
        <Controller
          control={control}
          name="energy"
          render={({ field, fieldState }) => (
            <EnergyCard
              value={field.value}
              onChange={field.onChange}
              missing={fieldState.invalid}
            />
          )}
        />
      </View>
      <Text variant="label" aria-hidden className="pt-1">
        {t('ritual.closeOut.weather')}
      </Text>
      <Controller
        control={control}
        name="weather"
        render={({ field }) => (
          <ChoiceGroup
            label={t('ritual.closeOut.weather')}
            choices={WEATHER_TAGS.map((value) => ({
              value,
              label: t(`common.weather.${value}`),
              icon: WEATHER_ICONS[value],
            }))}
            value={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <FormField
        form={form}
        name="line"
        label={t('ritual.closeOut.line')}
        limit={TEXT_LIMITS.line}
      />
      <ExampleCard deck="line" pairs={EXAMPLES.line} />
    </>
  );
}
