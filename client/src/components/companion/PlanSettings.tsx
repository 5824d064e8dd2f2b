import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '@/components/ui/ActionRow';
import { Card, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/features/account/useAccount';
import { AccountPlan } from './AccountPlan';

export function PlanSettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <Card>
      <CardHeader icon="message-circle" title={t('companion.settings.title')} />
      {account.status === 'signedIn' ? (
        <AccountPlan key={account.userId} userId={account.userId} />
      ) : (
        <>
          <Text variant="small" tone="quiet">
            {t('companion.settings.signedOut')}
          </Text>
          <ActionRow
            opens
            icon="credit-card"
            label={t('companion.settings.manage')}
            onPress={() => navigation.navigate('Paywall')}
          />
        </>
      )}
    </Card>
  );
}
