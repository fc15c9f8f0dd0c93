import { isAxiosError } from 'axios';

const MAX_POLL_INTERVAL_MS = 5 * 60_000;

export class InvalidResponseError extends Error {
  constructor() {
    super('Response body does not have the format of its route');
  }
}

/** Returns whether the server answered with 429, 5xx, or a body of the wrong format. */
export function isFeedError(error: unknown): boolean {
  const status = (isAxiosError(error) && error.response?.status) || 0;
  return status === 429 || status >= 500 || error instanceof InvalidResponseError;
}

function getRetryAfterMs(error: unknown): number {
  return (isAxiosError(error) && Number(error.response?.headers['retry-after']) * 1000) || 0;
}

/** Doubles `intervalMs` for each consecutive feed error and honours `Retry-After`, up to 5 minutes. */
export function getBackoffMs(intervalMs: number, errorCount: number, error: unknown): number {
  const backoffMs = Math.max(intervalMs * 2 ** errorCount, getRetryAfterMs(error));
  return Math.min(backoffMs, MAX_POLL_INTERVAL_MS);
}
