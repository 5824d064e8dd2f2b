import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

const SWIPE_POINTS = 40;

type Props = { onSwipe: (direction: 1 | -1) => void; children: ReactNode };

/** Sideways swipes: 1 asks for the next page and -1 for the one before. */
export function Swipe({ onSwipe, children }: Props): ReactNode {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_POINTS, SWIPE_POINTS])
    .onEnd(({ translationX }) => onSwipe(translationX < 0 ? 1 : -1));
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View collapsable={false} className="flex-1">
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
