import { startTransition, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useColor } from '@/config/colors';

type Props = { onSearch: (text: string) => void };

/** Holds its own text, so a keystroke is drawn before the list hears of it. */
export function SearchField({ onSearch }: Props): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');

  function change(next: string): void {
    setText(next);
    startTransition(() => onSearch(next));
  }

  return (
    <View className="flex-1 justify-center">
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={t('thankful.list.search')}
        placeholder={t('thankful.list.placeholder')}
        value={text}
        onChangeText={change}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={useColor('quiet')}
        cursorColor={useColor('leaf')}
        className="min-h-12 rounded-control border border-field-edge bg-card py-2 pr-12 pl-10 font-body text-base text-text focus:border-leaf"
      />
      <View className="pointer-events-none absolute left-3">
        <Icon name="search" size={18} />
      </View>
      {text !== '' && (
        <IconButton
          icon="x"
          label={t('thankful.list.clearSearch')}
          onPress={() => {
            change('');
            input.current?.focus();
          }}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
