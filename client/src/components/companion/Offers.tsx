import type { Entitlement } from '@morning/core/api/entitlement';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { Billing } from '@/device/billing';
import { useOffers } from '@/features/billing/useOffers';
import type { Shop } from '@/features/billing/useShop';
import { momentOf } from '@/features/credits/describePlan';
import { OfferChoice } from './OfferChoice';

type Props = {
  shop: Shop;
  billing: Billing;
  entitlement: Entitlement;
  /** Stands just above Buy, where the user is looking. */
  feedback: ReactNode;
};

export function Offers({ shop, billing, entitlement, feedback }: Props): ReactNode {
  const { t } = useTranslation();
  const { data: offers, error, refetch } = useOffers(billing);
  const [chosenId, choose] = useState<string>();
  const chosen = offers?.find(({ id }) => id === chosenId) ?? offers?.[0];

  if (error) {
    return (
      <>
        <Notice variant="error" message={t('companion.paywall.offersFailed')}>
          <Button variant="secondary" label={t('common.retry')} onPress={refetch} />
        </Notice>
        {feedback}
      </>
    );
  }
  if (!offers || !chosen) return <Spinner />;
  return (
    <>
      {entitlement.purchases === 'test' && <Notice message={t('companion.paywall.test')} />}
      <OfferChoice offers={offers} chosen={chosen} onChoose={choose} />
      <Text variant="small" tone="quiet">
        {t(`companion.paywall.renewal.${chosen.period}`, { price: chosen.price })}{' '}
        {t('companion.paywall.cancel')}
      </Text>
      {entitlement.tier === 'trial' && (
        <Text variant="small" tone="quiet">
          {t('companion.paywall.duringTrial', momentOf(entitlement.trialEndsAt))}
        </Text>
      )}
      {feedback}
      <Button
        label={t('companion.paywall.buy')}
        busy={shop.busy === 'buy'}
        disabled={shop.busy === 'restore'}
        onPress={() => shop.buy(chosen.id)}
      />
    </>
  );
}
