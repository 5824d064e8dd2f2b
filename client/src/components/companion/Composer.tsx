import { TEXT_LIMITS } from '@morning/core/text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useComposer } from '@/features/companion/useComposer';

/** A longer message scrolls in its field, which leaves the chat some room above the keyboard. */
const MAX_SHARE_OF_WINDOW = 0.22;

type Props = { kept: string; disabled: boolean; waiting: boolean };

export function Composer({ kept, disabled, waiting }: Props): ReactNode {
  const { t } = useTranslation();
  const { text, sendable, change, send } = useComposer(kept);
  const maxHeight = useWindowDimensions().height * MAX_SHARE_OF_WINDOW;
  return (
    <View className="flex-row items-end gap-2">
      <View className={`flex-1 ${disabled ? 'opacity-60' : ''}`}>
        <TextField
          label={t('companion.chat.field')}
          header={null}
          placeholder={t('companion.chat.field')}
          value={text}
          onChangeText={change}
          limit={TEXT_LIMITS.message}
          editable={!disabled}
          aria-disabled={disabled}
          scrollEnabled
          style={{ maxHeight }}
        />
      </View>
      <IconButton
        icon="send"
        variant="primary"
        label={t('companion.chat.send')}
        disabled={disabled || waiting || !sendable}
        onPress={send}
      />
    </View>
  );
}
