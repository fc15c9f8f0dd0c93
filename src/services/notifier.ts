export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface MatchAlert {
  /** An alert replaces any earlier one with the same id. */
  id: string;
  kind: 'kickoff' | 'goal';
  matchId: string;
  title: string;
  body: string;
}

export interface ScheduledAlert extends MatchAlert {
  /** Epoch milliseconds. */
  deliverAt: number;
}

/** Local notifications. */
export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the page of the system's settings where a denied permission can be granted. */
  openSettings(): Promise<void>;
  /** Present where scheduled alerts can be late until the user allows exact alarms. Opens that setting. */
  openAlarmSettings?: () => Promise<void>;
  show(alert: MatchAlert): Promise<void>;
  schedule(alert: ScheduledAlert): Promise<void>;
  listScheduled(): Promise<ScheduledAlert[]>;
  cancel(alertId: string): Promise<void>;
  /** Reports each tapped alert once, including the one that started the app. Returns the unsubscribe function. */
  subscribeToTaps(onTap: (matchId: string) => void): () => void;
}
