import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { ToastConfig, ToastConfigParams } from 'react-native-toast-message';
import { Notice } from '@/components/ui/Notice';

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible || !text1) return null;
  return (
    <View className="w-full max-w-column px-4">
      <Notice variant={type === 'error' ? 'error' : 'info'} message={text1} />
    </View>
  );
}

const CONFIG: ToastConfig = { success: renderToast, info: renderToast, error: renderToast };

export function Toasts(): ReactNode {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 12} visibilityTime={5_000} />;
}
