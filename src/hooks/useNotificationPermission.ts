import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { NotificationPermission } from '@/services/notifier';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until the system has answered. It is read again on each return to the app. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission: () => Promise<void>;
  openSettings: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifier } = useServices();
  const client = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifier.getPermission(),
    networkMode: 'always',
  });

  return {
    permission,
    async requestPermission() {
      if (permission !== 'granted') client.setQueryData(QUERY_KEY, await notifier.requestPermission());
    },
    openSettings: () => notifier.openSettings(),
  };
}
