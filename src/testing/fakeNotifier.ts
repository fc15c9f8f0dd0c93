import type { MatchAlert, NotificationPermission, Notifier, ScheduledAlert } from '@/services/notifier';

export interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  shownAlerts: MatchAlert[];
  scheduledAlerts: Map<string, ScheduledAlert>;
}

export function createFakeNotifier(permission: NotificationPermission = 'granted'): FakeNotifier {
  const notifier: FakeNotifier = {
    permission,
    shownAlerts: [],
    scheduledAlerts: new Map(),
    getPermission: async () => notifier.permission,
    requestPermission: jest.fn(async () => notifier.permission),
    openSettings: jest.fn(async () => undefined),
    show: async (alert) => void notifier.shownAlerts.push(alert),
    schedule: jest.fn(async (alert) => void notifier.scheduledAlerts.set(alert.id, alert)),
    listScheduled: async () => [...notifier.scheduledAlerts.values()],
    cancel: async (alertId) => void notifier.scheduledAlerts.delete(alertId),
    subscribeToTaps: jest.fn(() => () => undefined),
  };
  return notifier;
}
