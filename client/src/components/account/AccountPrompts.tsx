import { lazy, Suspense, useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useAccount } from '@/features/account/useAccount';

const JournalChoiceDialog = lazy(async () => ({
  default: (await import('./JournalChoiceDialog')).JournalChoiceDialog,
}));

/** What the account has to say or ask, whichever screen is open. */
export function AccountPrompts(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const ended = account.status === 'signedOut' && account.byServer;

  useEffect(() => {
    if (ended) Toast.show({ type: 'info', text1: t('account.sessionEndedBriefly') });
  }, [ended, t]);

  return <Suspense>{account.status === 'deciding' && <JournalChoiceDialog />}</Suspense>;
}
