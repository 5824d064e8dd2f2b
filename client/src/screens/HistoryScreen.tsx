import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayList } from '@/components/history/DayList';
import { ThankYouList } from '@/components/thankful/ThankYouList';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ScreenLayout } from '@/layouts/ScreenLayout';

const VIEWS = ['days', 'thankYous'] as const;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('days');
  return (
    <ScreenLayout fixed title={t('common.tabs.History')}>
      <ChoiceGroup
        layout="pair"
        label={t('thankful.views.label')}
        choices={VIEWS.map((value) => ({ value, label: t(`thankful.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'days' ? <DayList /> : <ThankYouList />}
    </ScreenLayout>
  );
}
