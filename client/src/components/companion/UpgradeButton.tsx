import type { Entitlement } from '@morning/core/api/entitlement';
import { canSend } from '@morning/core/credits/standing';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

type Props = { entitlement: Entitlement | null };

/** It stays quiet until it is the only way on. */
export function UpgradeButton({ entitlement }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // With no companion on the server, Pro has nothing to offer.
  if (entitlement && (entitlement.tier === 'pro' || !entitlement.companion)) return null;
  return (
    <Button
      variant={entitlement && !canSend(entitlement) ? 'primary' : 'secondary'}
      label={t('companion.upgrade')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
