import type { ReactNode } from 'react';
import { View } from 'react-native';

type Props = { label: string; current: number; total: number };

/** A segmented progress bar. `current` counts from 1. */
export function Steps({ label, current, total }: Props): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={current}
      className="flex-1 flex-row gap-2"
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index < current ? 'bg-leaf' : 'bg-edge'}`}
        />
      ))}
    </View>
  );
}
