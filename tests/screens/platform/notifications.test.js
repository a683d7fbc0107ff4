import * as Notifications from 'expo-notifications';
import { notifications } from '../../../services/platform/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// The adapter sets its handler on import, before the mocks are cleared for the first test.
const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

function subscribeToTaps(lastResponse) {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(lastResponse);
  notifications.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, emitResponse };
}

test('the channel exists before the permission is requested', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await notifications.requestPermission()).toBe(true);
});

test('a reminder is scheduled for its date on the channel, with its bump as data', async () => {
  const date = new Date(2026, 5, 17, 10);

  await notifications.schedule({ id: 'jaw@1', bumpId: 'jaw', date, title: 'Title', body: 'Body' });

  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'jaw@1',
    content: { title: 'Title', body: 'Body', data: { bumpId: 'jaw' } },
    trigger: { type: 'date', date, channelId },
  });
});

test('a reminder is shown while the app is open', async () => {
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('listScheduledIds returns the identifiers', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'jaw@1' }]);

  expect(await notifications.listScheduledIds()).toEqual(['jaw@1']);
});

test('the tap that launched the app is reported and cleared', () => {
  const { listener } = subscribeToTaps(buildResponse({ bumpId: 'jaw' }));

  expect(listener.mock.calls).toEqual([['jaw']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('a tap while the app runs is reported', () => {
  const { listener, emitResponse } = subscribeToTaps(null);

  emitResponse(buildResponse({ bumpId: 'jaw' }));

  expect(listener.mock.calls).toEqual([['jaw']]);
});

test('a notification without a bump is ignored', () => {
  const { listener } = subscribeToTaps(buildResponse(undefined));

  expect(listener).not.toHaveBeenCalled();
});
