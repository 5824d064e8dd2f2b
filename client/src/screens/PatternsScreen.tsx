import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DaysProgress } from '@/components/patterns/DaysProgress';
import { PatternCards } from '@/components/patterns/PatternCards';
import { Loaded } from '@/components/ui/Loaded';
import { usePatterns } from '@/features/patterns/patternsApi';
import { ScreenLayout } from '@/layouts/ScreenLayout';

export function PatternsScreen(): ReactNode {
  const { t } = useTranslation();
  const patterns = usePatterns();
  const { data } = patterns;
  const eyebrow = data?.report
    ? t('patterns.from', { count: data.loggedDays })
    : t('patterns.fromOwnDays');

  return (
    <ScreenLayout eyebrow={eyebrow} title={t('common.tabs.Patterns')}>
      <Loaded query={patterns}>
        {({ loggedDays, report }) =>
          report ? <PatternCards report={report} /> : <DaysProgress loggedDays={loggedDays} />
        }
      </Loaded>
    </ScreenLayout>
  );
}
