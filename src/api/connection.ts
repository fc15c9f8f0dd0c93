import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { isAxiosError, isCancel } from 'axios';
import { AppState } from 'react-native';

import { InvalidResponseError } from './backoff';
import { getHealth } from './generated';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 8_000;
const PROBE_TIMEOUT_MS = 4_000;
export const PROBE_INTERVAL_MS = 3_000;

let pendingProbe: Promise<void> | undefined;

const isUnanswered = (error: unknown): boolean => isAxiosError(error) && !error.response && !isCancel(error);

/** Sets the online state to whether `/health` answers, with any status. */
function probeServer(): Promise<void> {
  pendingProbe ??= getHealth({ timeout: PROBE_TIMEOUT_MS })
    .then(() => true)
    .catch((error) => !isUnanswered(error))
    .then((isReachable) => {
      pendingProbe = undefined;
      onlineManager.setOnline(isReachable);
    });
  return pendingProbe;
}

function probeWhileOffline(): void {
  if (!onlineManager.isOnline() && focusManager.isFocused()) void probeServer();
}

/** Sends a request. When it gets no answer, a probe tells a slow server from an unreachable one. */
export async function sendRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  if (!onlineManager.isOnline()) throw new Error('Request not sent: the server is unreachable');
  try {
    return await request();
  } catch (error) {
    if (isUnanswered(error)) await probeServer();
    throw error;
  }
}

export function configureClient(serverUrl: string): void {
  client.setConfig({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // Axios returns a body that is not JSON, such as a captive portal's page, as a string.
    responseValidator: async (body) => {
      if (typeof body === 'string') throw new InvalidResponseError();
    },
  });
}

/** Feeds React Query's online and focus states until the returned function is called. */
export function monitorConnection(): () => void {
  // NetInfo's own probe goes to a third party, and keeps running in the background.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else probeWhileOffline();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState !== 'background');
    probeWhileOffline();
  });
  const probeTimer = setInterval(probeWhileOffline, PROBE_INTERVAL_MS);

  return () => {
    unsubscribeNetInfo();
    appStateSubscription.remove();
    clearInterval(probeTimer);
  };
}
