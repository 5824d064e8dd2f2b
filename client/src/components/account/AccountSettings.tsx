import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { signOut } from '@/features/account/signOut';
import { useAccount } from '@/features/account/useAccount';
import { tryWrite } from '@/features/journal/tryWrite';
import { useAppDispatch } from '@/features/store/hooks';
import { SignInButtons } from './SignInButtons';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const account = useAccount();
  return (
    <Card>
      <CardHeader icon="cloud" title={t('account.title')} />
      {account.status === 'signedOut' && (
        <>
          {account.byServer && <Notice message={t('account.sessionEnded')} />}
          <Text tone="quiet">{t('account.invitation')}</Text>
          <SignInButtons />
        </>
      )}
      {account.status === 'signedIn' && (
        <Button
          variant="secondary"
          icon="log-out"
          label={t('account.signOut')}
          onPress={() => tryWrite(dispatch(signOut()))}
        />
      )}
    </Card>
  );
}
