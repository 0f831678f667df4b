import {useEffect, useRef} from 'react';

const DOUBLE_TAP_MS = 500;

/** Wraps `onPress` so that the second tap of a double tap is ignored. */
export function useSinglePress(onPress) {
  const timeoutRef = useRef(null);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  return (...args) => {
    if (timeoutRef.current !== null) {
      return;
    }
    timeoutRef.current = setTimeout(() => {
      timeoutRef.current = null;
    }, DOUBLE_TAP_MS);
    onPress(...args);
  };
}
