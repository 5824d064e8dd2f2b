import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { signOut } from '@/features/account/signOut';
import { tryWrite } from '@/features/journal/tryWrite';
import { useAppDispatch } from '@/features/store/hooks';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      variant="secondary"
      icon="log-out"
      label={t('account.signOut')}
      onPress={() => tryWrite(dispatch(signOut()))}
    />
  );
}
