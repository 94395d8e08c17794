const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff after `failureCount` consecutive failures (1 or more). */
export function getRetryDelayMs(failureCount) {
  return Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
}
