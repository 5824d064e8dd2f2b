import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

/** Past this, neighbouring labels collide on a small phone. */
export const MAX_AXIS_SCALE = 2;

type Props = { labels: (string | number)[] };

/** Evenly spaced from edge to edge. Unlike text inside an SVG, these follow the user's text size. */
export function AxisLabels({ labels }: Props): ReactNode {
  return (
    <View className="flex-row justify-between">
      {labels.map((label) => (
        <View key={label} className="w-0 items-center">
          <View className="w-20 items-center">
            <Text variant="small" tone="quiet" maxFontSizeMultiplier={MAX_AXIS_SCALE}>
              {label}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
