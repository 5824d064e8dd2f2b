import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionRow } from '@/components/ui/ActionRow';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/features/account/useOnline';
import { useShop } from '@/features/billing/useShop';
import { describePlan } from '@/features/credits/describePlan';
import { useCredits } from '@/features/credits/useCredits';
import { ConsentSettings } from './ConsentSettings';
import { CreditUse } from './CreditUse';
import { PlanSummary } from './PlanSummary';
import { ShopFeedback } from './ShopFeedback';
import { UpgradeButton } from './UpgradeButton';

type Props = { userId: string };

export function AccountPlan({ userId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const focused = useIsFocused();
  const { entitlement, unreachable } = useCredits();
  const shop = useShop(userId, entitlement?.purchases ?? 'none');
  return (
    <>
      {entitlement && (
        <PlanSummary
          words={describePlan(entitlement)}
          action={<UpgradeButton entitlement={entitlement} />}
        />
      )}
      {(!online || unreachable) && (
        <Text variant="small" tone="quiet">
          {t('companion.settings.stale')}
        </Text>
      )}
      {online && focused && (
        <View className="gap-2 border-t border-edge pt-3">
          <Text variant="label">{t('companion.ledger.title')}</Text>
          <CreditUse />
        </View>
      )}
      <ActionRow
        opens
        icon="credit-card"
        label={t('companion.settings.manage')}
        busy={shop.busy !== null}
        // The Paywall says why there is no store to open.
        onPress={online && shop.billing ? shop.manage : () => navigation.navigate('Paywall')}
      />
      <ShopFeedback shop={shop} />
      <ConsentSettings userId={userId} />
    </>
  );
}
