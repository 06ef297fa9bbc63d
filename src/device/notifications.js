import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function createContent({ title, body, link }) {
  return { title, body, data: { link } };
}

/** Local notifications. A message is `{ title, body, link }`, where `link` is an app path. */
export const notifications = {
  /** @returns {Promise<boolean>} Whether notifications are allowed. */
  async requestPermission() {
    // Android 13 and later shows the prompt only after a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Turkuaz',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },

  /** Like `requestPermission`, but never shows the prompt. */
  async hasPermission() {
    const { granted } = await Notifications.getPermissionsAsync();
    return granted;
  },

  showMessage(message) {
    return Notifications.scheduleNotificationAsync({
      content: createContent(message),
      trigger: { channelId: CHANNEL_ID },
    });
  },

  /** Replaces all scheduled notifications with `messages`, each of which has a `date`. */
  async replaceSchedule(messages) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const message of messages) {
      await Notifications.scheduleNotificationAsync({
        content: createContent(message),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: message.date,
          channelId: CHANNEL_ID,
        },
      });
    }
  },

  /** Calls `listener` with the link of a tapped notification, including one that launched the app. */
  onOpen(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data.link);
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  /** Removes displayed and scheduled notifications. */
  async clearAll() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.cancelAllScheduledNotificationsAsync();
  },
};
