import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { Match } from '@/api/generated';
import { useServices } from '@/context/ServicesContext';
import { buildGoalAlerts, isEarlierView } from '@/services/goalAlerts';

import { useMatch } from './useMatch';

/** Holds a match live, and shows an alert for each goal scored while the app is open. */
export function useGoalAlerts(matchId: string): void {
  const { notifier } = useServices();
  const { data, dataUpdatedAt, refetch } = useMatch(matchId);
  const watchRef = useRef<{ startedAt: number; previous?: Match }>({ startedAt: Infinity });

  useEffect(() => {
    const restartWatch = (): void => void (watchRef.current = { startedAt: Date.now() });
    restartWatch();
    // The match may be open already, in which case its next change could be the goal itself.
    void refetch({ cancelRefetch: false });
    return focusManager.subscribe(restartWatch);
  }, [refetch]);

  useEffect(() => {
    const watch = watchRef.current;
    const { previous } = watch;
    // Stored data is older than the watch: its score would turn old goals into alerts.
    if (!data || dataUpdatedAt < watch.startedAt) return;
    if (previous && isEarlierView(data.match, previous)) return;
    watch.previous = data.match;
    if (!previous || previous.status === 'finished') return;
    for (const alert of buildGoalAlerts(previous, data)) {
      notifier.show(alert).catch((error) => console.warn(`Goal alert failed: id=${alert.id}`, error));
    }
  }, [data, dataUpdatedAt, notifier]);
}
