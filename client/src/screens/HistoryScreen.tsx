import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayList } from '@/components/history/DayList';
import { ScreenLayout } from '@/layouts/ScreenLayout';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout fixed title={t('common.tabs.History')}>
      <DayList />
    </ScreenLayout>
  );
}
