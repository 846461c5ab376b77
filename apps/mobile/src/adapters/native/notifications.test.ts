import * as Notifications from 'expo-notifications';
import { createNativeNotifications } from './notifications.ts';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');

function createResponse(url: string) {
  return { notification: { request: { content: { data: { url } } } } };
}

beforeEach(() => jest.resetAllMocks());

test('creates a high-importance channel', async () => {
  await createNativeNotifications().configureChannel('Reminders');

  expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
});

test('schedules a date trigger on the reminders channel', async () => {
  const dueAt = new Date('2027-01-11T10:10:00Z');

  await createNativeNotifications().scheduleReminder({
    id: 'first',
    dueAt,
    title: 'Title',
    body: 'Body',
    url: '/showings/1',
  });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'first',
    content: { title: 'Title', body: 'Body', data: { url: '/showings/1' }, sound: 'default' },
    trigger: { type: 'date', date: dueAt, channelId: 'reminders' },
  });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (response, status) => {
  library.getPermissionsAsync.mockResolvedValue(response);
  library.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createNativeNotifications().getPermissions()).toEqual({ status, canScheduleExactly: false });
});

test('reports the tap that launched the app, and clears it', () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse('/showings/1'));
  const listener = jest.fn();

  createNativeNotifications().watchTaps(listener);

  expect(listener.mock.calls).toEqual([['/showings/1']]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createNativeNotifications().watchTaps(listener);

  library.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse('/requests/2'));

  expect(listener.mock.calls).toEqual([['/requests/2']]);
});
