import { createReminder } from '@realtor/domain/reminders/reminder-plan';
import { createFakeNotifications } from '../../../test/fakes/notifications.ts';
import { ReminderScheduler } from './reminder-scheduler.ts';

const getNow = () => new Date('2027-01-11T10:00:00Z');
const content = {
  url: '/showings/1',
  dueAt: new Date('2027-01-11T10:10:00Z'),
  title: 'Showing at 11:10',
  body: '8 Lesnaya St',
};
const reminder = createReminder(content);

async function createSchedulerWithReminder(device = createFakeNotifications()) {
  const scheduler = new ReminderScheduler(device, getNow);
  await scheduler.reconcile([reminder]);
  return { device, scheduler, scheduleReminder: jest.spyOn(device, 'scheduleReminder') };
}

test('replaces a reminder whose time has changed', async () => {
  const { device, scheduler } = await createSchedulerWithReminder();
  const movedReminder = createReminder({ ...content, dueAt: new Date('2027-01-11T12:00:00Z') });

  await scheduler.reconcile([movedReminder]);

  expect([...device.reminders.values()]).toEqual([movedReminder]);
});

test('replaces a reminder whose text has changed', async () => {
  const { device, scheduler } = await createSchedulerWithReminder();

  await scheduler.reconcile([{ ...reminder, body: '11 Usacheva St' }]);

  expect([...device.reminders.values()]).toMatchObject([{ body: '11 Usacheva St' }]);
});

test('leaves an unchanged reminder alone', async () => {
  const { scheduler, scheduleReminder } = await createSchedulerWithReminder();

  await scheduler.reconcile([reminder]);

  expect(scheduleReminder).not.toHaveBeenCalled();
});

test('schedules a listed reminder again after a launch', async () => {
  const { device, scheduleReminder } = await createSchedulerWithReminder();

  await new ReminderScheduler(device, getNow).reconcile([reminder]);

  expect(scheduleReminder).toHaveBeenCalledWith(reminder);
});

test('schedules a reminder again once exact alarms are granted', async () => {
  const device = createFakeNotifications();
  device.permissions = { status: 'granted', canScheduleExactly: false };
  const { scheduler, scheduleReminder } = await createSchedulerWithReminder(device);

  device.permissions = { status: 'granted', canScheduleExactly: true };
  await scheduler.reconcile([reminder]);

  expect(scheduleReminder).toHaveBeenCalledWith(reminder);
});

test('schedules nothing once its signal has aborted', async () => {
  const device = createFakeNotifications();
  const controller = new AbortController();

  const reconciliation = new ReminderScheduler(device, getNow).reconcile([reminder], controller.signal);
  controller.abort();
  await reconciliation;

  expect(device.reminders.size).toBe(0);
});
