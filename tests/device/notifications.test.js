import * as Notifications from 'expo-notifications';
import { notifications } from '../../src/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

describe('notifications adapter', () => {
  it('replaces the schedule with date triggers', async () => {
    const date = new Date('2027-07-09T07:00:00Z');

    await notifications.replaceSchedule([
      { title: 'Gas', body: 'Due today', link: '/bills', date },
    ]);

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Gas', body: 'Due today', data: { link: '/bills' } },
      trigger: { type: 'date', date, channelId: 'default' },
    });
  });

  it('reports a denied permission', async () => {
    expect(await notifications.requestPermission()).toBe(false);
  });

  it('reads the permission without a prompt', async () => {
    expect(await notifications.hasPermission()).toBe(true);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('opens the link of the notification that launched the app', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data: { link: '/bills' } } } },
    });

    notifications.onOpen(listener);

    expect(listener).toHaveBeenCalledWith('/bills');
  });
});
