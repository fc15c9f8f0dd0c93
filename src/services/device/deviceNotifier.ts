import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { i18n } from '@/i18n';

import type { MatchAlert, Notifier, ScheduledAlert } from '../notifier';

/** Android lists one channel per kind of alert in its settings. On iOS this does nothing. */
async function createChannel(kind: MatchAlert['kind']): Promise<void> {
  await Notifications.setNotificationChannelAsync(kind, {
    name: i18n.t(`following.alertKinds.${kind}`),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function sendAlert(alert: MatchAlert, trigger: Notifications.NotificationTriggerInput): Promise<void> {
  await createChannel(alert.kind);
  await Notifications.scheduleNotificationAsync({
    identifier: alert.id,
    content: { title: alert.title, body: alert.body, sound: true, data: { ...alert } },
    trigger,
  });
}

export function createDeviceNotifier(): Notifier {
  // Without a handler, an alert that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => (await Notifications.getPermissionsAsync()).status,
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createChannel('kickoff');
      return (await Notifications.requestPermissionsAsync()).status;
    },
    openSettings: () => Linking.openSettings(),
    show: (alert) => sendAlert(alert, { channelId: alert.kind }),
    schedule: (alert) =>
      sendAlert(alert, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: alert.deliverAt,
        channelId: alert.kind,
      }),
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(
        ({ identifier, content }) => ({ ...content.data, id: identifier }) as ScheduledAlert,
      );
    },
    cancel: (alertId) => Notifications.cancelScheduledNotificationAsync(alertId),
    subscribeToTaps(onTap) {
      function reportTap(response: Notifications.NotificationResponse | null): void {
        const matchId = response?.notification.request.content.data?.matchId;
        if (typeof matchId !== 'string') return;
        Notifications.clearLastNotificationResponse();
        onTap(matchId);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      reportTap(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
