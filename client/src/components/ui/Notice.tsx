import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  info: { box: 'border-edge bg-tint', icon: 'info', color: 'quiet', role: 'status' },
  error: { box: 'border-alert bg-card', icon: 'alert-circle', color: 'alert', role: 'alert' },
} as const;

type Props = { message: string; variant?: keyof typeof VARIANTS; children?: ReactNode };

export function Notice({ message, variant = 'info', children }: Props): ReactNode {
  const { box, icon, color, role } = VARIANTS[variant];
  return (
    <View className={`gap-2 rounded-control border p-3 ${box}`}>
      <View className="flex-row items-center gap-2.5">
        <Icon name={icon} color={color} size={18} />
        <Text variant="small" role={role} aria-live="polite" className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
