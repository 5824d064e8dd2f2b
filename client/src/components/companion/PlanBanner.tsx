import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import type { Credits } from '@/features/credits/creditsSlice';
import { describePlan } from '@/features/credits/describePlan';
import type { PlanWords } from '@/features/credits/describePlan';
import { PlanSummary } from './PlanSummary';
import { UpgradeButton } from './UpgradeButton';

type Props = Pick<Credits, 'entitlement' | 'unreachable'> & { online: boolean };

export function PlanBanner({ entitlement, unreachable, online }: Props): ReactNode {
  const { t } = useTranslation();

  const state = (name: 'offline' | 'unreachable' | 'loading' | 'unavailable'): PlanWords => ({
    title: t(`companion.plan.${name}`),
    detail: t(`companion.plan.${name}Detail`),
  });

  function words(): PlanWords {
    if (!online) return state('offline');
    if (unreachable) return state('unreachable');
    if (!entitlement) return state('loading');
    return entitlement.companion ? describePlan(entitlement) : state('unavailable');
  }

  return (
    <Card className="py-3">
      <PlanSummary words={words()} action={<UpgradeButton entitlement={entitlement} />} />
    </Card>
  );
}
