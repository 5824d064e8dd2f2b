import { hasEntry } from '@morning/core/journal/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OtherVersions } from '@/components/account/OtherVersions';
import { DayCards } from '@/components/history/DayCards';
import { DeleteDay } from '@/components/history/DeleteDay';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import type { ScreenProps } from '@/config/routes';
import { useDay } from '@/features/history/useDay';
import { formatDate } from '@/i18n/dates';
import { PageLayout } from '@/layouts/PageLayout';

export function DayScreen({ route, navigation }: ScreenProps<'Day'>): ReactNode {
  const { t } = useTranslation();
  const { date } = route.params;
  const query = useDay(date);
  return (
    <PageLayout eyebrow={formatDate(date, 'weekday')} title={formatDate(date, 'dayMonthYear')}>
      <Loaded query={query}>
        {(day) =>
          hasEntry(day) ? (
            <>
              <DayCards day={day} />
              <OtherVersions day={day} />
              <DeleteDay date={date} onDeleted={navigation.goBack} />
            </>
          ) : (
            <EmptyState icon="book-open" title={t('history.day.gone')} />
          )
        }
      </Loaded>
    </PageLayout>
  );
}
