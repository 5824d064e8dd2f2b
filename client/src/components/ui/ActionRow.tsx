import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useColor } from '@/config/colors';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  plain: { icon: 'quiet', tone: 'text' },
  danger: { icon: 'alert', tone: 'alert' },
} as const;

type Props = {
  icon: IconName;
  label: string;
  hint?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** It leads to another screen. */
  opens?: boolean;
  busy?: boolean;
};

/** One of a card's actions. Its margin cancels the card's gap, so that rows read as a list. */
export function ActionRow({
  icon,
  label,
  hint,
  onPress,
  variant = 'plain',
  opens,
  busy,
}: Props): ReactNode {
  const look = VARIANTS[variant];
  const color = useColor(look.icon);
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={hint}
      disabled={busy}
      onPress={() => onPress()}
      className="-mb-3 min-h-13 flex-row items-center gap-2.5 border-t border-edge py-3 active:opacity-60"
    >
      <View className="w-5 items-center">
        {busy ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          <Icon name={icon} color={look.icon} size={18} />
        )}
      </View>
      <View className="flex-1">
        <Text variant="strong" tone={look.tone}>
          {label}
        </Text>
        {hint && (
          <Text variant="small" tone="quiet">
            {hint}
          </Text>
        )}
      </View>
      {opens && <Icon name="chevron-right" size={18} />}
    </Pressable>
  );
}
