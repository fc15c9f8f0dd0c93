import * as Notifications from 'expo-notifications';

import { createDeviceNotifier } from './deviceNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const system = jest.mocked(Notifications);

it('reads back the alert that it scheduled', async () => {
  const alert = {
    id: 'kickoff:m1',
    kind: 'kickoff',
    matchId: 'm1',
    title: 'T',
    body: 'B',
    deliverAt: 1e12,
  } as const;
  const notifier = createDeviceNotifier();
  await notifier.schedule(alert);
  const [request] = system.scheduleNotificationAsync.mock.calls[0] ?? [];
  system.getAllScheduledNotificationsAsync.mockResolvedValue([request as never]);
  expect(request?.trigger).toEqual({ type: 'date', date: 1e12, channelId: 'kickoff' });
  expect(await notifier.listScheduled()).toEqual([alert]);
});

it('reports the tap that started the app, and clears it', () => {
  const response = { notification: { request: { content: { data: { matchId: 'm1' } } } } };
  system.getLastNotificationResponse.mockReturnValue(response as never);
  const onTap = jest.fn();
  createDeviceNotifier().subscribeToTaps(onTap);
  expect(onTap.mock.calls).toEqual([['m1']]);
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});
