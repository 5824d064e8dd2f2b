import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useColor } from '@/config/colors';

type Props = { label: string; value: number; max?: number; valueText?: string };

export function ProgressBar({ label, value, max = 100, valueText }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
    >
      <Bar
        progress={value / max}
        animated={false}
        width={null}
        height={10}
        borderRadius={5}
        borderWidth={0}
        color={useColor('leaf')}
        unfilledColor={useColor('edge')}
      />
    </View>
  );
}
