import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { ActionRow } from '@/components/ui/ActionRow';
import { useConsent } from '@/features/companion/consent';

type Props = { userId: string };

export function ConsentSettings({ userId }: Props): ReactNode {
  const { t } = useTranslation();
  const { data, choose } = useConsent(userId);
  if (!data?.provider) return null;

  async function withdraw(): Promise<void> {
    if (await choose(null)) Toast.show({ type: 'info', text1: t('companion.settings.withdrawn') });
  }

  return (
    <ActionRow
      icon="slash"
      label={t('companion.settings.withdraw')}
      hint={t('companion.settings.consentGiven', { provider: data.provider })}
      onPress={withdraw}
    />
  );
}
