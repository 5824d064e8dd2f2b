import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Spinner } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useOnline } from '@/features/account/useOnline';
import { useShop } from '@/features/billing/useShop';
import { describePlan } from '@/features/credits/describePlan';
import { useCredits } from '@/features/credits/useCredits';
import { Offers } from './Offers';
import { PlanSummary } from './PlanSummary';
import { ShopFeedback } from './ShopFeedback';

type Props = { userId: string };

/** The Paywall of a signed-in user. */
export function ProShop({ userId }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { entitlement, unreachable, refresh } = useCredits();
  const shop = useShop(userId, entitlement?.purchases ?? 'none');
  const { billing, outcome } = shop;

  // An unconfirmed purchase can also be finished in the background, while this is open.
  const done = entitlement?.tier === 'pro' && outcome !== null;
  useEffect(() => {
    if (done) navigation.navigate('Tabs', { screen: 'Companion' }, { pop: true });
  }, [done, navigation]);

  function whyNoOffers(): ReactNode {
    if (!online) return <Notice message={t('companion.paywall.offline')} />;
    if (!entitlement) {
      return unreachable ? (
        <Notice variant="error" message={t('companion.paywall.offersFailed')}>
          <Button variant="secondary" label={t('common.retry')} onPress={refresh} />
        </Notice>
      ) : (
        <Spinner />
      );
    }
    if (entitlement.tier === 'pro') {
      return (
        <Card>
          <PlanSummary words={describePlan(entitlement)} />
        </Card>
      );
    }
    return <Notice message={t(`companion.paywall.${billing ? 'noCompanion' : 'noStore'}`)} />;
  }

  const feedback = <ShopFeedback shop={shop} />;

  return (
    <>
      {online && billing && entitlement?.companion && entitlement.tier !== 'pro' ? (
        <Offers shop={shop} billing={billing} entitlement={entitlement} feedback={feedback} />
      ) : (
        <>
          {whyNoOffers()}
          {feedback}
        </>
      )}
      {online && billing && (
        <Button
          variant="secondary"
          label={t('companion.paywall.restore')}
          busy={shop.busy === 'restore'}
          disabled={shop.busy === 'buy'}
          onPress={shop.restore}
        />
      )}
      {entitlement && (
        <Card className="gap-2">
          <CardHeader icon="sunrise" title={t('companion.paywall.freeTitle')} />
          <Text variant="small" tone="quiet">
            {t('companion.paywall.free', { daily: entitlement.dailyCredits })}
          </Text>
        </Card>
      )}
    </>
  );
}
