import { planReminders, type Reminder } from '@realtor/domain/reminders/reminder-plan';
import type { NotificationsAdapter } from '../../adapters/notifications.ts';
import { SerialExecutor } from '../../offline/serial-executor.ts';

/** Keeps the device's scheduled notifications equal to a list of reminders. */
export class ReminderScheduler {
  readonly #adapter: NotificationsAdapter;
  readonly #getNow: () => Date;
  readonly #executor = new SerialExecutor();
  /**
   * What this instance has scheduled, by reminder id. It starts empty, so each launch schedules everything
   * again: Android lists stored requests even after it has dropped their alarms.
   */
  readonly #fingerprints = new Map<string, string>();

  constructor(adapter: NotificationsAdapter, getNow: () => Date) {
    this.#adapter = adapter;
    this.#getNow = getNow;
  }

  /** Schedules nothing more once `signal` aborts, so that no reminder is added after a sign-out. */
  reconcile(reminders: Reminder[], signal?: AbortSignal): Promise<void> {
    return this.#executor.run(async () => {
      const { status, canScheduleExactly } = await this.#adapter.getPermissions();
      const scheduledIds = await this.#adapter.getScheduledIds();
      const { remindersToSchedule, idsToCancel } = planReminders(reminders, scheduledIds, this.#getNow());
      for (const id of idsToCancel) {
        await this.#adapter.cancelReminder(id);
      }
      for (const reminder of remindersToSchedule) {
        if (status !== 'granted' || signal?.aborted) {
          return;
        }
        // Android picks an exact or an inexact alarm at the moment of scheduling.
        const fingerprint = JSON.stringify([reminder, canScheduleExactly]);
        if (!scheduledIds.includes(reminder.id) || this.#fingerprints.get(reminder.id) !== fingerprint) {
          await this.#adapter.scheduleReminder(reminder);
          this.#fingerprints.set(reminder.id, fingerprint);
        }
      }
    });
  }
}
