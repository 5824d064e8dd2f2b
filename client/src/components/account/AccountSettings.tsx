import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '@/components/ui/ActionRow';
import { Card, CardHeader } from '@/components/ui/Card';
import { Spinner } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/features/account/useAccount';
import { BackupStatus } from './BackupStatus';
import { SignedInAs } from './SignedInAs';
import { SignInButtons } from './SignInButtons';
import { SignOutButton } from './SignOutButton';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <Card>
      <CardHeader icon="cloud" title={t('account.title')} />
      {account.status === 'loading' && <Spinner />}
      {account.status === 'signedOut' && (
        <>
          {account.byServer && <Notice message={t('account.sessionEnded')} />}
          <Text variant="small" tone="quiet">
            {t('account.invitation')}
          </Text>
          <SignInButtons />
        </>
      )}
      {account.status === 'signedIn' && (
        <>
          <SignedInAs identity={account} />
          <BackupStatus />
          <SignOutButton />
          <ActionRow
            opens
            variant="danger"
            icon="trash-2"
            label={t('account.deletion.begin')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </>
      )}
    </Card>
  );
}
