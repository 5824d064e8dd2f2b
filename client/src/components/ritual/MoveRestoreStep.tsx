import { TEXT_LIMITS } from '@morning/core/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormField } from '@/components/ui/FormField';
import { EXAMPLES } from '@/content/examples';
import { ExampleCard } from './ExampleCard';
import type { StepProps } from './stepProps';

export function MoveRestoreStep({ form }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ExampleCard deck="moveRestore" pairs={EXAMPLES.moveRestore} />
      <FormField
        form={form}
        name="moveRestore.move"
        next="moveRestore.restore"
        label={t('ritual.moveRestore.move')}
        limit={TEXT_LIMITS.move}
      />
      <FormField
        form={form}
        name="moveRestore.restore"
        onNext={Keyboard.dismiss}
        enterKeyHint="done"
        label={t('ritual.moveRestore.restore')}
        limit={TEXT_LIMITS.restore}
      />
    </>
  );
}
