import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountDeleted } from '@/components/account/AccountDeleted';
import { DeletionTerms } from '@/components/account/DeletionTerms';
import { SignedInAs } from '@/components/account/SignedInAs';
import { SignInButtons } from '@/components/account/SignInButtons';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Spinner } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/features/account/useAccount';
import { useDeleteAccount } from '@/features/account/useDeleteAccount';
import { PageLayout } from '@/layouts/PageLayout';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { deletion, confirm } = useDeleteAccount();
  const [asking, setAsking] = useState(false);
  const status = deletion.step === 'deleting' ? 'loading' : account.status;

  function confirmed(): void {
    setAsking(false);
    confirm();
  }

  return (
    <PageLayout eyebrow={t('common.appName')} title={t('account.deletion.title')}>
      {deletion.step === 'deleted' ? (
        <AccountDeleted revokeAppleManually={deletion.revokeAppleManually} />
      ) : (
        <>
          <Card>
            <DeletionTerms />
          </Card>
          {deletion.step === 'failed' && (
            <Notice variant="error" message={t(`account.deletion.problems.${deletion.problem}`)} />
          )}
          {status === 'loading' && <Spinner />}
          {status === 'signedOut' && (
            <Card>
              <Text>{t('account.deletion.signInFirst')}</Text>
              <SignInButtons />
            </Card>
          )}
          {status === 'signedIn' && account.status === 'signedIn' && (
            <Card>
              <SignedInAs identity={account} />
              <Button
                variant="danger"
                icon="trash-2"
                label={t('account.deletion.begin')}
                onPress={() => setAsking(true)}
              />
              <SignOutButton />
            </Card>
          )}
        </>
      )}
      <Dialog
        open={asking}
        title={t('account.deletion.confirmTitle')}
        body={t('account.deletion.confirmBody')}
        onDismiss={() => setAsking(false)}
      >
        <DeletionTerms />
        <Button variant="danger" label={t('account.deletion.confirm')} onPress={confirmed} />
      </Dialog>
    </PageLayout>
  );
}
