import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { PressableProps, ViewProps } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

const CARD = 'gap-3 rounded-card border border-edge bg-card p-4';

/** Today's cards override nothing, so tailwind-merge stays off the launch path. */
function cardClass(overrides?: string): string {
  return overrides ? twMerge(CARD, overrides) : CARD;
}

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={cardClass(className)} {...props} />;
}

export function PressableCard({ className, ...props }: PressableProps): ReactNode {
  return (
    <Pressable role="button" className={`${cardClass(className)} active:bg-tint`} {...props} />
  );
}

type HeaderProps = { icon: IconName; title: string; muted?: boolean; children?: ReactNode };

/** An icon and a title, with `children` at the far end. */
export function CardHeader({ icon, title, muted, children }: HeaderProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <View className="max-w-full flex-row items-center gap-2.5">
        <Icon name={icon} color={muted ? 'quiet' : 'leaf'} />
        <Text variant="heading" className="shrink">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
