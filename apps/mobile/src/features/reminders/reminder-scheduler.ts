import { planReminders, type Reminder } from '@realtor/domain/reminders/reminder-plan';
import type { LocalNotificationsAdapter } from '../../adapters/local-notifications.ts';
import { SerialExecutor } from '../../offline/serial-executor.ts';

/** Keeps the device's scheduled notifications equal to a list of reminders. */
export class ReminderScheduler {
  readonly #adapter: LocalNotificationsAdapter;
  readonly #getNow: () => Date;
  readonly #executor = new SerialExecutor();
  /**
   * What this instance has scheduled, by reminder id. It starts empty, so each launch schedules everything
   * again: Android lists stored requests even after it has dropped their alarms.
   */
  #fingerprints = new Map<string, string>();

  constructor(adapter: LocalNotificationsAdapter, getNow: () => Date) {
    this.#adapter = adapter;
    this.#getNow = getNow;
  }

  reconcile(reminders: Reminder[]): Promise<void> {
    return this.#executor.run(async () => {
      const { status, canScheduleExactly } = await this.#adapter.getPermissions();
      const scheduledIds = await this.#adapter.getScheduledIds();
      const { remindersToSchedule, idsToCancel } = planReminders(reminders, scheduledIds, this.#getNow());
      for (const id of idsToCancel) {
        await this.#adapter.cancelReminder(id);
      }
      if (status !== 'granted') {
        return;
      }

      const fingerprints = new Map<string, string>();
      for (const reminder of remindersToSchedule) {
        // Android picks an exact or an inexact alarm at the moment of scheduling.
        const fingerprint = JSON.stringify([reminder, canScheduleExactly]);
        if (!scheduledIds.includes(reminder.id) || this.#fingerprints.get(reminder.id) !== fingerprint) {
          await this.#adapter.scheduleReminder(reminder);
        }
        fingerprints.set(reminder.id, fingerprint);
      }
      this.#fingerprints = fingerprints;
    });
  }

  /** Removes every reminder, after any reconciliation that is under way. */
  clear(): Promise<void> {
    return this.#executor.run(() => this.#adapter.clearReminders());
  }
}
