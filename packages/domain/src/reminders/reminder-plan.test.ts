import { expect, test } from 'vitest';
import { createReminder, planReminders } from './reminder-plan.ts';

const now = new Date('2027-01-11T10:00:00Z');

function createReminderDueIn(minutes: number) {
  return createReminder({
    url: '/showings/1',
    dueAt: new Date(now.getTime() + minutes * 60_000),
    title: '',
    body: '',
  });
}

test('schedules the nearest 60 reminders', () => {
  const reminders = Array.from({ length: 70 }, (_, index) => createReminderDueIn(70 - index));

  const { remindersToSchedule } = planReminders(reminders, [], now);

  expect(remindersToSchedule).toEqual(reminders.slice(10).reverse());
});

test('schedules no reminder whose time has passed', () => {
  expect(planReminders([createReminderDueIn(-1)], [], now).remindersToSchedule).toEqual([]);
});

test('keeps a due reminder that the device has not delivered yet', () => {
  const reminder = createReminderDueIn(-1);

  expect(planReminders([reminder], [reminder.id], now).idsToCancel).toEqual([]);
});

test('cancels the old reminder when its time moves into the past', () => {
  const oldReminder = createReminderDueIn(30);

  expect(planReminders([createReminderDueIn(-5)], [oldReminder.id], now).idsToCancel).toEqual([
    oldReminder.id,
  ]);
});
