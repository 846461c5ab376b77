/** iOS keeps 64 pending notifications and silently drops the rest. */
export const MAX_SCHEDULED_REMINDER_COUNT = 60;

export interface Reminder {
  /** Changes with `dueAt`, so that a moved reminder is a new one. */
  id: string;
  dueAt: Date;
  title: string;
  body: string;
  /** The app URL that a tap opens. */
  url: string;
}

export interface ReminderPlan {
  remindersToSchedule: Reminder[];
  idsToCancel: string[];
}

export function createReminder(content: Omit<Reminder, 'id'>): Reminder {
  return { ...content, id: `${content.url}@${content.dueAt.getTime()}` };
}

/**
 * Returns the changes that make the device hold the nearest future `reminders`. A reminder that is already
 * due is never scheduled, and it is not cancelled either, because Android may deliver it late.
 */
export function planReminders(reminders: Reminder[], scheduledIds: string[], now: Date): ReminderPlan {
  const dueReminders = reminders.filter(({ dueAt }) => dueAt <= now);
  const remindersToSchedule = reminders
    .filter(({ dueAt }) => dueAt > now)
    .sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime())
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);
  const keptIds = new Set([...dueReminders, ...remindersToSchedule].map(({ id }) => id));
  return { remindersToSchedule, idsToCancel: scheduledIds.filter((id) => !keptIds.has(id)) };
}
