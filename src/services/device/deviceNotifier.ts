import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/i18n';

import type { MatchAlert, NotificationPermission, Notifier, ScheduledAlert } from '../notifier';

/** From this API level (Android 14), exact alarms are off until the user allows them. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;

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

function scheduleAlert(alert: ScheduledAlert): Promise<void> {
  return sendAlert(alert, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: alert.deliverAt,
    channelId: alert.kind,
  });
}

/** Android 13 reports "denied" before its first prompt too. The kick-off channel is created with that prompt. */
async function getPermission(): Promise<NotificationPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'denied' || !canAskAgain) return status;
  return (await Notifications.getNotificationChannelAsync('kickoff')) ? 'denied' : 'undetermined';
}

export function createDeviceNotifier(): Notifier {
  const needsAlarmOptIn = Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL;
  let areAlarmsRenewed = false;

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
    getPermission,
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createChannel('kickoff');
      return (await Notifications.requestPermissionsAsync()).status;
    },
    openSettings: () => Linking.openSettings(),
    openAlarmSettings: needsAlarmOptIn
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
    show: (alert) => sendAlert(alert, { channelId: alert.kind }),
    schedule: scheduleAlert,
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      const alerts = requests.map(
        ({ identifier, content }) => ({ ...content.data, id: identifier }) as ScheduledAlert,
      );
      // A force stop on Android cancels the alarms but leaves them listed, so each launch sets them again.
      if (!areAlarmsRenewed) {
        areAlarmsRenewed = true;
        await Promise.all(alerts.filter(({ deliverAt }) => deliverAt > Date.now()).map(scheduleAlert));
      }
      return alerts;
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
