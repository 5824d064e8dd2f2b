import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '@/components/ui/ActionRow';
import { signOut } from '@/features/account/signOut';
import { tryWrite } from '@/features/journal/tryWrite';
import { useAppDispatch } from '@/features/store/hooks';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ActionRow
      icon="log-out"
      label={t('account.signOut')}
      hint={t('account.signOutKeeps')}
      onPress={() => tryWrite(dispatch(signOut()))}
    />
  );
}
