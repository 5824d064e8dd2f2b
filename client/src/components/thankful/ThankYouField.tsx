import type { Morning } from '@morning/core/journal/schemas';
import { TEXT_LIMITS } from '@morning/core/text';
import { useState } from 'react';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField } from '@/components/ui/FormField';
import type { Lens } from '@/content/lenses';
import { FieldHeader } from './FieldHeader';
import { ToField } from './ToField';

type Props = {
  form: UseFormReturn<Morning>;
  index: 0 | 1 | 2;
  /** Null when lenses are off, and undefined until that is known. */
  lens: Lens | null | undefined;
  /** The example on screen is this field's. */
  current: boolean;
  onEnter: () => void;
  onSwap: () => void;
  onNext: () => void;
};

export function ThankYouField({
  form,
  index,
  lens,
  current,
  onEnter,
  onSwap,
  onNext,
}: Props): ReactNode {
  const { t } = useTranslation();
  const name = `thankYous.${index}.text` as const;
  const toName = `thankYous.${index}.to` as const;
  const position = index + 1;
  const [to, setTo] = useState<'closed' | 'kept' | 'asked'>(() =>
    form.getValues(toName) === '' ? 'closed' : 'kept',
  );

  function toggleTo(): void {
    if (to === 'closed') return setTo('asked');
    form.setValue(toName, '');
    setTo('closed');
  }

  return (
    <View>
      <FieldHeader
        position={position}
        lens={lens}
        current={current}
        hasTo={to !== 'closed'}
        onSwap={onSwap}
        onToggleTo={toggleTo}
      />
      <FormField
        form={form}
        name={name}
        label={t('ritual.thankful.field', { position })}
        header={null}
        limit={TEXT_LIMITS.thankYou}
        onFocus={onEnter}
        onNext={onNext}
        hint={lens ? t('thankful.lens.hint', { lens: t(`thankful.lenses.${lens}`) }) : undefined}
      />
      {to !== 'closed' && (
        <ToField
          form={form}
          name={toName}
          position={position}
          autoFocus={to === 'asked'}
          onFocus={onEnter}
          onDone={() => (form.getValues(name) === '' ? form.setFocus(name) : onNext())}
          onPicked={() => form.setFocus(name)}
        />
      )}
    </View>
  );
}
