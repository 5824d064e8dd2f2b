import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Passage } from '@/components/history/Passage';
import type { Identity } from '@/device/tokenStore.types';

type Props = { identity: Identity };

/** No name or email is held, so the start of the account's id tells two accounts apart. */
export function SignedInAs({ identity: { userId, provider, standIn } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Passage
      label={t('account.signedIn')}
      text={t(standIn ? 'account.standInIdentity' : 'account.identity', {
        provider: t(`account.providers.${provider}`),
        id: userId.slice(0, 8),
      })}
    />
  );
}
