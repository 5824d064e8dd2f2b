import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FrameProps } from './keyboard.types';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Room for a field's counter under the caret. */
const CARET_MARGIN = 40;

export function ScrollFrame({ footer, children, scrollRef }: FrameProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const { fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef as Ref<KeyboardAwareScrollViewRef>}
        bottomOffset={footerHeight + CARET_MARGIN * fontScale}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </View>
      </KeyboardStickyView>
    </>
  );
}

/** Its parent starts at the top of the window, so its own position already counts the status bar. */
export function FixedFrame({ footer, children }: FrameProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
      {footer}
    </KeyboardAvoidingView>
  );
}
