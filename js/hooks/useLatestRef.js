import {useLayoutEffect, useRef} from 'react';

/** Returns a ref to the `value` of the latest render, for callbacks that outlive a render. */
export function useLatestRef(value) {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
