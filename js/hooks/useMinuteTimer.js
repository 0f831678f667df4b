import {useEffect} from 'react';

const MINUTE_MS = 60 * 1000;

/** Calls `onMinute` at the start of every minute, which includes midnight in any time zone. */
export function useMinuteTimer(onMinute) {
  useEffect(() => {
    let timeoutId;
    function handleMinute() {
      onMinute();
      scheduleNextMinute();
    }
    function scheduleNextMinute() {
      timeoutId = setTimeout(handleMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    scheduleNextMinute();
    return () => clearTimeout(timeoutId);
  }, [onMinute]);
}
