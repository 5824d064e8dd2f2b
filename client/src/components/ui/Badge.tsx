import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type Props = { label: string };

export function Badge({ label }: Props): ReactNode {
  return (
    <View className="rounded-full bg-tint px-3 py-1">
      <Text variant="smallStrong" tone="leaf">
        {label}
      </Text>
    </View>
  );
}
