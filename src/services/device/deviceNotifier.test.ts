import * as Notifications from 'expo-notifications';

import { createDeviceNotifier } from './deviceNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const system = jest.mocked(Notifications);

beforeEach(() => jest.clearAllMocks());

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

it('sets the alarm of a listed alert again, once per launch', async () => {
  const data = { kind: 'kickoff', deliverAt: Date.now() + 60_000 };
  system.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'kickoff:m1', content: { data } } as never,
  ]);
  const notifier = createDeviceNotifier();
  await notifier.listScheduled();
  await notifier.listScheduled();
  expect(system.scheduleNotificationAsync.mock.calls).toMatchObject([[{ identifier: 'kickoff:m1' }]]);
});

it.each([
  { moment: 'before the first prompt', canAskAgain: true, channel: null, expected: 'undetermined' },
  { moment: 'after one refusal', canAskAgain: true, channel: { id: 'kickoff' }, expected: 'denied' },
  { moment: 'when it cannot prompt', canAskAgain: false, channel: null, expected: 'denied' },
])('reads a denied status $moment as $expected', async ({ canAskAgain, channel, expected }) => {
  system.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain } as never);
  system.getNotificationChannelAsync.mockResolvedValue(channel as never);
  expect(await createDeviceNotifier().getPermission()).toBe(expected);
});
