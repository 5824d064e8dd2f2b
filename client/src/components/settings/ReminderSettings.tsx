import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { reminders } from '@/device/reminders';
import { REMINDER_KINDS } from '@/device/reminders.types';
import { useReminderPermission } from '@/features/reminders/useReminderPermission';
import { useSettings } from '@/features/settings/useSettings';
import { ReminderRow } from './ReminderRow';

export function ReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const { permission, ask } = useReminderPermission();
  const askable = permission === 'askable';
  const anyOn = REMINDER_KINDS.some((kind) => settings.data?.[`${kind}Reminder`]);
  const blocked = permission === 'denied' || (askable && anyOn);

  return (
    <Card>
      <CardHeader icon="bell" title={t('settings.reminders.title')} />
      {blocked && (
        <Notice message={t('settings.reminders.denied')}>
          <Button
            variant="secondary"
            label={t(askable ? 'settings.reminders.allow' : 'settings.reminders.openSettings')}
            onPress={askable ? ask : reminders.openSystemSettings}
          />
        </Notice>
      )}
      <Loaded query={settings}>
        {(chosen) =>
          REMINDER_KINDS.map((kind) => (
            <ReminderRow
              key={kind}
              kind={kind}
              time={chosen[`${kind}Reminder`]}
              blocked={blocked}
              onSwitchedOn={() => askable && void ask()}
            />
          ))
        }
      </Loaded>
      {!reminders.available && (
        <Text variant="small" tone="quiet">
          {t('onboarding.reminders.needPhone')}
        </Text>
      )}
    </Card>
  );
}
