import { SUGGESTED_REMINDERS } from '@morning/core/journal/settings';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/TimeField';
import type { ReminderKind } from '@/device/reminders.types';
import { changeSetting } from '@/features/settings/useSettings';

type Props = {
  kind: ReminderKind;
  time: string | null;
  /** The system will not show it. */
  blocked: boolean;
  onSwitchedOn: () => void;
};

export function ReminderRow({ kind, time, blocked, onSwitchedOn }: Props): ReactNode {
  const { t } = useTranslation();
  const [lastTime, setLastTime] = useState<string>(SUGGESTED_REMINDERS[kind]);
  const reminder = t(`onboarding.reminders.${kind}`);
  const save = (value: string | null): void => void changeSetting(`${kind}Reminder`, value);

  function toggle(on: boolean): void {
    if (time) setLastTime(time);
    save(on ? lastTime : null);
    if (on) onSwitchedOn();
  }

  return (
    <View className="gap-1">
      <SwitchRow
        label={reminder}
        hint={blocked && time ? t('settings.reminders.waiting') : undefined}
        value={time !== null}
        onChange={toggle}
      />
      {time && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text tone="quiet">{t('settings.reminders.at')}</Text>
          <TimeField
            label={t('settings.reminders.time', { reminder })}
            value={time}
            onChange={save}
          />
        </View>
      )}
    </View>
  );
}
