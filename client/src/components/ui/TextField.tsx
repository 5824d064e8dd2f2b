import { countCharacters, fitsLimit, TEXT_LIMITS } from '@morning/core/text';
import { useId, useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { useColor } from '@/config/colors';
import { Text } from './Text';

/** The counter appears in the last tenth of the limit. */
const COUNTER_FROM = 0.9;

export type TextFieldProps = Omit<TextInputProps, 'value' | 'onChangeText' | 'maxLength'> & {
  /** The accessible name, shown above the field unless there is a `header`. */
  label: string;
  header?: ReactNode;
  value: string;
  onChangeText: (text: string) => void;
  /** In code points. Text past it is kept and counted, never cut. */
  limit?: number;
  error?: string;
  /** Read out by screen readers, unless there is an error or a counter to read. */
  hint?: string;
  /** Makes Return move on instead of starting a new line. */
  onNext?: () => void;
  ref?: Ref<TextInput>;
};

/** A field that grows with its text. Pass `multiline={false}` for a single line. */
export function TextField({
  label,
  header,
  value,
  onChangeText,
  limit = Infinity,
  error,
  hint,
  onNext,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const messageId = useId();
  const [refused, setRefused] = useState(false);
  const quiet = useColor('quiet');
  const leaf = useColor('leaf');

  const count = countCharacters(value);
  const excess =
    count > limit ? t('common.field.over', { count: count - limit, limit }) : undefined;
  const problem = refused ? t('common.field.refused') : (excess ?? error);
  const message =
    problem ??
    (count >= limit * COUNTER_FROM ? t('common.field.left', { count: limit - count }) : undefined);

  function change(text: string): void {
    const fits = fitsLimit(text, TEXT_LIMITS.draft);
    setRefused(!fits);
    if (fits) onChangeText(text);
  }

  return (
    <View className="gap-1.5">
      {header === undefined ? (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      ) : (
        header
      )}
      <TextInput
        aria-label={label}
        aria-invalid={problem !== undefined}
        aria-describedby={(message ?? hint) && messageId}
        accessibilityHint={message ?? hint}
        multiline
        scrollEnabled={false}
        autoComplete="off"
        value={value}
        onChangeText={change}
        placeholderTextColor={quiet}
        cursorColor={leaf}
        className={`min-h-12 rounded-control border bg-card px-3 py-3 font-body text-base text-text ${
          problem ? 'border-2 border-alert' : 'border-field-edge focus:border-leaf'
        }`}
        {...(onNext && {
          onSubmitEditing: onNext,
          enterKeyHint: 'next',
          // react-native-web knows only the older prop.
          ...(Platform.OS === 'web' ? { blurOnSubmit: true } : { submitBehavior: 'submit' }),
        })}
        {...props}
      />
      {hint && !message && (
        <Text id={messageId} aria-hidden className="hidden">
          {hint}
        </Text>
      )}
      {message && (
        <Text
          id={messageId}
          variant="small"
          tone={problem ? 'alert' : 'quiet'}
          role={problem ? 'alert' : undefined}
        >
          {message}
        </Text>
      )}
    </View>
  );
}
