import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useColor } from '@/config/colors';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './Text';

const FILLED = 'min-h-12 justify-center px-4 py-2';

const VARIANTS = {
  primary: { box: `${FILLED} bg-leaf active:opacity-80`, tone: 'on-leaf' },
  secondary: { box: `${FILLED} border border-field-edge bg-card active:bg-tint`, tone: 'text' },
  danger: { box: `${FILLED} border border-alert bg-card active:bg-tint`, tone: 'alert' },
  link: { box: 'min-h-11 min-w-11 active:opacity-60', tone: 'leaf' },
} satisfies Record<string, { box: string; tone: Tone }>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** A fuller name for screen readers. It must contain the label. */
  spokenLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  spokenLabel,
  className = '',
}: Props): ReactNode {
  const { box, tone } = VARIANTS[variant];
  const color = useColor(tone);
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center gap-2 rounded-control ${box} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={tone} size={16} />
      )}
      <Text
        variant={variant === 'link' ? 'smallStrong' : 'strong'}
        tone={tone}
        className={variant === 'link' ? 'shrink' : 'shrink text-center'}
      >
        {label}
      </Text>
    </Pressable>
  );
}
