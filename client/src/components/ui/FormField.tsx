import type { TextProblem } from '@morning/core/journal/schemas';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Valid> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> & {
  form: UseFormReturn<Values, unknown, Valid>;
  name: FieldPath<Values>;
  /** The field that Return moves to. */
  next?: FieldPath<Values>;
};

/** A text field bound to a form. A keystroke re-renders this field and nothing else. */
export function FormField<Values extends FieldValues, Valid>({
  form,
  name,
  next,
  ...props
}: Props<Values, Valid>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const isEmpty = error?.message === ('required' satisfies TextProblem);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={isEmpty ? t('common.field.required') : undefined}
      onNext={next && (() => form.setFocus(next))}
      {...props}
    />
  );
}
