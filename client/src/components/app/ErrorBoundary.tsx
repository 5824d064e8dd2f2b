import { hide } from 'expo-splash-screen';
import { Component } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { reportCrash } from '@/device/crashReports';

type CrashProps = { onRestart: () => void };

function CrashPage({ onRestart }: CrashProps): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-ground"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <ScrollView contentContainerClassName="w-full max-w-column grow gap-3 self-center px-4 pt-7 pb-3">
        <Text variant="title">{t('common.appName')}</Text>
        <EmptyState
          icon="alert-circle"
          title={t('settings.crash.title')}
          body={t('settings.crash.body')}
        />
        <Button label={t('settings.crash.restart')} onPress={onRestart} className="mt-auto" />
      </ScrollView>
    </View>
  );
}

type Props = { children: ReactNode };
type State = { crashed: boolean };

/** Restarting mounts the app afresh in the same process, so writes that are waiting still finish. */
export class ErrorBoundary extends Component<Props, State> {
  override state = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    // After a crash during launch the splash would still cover this page.
    hide();
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <CrashPage onRestart={() => this.setState({ crashed: false })} />;
  }
}
