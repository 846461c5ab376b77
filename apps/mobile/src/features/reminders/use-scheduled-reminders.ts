import type { Reminder } from '@realtor/domain/reminders/reminder-plan';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../adapters/adapters.ts';
import { ReminderScheduler } from './reminder-scheduler.ts';
import { useReminderPermission } from './use-reminder-permission.ts';

interface ScheduledReminders {
  /** Null while the list is unknown, which leaves the device's reminders as they are. */
  reminders: Reminder[] | null;
  /** The name under which Android's settings list these notifications. */
  channelName: string;
  onError: () => void;
}

/** Schedules `reminders` on the device whenever they change, and again after each permission check. */
export function useScheduledReminders({ reminders, channelName, onError }: ScheduledReminders): void {
  const { notifications } = useAdapters();
  const { checkedAt } = useReminderPermission();
  const [scheduler] = useState(() => new ReminderScheduler(notifications, () => new Date()));
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const controller = new AbortController();
    if (reminders) {
      notifications
        .configureChannel(channelName)
        .then(() => scheduler.reconcile(reminders, controller.signal))
        .catch(() => handleError());
    }
    return () => controller.abort();
  }, [notifications, scheduler, reminders, channelName, checkedAt]);
}
