import { STILLNESS_MODES } from '@morning/core/journal/entries';
import { UNTIMED_STILLNESS } from '@morning/core/journal/newEntry';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { EXAMPLES } from '@/content/examples';
import { ExampleCard } from './ExampleCard';
import type { StepProps } from './stepProps';
import { StillnessTimer } from './StillnessTimer';

export function StillnessStep({ form, stillness, onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  const session = useWatch({ control: form.control, name: 'stillness' }) ?? UNTIMED_STILLNESS;
  return (
    <>
      <ChoiceGroup
        layout="grid"
        label={t('ritual.stillness.mode')}
        choices={STILLNESS_MODES.map((value) => ({
          value,
          label: t(`ritual.stillness.modes.${value}.name`),
        }))}
        value={session.mode}
        onChange={(mode) => stillness.choose({ mode })}
      />
      <StillnessTimer session={session} controls={stillness} onSkip={onNext} />
      <ExampleCard deck="stillness" pairs={EXAMPLES.stillness} />
    </>
  );
}
