import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignInButtons } from '@/components/account/SignInButtons';
import { ProShop } from '@/components/companion/ProShop';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/config/routes';
import { useAccount } from '@/features/account/useAccount';
import { PageLayout } from '@/layouts/PageLayout';

const LINKS = [
  ['Terms', 'companion.terms.title'],
  ['Privacy', 'companion.privacy'],
] as const;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <PageLayout exit="close" eyebrow={t('common.appName')} title={t('companion.paywall.title')}>
      <Text>{t('companion.paywall.lead')}</Text>
      {account.status === 'signedIn' ? (
        <ProShop key={account.userId} userId={account.userId} />
      ) : (
        <Card>
          <Text tone="quiet">{t('companion.paywall.signedOut')}</Text>
          <SignInButtons />
        </Card>
      )}
      <View className="flex-row flex-wrap justify-center gap-x-6">
        {LINKS.map(([route, label]) => (
          <Button
            key={route}
            variant="link"
            label={t(label)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </PageLayout>
  );
}
