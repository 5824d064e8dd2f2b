import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { StoreProvider } from '@/features/store/StoreProvider';
import { i18n } from '@/i18n';
import { KeyboardProvider } from '@/layouts/keyboard';
import { Root } from '@/routes/Root';

export function App(): ReactNode {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ErrorBoundary>
            <StoreProvider>
              <Root />
            </StoreProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
