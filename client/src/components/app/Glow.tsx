import { useId } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useColor } from '@/config/colors';

export function Glow(): ReactNode {
  const id = useId();
  const color = useColor('glow');
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0 h-96">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id} cx="80%" cy="0%" r="100%">
            <Stop offset="0" stopColor={color} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
