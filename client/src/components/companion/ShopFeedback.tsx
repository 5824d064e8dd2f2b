import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { Outcome } from '@/features/billing/purchase';
import type { Shop } from '@/features/billing/useShop';
import { TestStoreSheet } from './TestStoreSheet';

const ERRORS: Outcome[] = ['failed', 'invalid', 'taken', 'unreachable'];

type Props = { shop: Shop };

export function ShopFeedback({ shop: { sheet, outcome } }: Props): ReactNode {
  const { t } = useTranslation();
  if (sheet) return <TestStoreSheet sheet={sheet} />;
  if (!outcome) return null;
  return (
    <Notice
      variant={ERRORS.includes(outcome) ? 'error' : 'info'}
      message={t(`companion.paywall.outcome.${outcome}`)}
    />
  );
}
