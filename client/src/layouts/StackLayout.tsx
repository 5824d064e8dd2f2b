import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenLayout } from './ScreenLayout';
import type { ScreenLayoutProps } from './ScreenLayout';

/** The frame of a screen with no tab bar under it. */
export function StackLayout(props: ScreenLayoutProps): ReactNode {
  return (
    <View className="flex-1 bg-ground" style={{ paddingBottom: useSafeAreaInsets().bottom }}>
      <ScreenLayout {...props} />
    </View>
  );
}
