import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Toast from 'react-native-toast-message';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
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
    <View className="gap-2 border-t border-edge pt-3">
      <Text variant="label">{t('companion.settings.consent')}</Text>
      <Text variant="small" tone="quiet">
        {t('companion.settings.consentGiven', { provider: data.provider })}
      </Text>
      <Button variant="secondary" label={t('companion.settings.withdraw')} onPress={withdraw} />
    </View>
  );
}
