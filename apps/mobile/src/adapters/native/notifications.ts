import * as Notifications from 'expo-notifications';
import type { NotificationsAdapter } from '../notifications.ts';

const CHANNEL_ID = 'reminders';

export function createNativeNotifications(): NotificationsAdapter {
  return {
    configureChannel: async (name) => {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },

    getPermissions: async () => {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      const exactAlarms = await Notifications.getExactAlarmPermissionsAsync();
      const missingStatus = canAskAgain ? 'askable' : 'denied';
      return { status: granted ? 'granted' : missingStatus, canScheduleExactly: exactAlarms.granted };
    },

    requestPermission: async () => {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },

    openExactAlarmSettings: async () => {
      await Notifications.requestExactAlarmPermissionsAsync();
    },

    getScheduledIds: async () => {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    scheduleReminder: async ({ id, dueAt, title, body, url }) => {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { url }, sound: 'default' },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: dueAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),

    clearReminders: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    watchTaps: (listener) => {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const url = response?.notification.request.content.data?.url;
        if (typeof url === 'string') {
          Notifications.clearLastNotificationResponse();
          listener(url);
        }
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
