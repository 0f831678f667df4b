export const PIN_LENGTH = 6;
const BACKGROUND_LOCK_MS = 60 * 1000;

const ATTEMPTS_BEFORE_DELAY = 5;
const FIRST_DELAY_MS = 30 * 1000;
const MAX_DELAY_MS = 60 * 60 * 1000;

/** Returns how long the next attempt must wait after `failureCount` wrong PINs in a row. The delay doubles. */
function getRetryDelayMs(failureCount) {
  if (failureCount < ATTEMPTS_BEFORE_DELAY) {
    return 0;
  }
  return Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - ATTEMPTS_BEFORE_DELAY));
}

export function getRemainingDelayMs({count, lastFailureMs}, nowMs) {
  // The absolute value keeps a clock that was set back from extending the delay.
  return Math.max(0, getRetryDelayMs(count) - Math.abs(nowMs - lastFailureMs));
}

/** A clock that was set back while the app was in the background also locks it. */
export function isLockDue(backgroundedAtMs, nowMs) {
  return nowMs < backgroundedAtMs || nowMs - backgroundedAtMs >= BACKGROUND_LOCK_MS;
}
