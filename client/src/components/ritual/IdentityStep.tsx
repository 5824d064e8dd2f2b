import { TEXT_LIMITS } from '@morning/core/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';
import { EXAMPLES } from '@/content/examples';
import { ExampleCard } from './ExampleCard';
import type { StepProps } from './stepProps';

export function IdentityStep({ form, onNext }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ExampleCard deck="identity" pairs={EXAMPLES.identity} />
      <FormField
        form={form}
        name="identity.actingAs"
        next="identity.action"
        label={t('ritual.identity.actingAs')}
        limit={TEXT_LIMITS.actingAs}
      />
      <FormField
        form={form}
        name="identity.action"
        onNext={onNext}
        label={t('ritual.identity.action')}
        limit={TEXT_LIMITS.action}
      />
    </>
  );
}
