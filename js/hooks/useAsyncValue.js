import {useEffect, useState} from 'react';

/** Calls the memoized `loadValue` and returns `{value, error, reloadValue}`. The first two start as null. */
export function useAsyncValue(loadValue) {
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState({value: null, error: null});

  useEffect(() => {
    loadValue().then(
      (value) => setResult({value, error: null}),
      (error) => setResult({value: null, error}),
    );
  }, [loadValue, attemptCount]);

  return {...result, reloadValue: () => setAttemptCount(attemptCount + 1)};
}
