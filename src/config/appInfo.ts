import Constants from 'expo-constants';

export const APP_VERSION = Constants.expoConfig?.version ?? 'unknown';

export function getSupportUrl(serverUrl: string): string {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.supportUrl;
  return typeof configuredUrl === 'string' && configuredUrl ? configuredUrl : `${serverUrl}/support`;
}
