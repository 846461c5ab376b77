import type { Reminder } from '@realtor/domain/reminders/reminder-plan';

export interface NotificationPermissions {
  /** `askable`: not granted, and the system will show its prompt. `denied`: only the settings can grant it. */
  status: 'granted' | 'askable' | 'denied';
  /** False on Android without the "Alarms & reminders" permission, where a reminder can be an hour late. */
  canScheduleExactly: boolean;
}

export interface NotificationsAdapter {
  /** Creates or renames the Android channel. Call it before `requestPermission` and `scheduleReminder`. */
  configureChannel: (name: string) => Promise<void>;
  getPermissions: () => Promise<NotificationPermissions>;
  requestPermission: () => Promise<void>;
  openExactAlarmSettings: () => Promise<void>;
  getScheduledIds: () => Promise<string[]>;
  /** Replaces a scheduled reminder with the same id. `dueAt` must be in the future. */
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
  /** Removes every scheduled and every delivered reminder. */
  clearReminders: () => Promise<void>;
  /**
   * Calls `listener` with the URL of each tapped reminder, starting with the one that launched the app.
   * Returns the function that unsubscribes.
   */
  watchTaps: (listener: (url: string) => void) => () => void;
}
