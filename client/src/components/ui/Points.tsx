import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

type Props = { points: { icon: IconName; title: string; detail: string }[] };

export function Points({ points }: Props): ReactNode {
  return points.map(({ icon, title, detail }) => (
    <View key={title} className="flex-row gap-3">
      <View className="size-10 items-center justify-center rounded-full bg-tint">
        <Icon name={icon} color="leaf" size={18} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="quiet">
          {detail}
        </Text>
      </View>
    </View>
  ));
}
