import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const VARIANTS = {
  offered: { box: 'border-edge bg-tint', tone: 'text', icon: null },
  chosen: { box: 'border-leaf bg-leaf', tone: 'on-leaf', icon: 'x' },
} as const;

type Props = {
  label: string;
  spokenLabel?: string;
  variant?: keyof typeof VARIANTS;
  onPress: () => void;
};

export function Chip({ label, spokenLabel, variant = 'offered', onPress }: Props): ReactNode {
  const { box, tone, icon } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      className={`min-h-11 max-w-full min-w-11 flex-row items-center justify-center gap-2 self-start rounded-card border px-4 py-1 active:opacity-70 ${box}`}
    >
      <Text variant="smallStrong" tone={tone} numberOfLines={2} className="shrink">
        {label}
      </Text>
      {icon && <Icon name={icon} color={tone} size={16} />}
    </Pressable>
  );
}
