import type { Reminder } from '@realtor/domain/reminders/reminder-plan';
import type { NotificationsAdapter, NotificationPermissions } from '../../src/adapters/notifications.ts';

class FakeNotifications implements NotificationsAdapter {
  permissions: NotificationPermissions = { status: 'granted', canScheduleExactly: true };
  /** The URL of the reminder whose tap launches the app. */
  launchUrl: string | null = null;
  readonly reminders = new Map<string, Reminder>();
  readonly #tapListeners = new Set<(url: string) => void>();

  configureChannel = async (): Promise<void> => {};

  getPermissions = async (): Promise<NotificationPermissions> => this.permissions;

  requestPermission = async (): Promise<void> => {
    this.permissions = { ...this.permissions, status: 'granted' };
  };

  openExactAlarmSettings = async (): Promise<void> => {
    this.permissions = { ...this.permissions, canScheduleExactly: true };
  };

  getScheduledIds = async (): Promise<string[]> => [...this.reminders.keys()];

  scheduleReminder = async (reminder: Reminder): Promise<void> => {
    this.reminders.set(reminder.id, reminder);
  };

  cancelReminder = async (id: string): Promise<void> => {
    this.reminders.delete(id);
  };

  clearReminders = async (): Promise<void> => this.reminders.clear();

  watchTaps = (listener: (url: string) => void): (() => void) => {
    this.#tapListeners.add(listener);
    if (this.launchUrl !== null) {
      listener(this.launchUrl);
      this.launchUrl = null;
    }
    return () => this.#tapListeners.delete(listener);
  };

  tapReminder(url: string): void {
    this.#tapListeners.forEach((listener) => listener(url));
  }
}

export function createFakeNotifications(): FakeNotifications {
  return new FakeNotifications();
}
