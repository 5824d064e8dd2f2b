import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { i18n } from '@/i18n';
import { REMINDER_KINDS } from './reminders.types';
import type { Reminders } from './reminders.types';

const CHANNEL = 'reminders';

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function createChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('onboarding.notifications.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const reminders: Reminders = {
  available: true,

  async permission() {
    // Not `status`: Android 13 calls it denied before it has ever asked.
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'askable' : 'denied';
  },

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  openSystemSettings: () => Linking.openSettings(),

  async schedule(time, kind) {
    const [hour = 0, minute = 0] = time.split(':').map(Number);
    // A time that came by sync or import was never preceded by the prompt.
    await createChannel();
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

  onTap(listener) {
    let handled = '';
    function handle(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      const { request, date } = response.notification;
      const kind = REMINDER_KINDS.find((known) => known === request.identifier);
      // The tap that started the app can arrive both ways, and the identifier repeats daily.
      const tap = `${kind}/${date}`;
      if (!kind || tap === handled) return;
      handled = tap;
      Notifications.clearLastNotificationResponse();
      listener(kind);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    handle(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
