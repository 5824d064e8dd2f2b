import { MIN_DAYS } from '@morning/core/patterns/thresholds';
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
  const count = patterns.data?.loggedDays ?? 0;
  const ready = count >= MIN_DAYS;

  return (
    <ScreenLayout
      eyebrow={ready ? t('patterns.from', { count }) : t('patterns.fromOwnDays')}
      title={t('common.tabs.Patterns')}
    >
      <Loaded query={patterns}>
        {(report) =>
          ready ? <PatternCards report={report} /> : <DaysProgress loggedDays={count} />
        }
      </Loaded>
    </ScreenLayout>
  );
}
