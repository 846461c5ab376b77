import type { Reminder } from '@realtor/domain/reminders/reminder-plan';
import type {
  NotificationPermissions,
  NotificationsAdapter,
} from '@realtor/mobile/src/adapters/notifications.ts';
import './notifications.css';

const CHECK_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 8000;

/** Holds `NotificationPermissions` as JSON, to try the states in which one is missing. */
const PERMISSIONS_KEY = 'notification-permissions';
const ALL_PERMISSIONS: NotificationPermissions = { status: 'granted', canScheduleExactly: true };

function readPermissions(): NotificationPermissions {
  return { ...ALL_PERMISSIONS, ...JSON.parse(localStorage.getItem(PERMISSIONS_KEY) ?? '{}') };
}

function grantPermission(permission: Partial<NotificationPermissions>): void {
  localStorage.setItem(PERMISSIONS_KEY, JSON.stringify({ ...readPermissions(), ...permission }));
}

function showBanner({ title, body }: Reminder, onTap: () => void): void {
  const banner = Object.assign(document.createElement('button'), { className: 'system-notification' });
  banner.append(Object.assign(document.createElement('strong'), { textContent: title }), body);
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Draws each reminder as a system banner when it is due, for as long as the page is open. */
export function createPreviewNotifications(): NotificationsAdapter {
  const reminders = new Map<string, Reminder>();
  const tapListeners = new Set<(url: string) => void>();

  setInterval(() => {
    for (const reminder of reminders.values()) {
      if (reminder.dueAt <= new Date()) {
        reminders.delete(reminder.id);
        showBanner(reminder, () => tapListeners.forEach((listener) => listener(reminder.url)));
      }
    }
  }, CHECK_INTERVAL_MS);

  return {
    configureChannel: async () => {},
    getPermissions: async () => readPermissions(),
    requestPermission: async () => grantPermission({ status: 'granted' }),
    openExactAlarmSettings: async () => grantPermission({ canScheduleExactly: true }),
    getScheduledIds: async () => [...reminders.keys()],
    scheduleReminder: async (reminder) => void reminders.set(reminder.id, reminder),
    cancelReminder: async (id) => void reminders.delete(id),
    clearReminders: async () => {
      reminders.clear();
      document.querySelectorAll('.system-notification').forEach((banner) => banner.remove());
    },
    watchTaps: (listener) => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
