import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';

const VARIANTS = {
  plain: { box: 'active:bg-tint', color: 'quiet' },
  outlined: { box: 'border border-field-edge active:bg-tint', color: 'text' },
  primary: { box: 'bg-leaf active:opacity-80', color: 'on-leaf' },
} as const;

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  disabled?: boolean;
  className?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
  className = '',
}: Props): ReactNode {
  const { box, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`size-12 items-center justify-center rounded-control ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon name={icon} color={color} size={22} />
    </Pressable>
  );
}
