import * as Notifications from 'expo-notifications';
import { translate } from '../../i18n';

const CHANNEL_ID = 'reminders';

// Without a handler, a reminder that arrives while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once a channel exists. iOS ignores the call. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translate('reminders.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Local notifications only. The app never requests a push token. */
export const notifications = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },

  async schedule({ id, bumpId, date, title, body }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { bumpId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToTaps(listener) {
    function handleResponse(response) {
      const bumpId = response?.notification.request.content.data?.bumpId;
      if (!bumpId) return;
      Notifications.clearLastNotificationResponse();
      listener(bumpId);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
