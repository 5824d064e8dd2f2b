import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useUniwind } from 'uniwind';
import { Toasts } from '@/components/app/Toasts';
import { useLaunch } from '@/features/launch/useLaunch';
import { LaunchProblemScreen } from '@/screens/LaunchProblemScreen';
import { AppNavigator } from './AppNavigator';

export function Root(): ReactNode {
  const { state, retry } = useLaunch();
  const { theme } = useUniwind();
  if (state === 'loading') return null;
  return (
    <>
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
      {state === 'ready' || state === 'opening' ? (
        <AppNavigator />
      ) : (
        <LaunchProblemScreen problem={state} onRetry={retry} />
      )}
      <Toasts />
    </>
  );
}
