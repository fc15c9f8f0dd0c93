import type { MatchAlert, NotificationPermission, Notifier, ScheduledAlert } from '@/services/notifier';

/** localStorage keys, which end-to-end tests read and set. */
export const NOTIFIER_KEYS = {
  permission: 'dev.notifier.permission',
  scheduledAlerts: 'dev.notifier.scheduled',
  shownAlerts: 'dev.notifier.shown',
  /** The match id of an alert whose tap starts the app. */
  launchMatchId: 'dev.notifier.launchMatchId',
} as const;

const BANNER_DURATION_MS = 6000;
const BANNER_STYLE =
  'position:fixed;z-index:9999;top:8px;left:8px;right:8px;max-width:420px;margin:auto;padding:12px 16px;' +
  'border:0;border-radius:18px;background:#f2f2f7;color:#111;font:14px system-ui;text-align:left;white-space:pre-line';

const readAlerts = <Alert>(key: string): Alert[] => JSON.parse(localStorage.getItem(key) ?? '[]');
const writeAlerts = (key: string, alerts: MatchAlert[]) => localStorage.setItem(key, JSON.stringify(alerts));

/** Draws each alert as a banner over the page, and keeps scheduled ones in localStorage. */
export function createBrowserNotifier(): Notifier {
  const tapListeners = new Set<(matchId: string) => void>();
  const listScheduled = () => readAlerts<ScheduledAlert>(NOTIFIER_KEYS.scheduledAlerts);
  const listOthers = (alertId: string) => listScheduled().filter((alert) => alert.id !== alertId);
  const getPermission = async () =>
    (localStorage.getItem(NOTIFIER_KEYS.permission) ?? 'granted') as NotificationPermission;

  async function show(alert: MatchAlert): Promise<void> {
    writeAlerts(NOTIFIER_KEYS.shownAlerts, [...readAlerts<MatchAlert>(NOTIFIER_KEYS.shownAlerts), alert]);
    const banner = document.createElement('button');
    banner.dataset.testid = 'notification';
    banner.textContent = `${alert.title}\n${alert.body}`;
    banner.style.cssText = BANNER_STYLE;
    banner.onclick = () => {
      banner.remove();
      tapListeners.forEach((onTap) => onTap(alert.matchId));
    };
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  }

  setInterval(() => {
    for (const alert of listScheduled().filter(({ deliverAt }) => deliverAt <= Date.now())) {
      writeAlerts(NOTIFIER_KEYS.scheduledAlerts, listOthers(alert.id));
      void show(alert);
    }
  }, 1000);

  return {
    getPermission,
    requestPermission: getPermission,
    openSettings: async () => localStorage.setItem(NOTIFIER_KEYS.permission, 'granted'),
    show,
    schedule: async (alert) => writeAlerts(NOTIFIER_KEYS.scheduledAlerts, [...listOthers(alert.id), alert]),
    listScheduled: async () => listScheduled(),
    cancel: async (alertId) => writeAlerts(NOTIFIER_KEYS.scheduledAlerts, listOthers(alertId)),
    subscribeToTaps(onTap) {
      const launchMatchId = localStorage.getItem(NOTIFIER_KEYS.launchMatchId);
      localStorage.removeItem(NOTIFIER_KEYS.launchMatchId);
      if (launchMatchId) onTap(launchMatchId);
      tapListeners.add(onTap);
      return () => void tapListeners.delete(onTap);
    },
  };
}
