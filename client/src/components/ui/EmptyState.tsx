import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

type Props = { icon: IconName; title: string; body?: string; children?: ReactNode };

export function EmptyState({ icon, title, body, children }: Props): ReactNode {
  return (
    <View className="gap-3 rounded-card border border-dashed border-field-edge px-5 py-10">
      <View className="size-14 items-center justify-center self-center rounded-full bg-tint">
        <Icon name={icon} color="leaf" size={24} />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {body && (
        <Text tone="quiet" className="text-center">
          {body}
        </Text>
      )}
      {children}
    </View>
  );
}
