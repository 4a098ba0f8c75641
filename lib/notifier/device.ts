import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceAlerts } from './deviceAlerts';

const CHANNEL = 'alerts';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: Platform.OS === 'android',
    shouldSetBadge: false,
  }),
});

const { HIGH, NONE } = Notifications.AndroidImportance;

/**
 * Android shows nothing, not even its permission prompt, until a channel exists, and a banner only at high
 * importance. Gives the importance that the channel really has: once it is made, only the person can raise it.
 */
async function openChannel(): Promise<Notifications.AndroidImportance> {
  if (Platform.OS !== 'android') return HIGH;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'VolleyRank',
    importance: HIGH,
  });
  return channel?.importance ?? HIGH;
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
    const importance = await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { body: text, data: { link } },
      trigger: at
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL }
        : { channelId: CHANNEL },
    });
    return at ? importance > NONE : importance >= HIGH;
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
