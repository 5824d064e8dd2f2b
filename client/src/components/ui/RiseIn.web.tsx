import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

/** A CSS animation (public/index.html) keeps Reanimated out of the browser's first load. */
export function RiseIn({ className = '', ...props }: ViewProps): ReactNode {
  return <View className={`rise-in ${className}`} {...props} />;
}
