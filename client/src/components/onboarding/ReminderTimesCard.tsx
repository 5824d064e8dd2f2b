import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/TimeField';
import { reminders } from '@/device/reminders';
import { REMINDER_KINDS } from '@/device/reminders.types';
import type { ReminderTimes } from '@/features/onboarding/useOnboarding';

type Props = { times: ReminderTimes; onChange: (times: ReminderTimes) => void };

export function ReminderTimesCard({ times, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      {REMINDER_KINDS.map((kind) => (
        <View key={kind} className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="strong" aria-hidden>
            {t(`onboarding.reminders.${kind}`)}
          </Text>
          <TimeField
            label={t(`onboarding.reminders.${kind}`)}
            value={times[kind]}
            onChange={(time) => onChange({ ...times, [kind]: time })}
          />
        </View>
      ))}
      {!reminders.available && (
        <Text variant="small" tone="quiet">
          {t('onboarding.reminders.needPhone')}
        </Text>
      )}
    </Card>
  );
}
