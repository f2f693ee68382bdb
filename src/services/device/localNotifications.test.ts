import * as Notifications from 'expo-notifications';

import { createLocalNotifications } from './localNotifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { NONE: 2 },
  getNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const mocks = jest.mocked(Notifications);

it.each([
  [true, 'undetermined'],
  [false, 'denied'],
])("reads Android's denied with canAskAgain=%s as %s", async (canAskAgain, expectedState) => {
  const response = { status: 'denied', granted: false, canAskAgain };
  mocks.getPermissionsAsync.mockResolvedValue(
    response as Notifications.NotificationPermissionsStatus,
  );

  expect(await createLocalNotifications().getPermission()).toBe(expectedState);
});

it("reads Android's granted permission with disabled notifications as denied", async () => {
  const response = { status: 'denied', granted: true, canAskAgain: true };
  mocks.getPermissionsAsync.mockResolvedValue(
    response as Notifications.NotificationPermissionsStatus,
  );

  expect(await createLocalNotifications().getPermission()).toBe('denied');
});

it.each([
  [{ importance: 2 }, true],
  [{ importance: 5 }, false],
  [null, false],
])('reads the channel %j as isBlocked=%s', async (channel, expectedValue) => {
  mocks.getNotificationChannelAsync.mockResolvedValue(channel as Notifications.NotificationChannel);

  expect(await createLocalNotifications().isChannelBlocked('daily-offers')).toBe(expectedValue);
});

it('schedules a dated trigger on the channel, which the phone fires with the app closed', async () => {
  const fireAt = new Date('2027-01-11T19:00:00Z');

  await createLocalNotifications().schedule({
    id: 'id',
    title: 'Title',
    body: 'Body',
    url: 'lowtop://for-you',
    channelId: 'daily-offers',
    fireAt,
  });

  expect(mocks.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { title: 'Title', body: 'Body', data: { url: 'lowtop://for-you' } },
    trigger: { type: 'date', date: fireAt, channelId: 'daily-offers' },
  });
});

it('shows a notification that arrives in the foreground', async () => {
  createLocalNotifications();

  const handler = mocks.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification({} as Notifications.Notification)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

it('reports a cold-start tap once when the listener also receives it', async () => {
  const request = { identifier: 'id', content: { data: { url: 'lowtop://for-you' } } };
  const response = {
    notification: { date: 1, request },
  } as unknown as Notifications.NotificationResponse;
  mocks.getLastNotificationResponse.mockReturnValue(response);
  const localNotifications = createLocalNotifications();
  const listener = jest.fn();
  localNotifications.onOpenUrl(listener);

  const initialUrl = await localNotifications.getInitialUrl();
  mocks.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);

  expect(initialUrl).toBe('lowtop://for-you');
  expect(listener).not.toHaveBeenCalled();
});
