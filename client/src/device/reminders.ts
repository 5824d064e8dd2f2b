import * as Notifications from 'expo-notifications';
import { i18n } from '@/i18n';
import type { Reminders } from './reminders.types';

const CHANNEL = 'reminders';

export const reminders: Reminders = {
  available: true,

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('onboarding.notifications.channel'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async schedule(time, kind) {
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    await reminders.cancel(kind);
    await Notifications.scheduleNotificationAsync({
      identifier: kind,
      content: {
        title: i18n.t(`onboarding.notifications.${kind}.title`),
        body: i18n.t(`onboarding.notifications.${kind}.body`),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour,
        minute,
        channelId: CHANNEL,
      },
    });
  },

  cancel: (kind) => Notifications.cancelScheduledNotificationAsync(kind),
};
