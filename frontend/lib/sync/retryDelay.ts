import { ApiError } from "../account/httpClient";

const MAX_BACKOFF_MS = 60_000;

export function getRetryDelayMs(error: unknown, failureCount: number): number {
  const ceilingMs = Math.min(MAX_BACKOFF_MS, 1000 * 2 ** failureCount);
  // Jitter keeps clients from returning to a restarted server all at once.
  const backoffMs = ceilingMs * (0.5 + Math.random() / 2);
  return Math.max(backoffMs, error instanceof ApiError ? error.retryAfterMs : 0);
}
