export const PIN_LENGTH = 6;
export const BACKGROUND_LOCK_MS = 60 * 1000;

const ATTEMPTS_BEFORE_DELAY = 5;
const FIRST_DELAY_MS = 30 * 1000;
const MAX_DELAY_MS = 60 * 60 * 1000;

/** Returns how long the next attempt must wait after `failureCount` wrong PINs in a row. The delay doubles. */
export function getRetryDelayMs(failureCount) {
  if (failureCount < ATTEMPTS_BEFORE_DELAY) {
    return 0;
  }
  return Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - ATTEMPTS_BEFORE_DELAY));
}
