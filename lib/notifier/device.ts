import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceAlerts } from './deviceAlerts';

const CHANNEL = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows nothing, not even its permission prompt, until a channel exists. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'VolleyRank',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Local notifications only: no push token is ever asked for. */
export const device: DeviceAlerts = {
  async askPermission() {
    await openChannel();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
  },

  async show({ id, text, link, at }) {
    if (!(await Notifications.getPermissionsAsync()).granted) return false;
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { body: text, data: { link } },
      trigger: at
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL }
        : { channelId: CHANNEL },
    });
    return true;
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  onOpen(open) {
    function follow(response: Notifications.NotificationResponse | null): void {
      const link = response?.notification.request.content.data?.link;
      if (typeof link !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(link);
    }
    // The tap that started the app came before any listener.
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
