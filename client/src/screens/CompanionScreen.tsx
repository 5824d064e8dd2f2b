import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Conversation } from '@/components/companion/Conversation';
import { GetHelp } from '@/components/companion/GetHelp';
import { Introduction } from '@/components/companion/Introduction';
import { Spinner } from '@/components/ui/Loaded';
import { useAccount } from '@/features/account/useAccount';
import { ScreenLayout } from '@/layouts/ScreenLayout';

export function CompanionScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const waiting = account.status === 'loading' ? <Spinner /> : <Introduction />;
  return (
    <ScreenLayout fixed title={t('common.tabs.Companion')} action={<GetHelp />}>
      {account.status === 'signedIn' ? (
        <Conversation key={account.userId} userId={account.userId} />
      ) : (
        waiting
      )}
    </ScreenLayout>
  );
}
