import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

// Reanimated skips an entrance when the system asks for reduced motion.
const ENTRANCE = FadeInDown.duration(240).withInitialValues({ transform: [{ translateY: 10 }] });

export function RiseIn(props: ViewProps): ReactNode {
  return (
    <Animated.View entering={ENTRANCE} style={{ flexGrow: 1 }}>
      <View {...props} />
    </Animated.View>
  );
}
