import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountSettings } from '@/components/account/AccountSettings';
import { PlanSettings } from '@/components/companion/PlanSettings';
import { LatitudeSettings } from '@/components/patterns/LatitudeSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { ThemeSettings } from '@/components/settings/ThemeSettings';
import { ThankfulSettings } from '@/components/thankful/ThankfulSettings';
import { ScreenLayout } from '@/layouts/ScreenLayout';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={t('common.tabs.Settings')}>
      <ReminderSettings />
      <AccountSettings />
      <PlanSettings />
      <ThankfulSettings />
      <LatitudeSettings />
      <ThemeSettings />
      <DataSettings />
    </ScreenLayout>
  );
}
