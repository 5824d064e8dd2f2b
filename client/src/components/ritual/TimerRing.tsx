import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColor } from '@/config/colors';

const RING = { cx: 50, cy: 50, r: 47, fill: 'none', strokeWidth: 3 };
const LENGTH = 2 * Math.PI * RING.r;

type Props = { share: number; children: ReactNode };

export function TimerRing({ share, children }: Props): ReactNode {
  const edge = useColor('edge');
  const leaf = useColor('leaf');
  return (
    <View className="aspect-square w-[9rem] native:w-[fontScale(144)] max-w-full items-center justify-center">
      <View aria-hidden className="absolute inset-0 -rotate-90">
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Circle {...RING} stroke={edge} />
          <Circle {...RING} stroke={leaf} strokeDasharray={[LENGTH * share, LENGTH]} />
        </Svg>
      </View>
      {children}
    </View>
  );
}
