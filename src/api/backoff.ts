import { isAxiosError } from 'axios';

const MAX_POLL_INTERVAL_MS = 5 * 60_000;

/** Returns whether the server answered with 429, 5xx, or a success whose body is not JSON. */
export function isFeedError(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status !== undefined && (status < 300 || status === 429 || status >= 500);
}

function getRetryAfterMs(error: unknown): number {
  return (isAxiosError(error) && Number(error.response?.headers['retry-after']) * 1000) || 0;
}

/** Doubles `intervalMs` for each consecutive feed error and honours `Retry-After`, up to 5 minutes. */
export function getBackoffMs(intervalMs: number, errorCount: number, error: unknown): number {
  const backoffMs = Math.max(intervalMs * 2 ** errorCount, getRetryAfterMs(error));
  return Math.min(backoffMs, MAX_POLL_INTERVAL_MS);
}
