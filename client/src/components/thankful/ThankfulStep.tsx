import { TEXT_LIMITS } from '@morning/core/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExampleCard } from '@/components/ritual/ExampleCard';
import type { StepProps } from '@/components/ritual/stepProps';
import { FormField } from '@/components/ui/FormField';
import { THANKFUL_EXAMPLES } from '@/content/thankfulExamples';

const FIELDS = ['thankYous.0.text', 'thankYous.1.text', 'thankYous.2.text'] as const;

export function ThankfulStep({ form }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ExampleCard deck="person" pairs={THANKFUL_EXAMPLES.person} />
      {FIELDS.map((name, index) => (
        <FormField
          key={name}
          form={form}
          name={name}
          next={FIELDS[index + 1]}
          label={t('ritual.thankful.field', { position: index + 1 })}
          limit={TEXT_LIMITS.thankYou}
        />
      ))}
    </>
  );
}
