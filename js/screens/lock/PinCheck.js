import {useEffect, useReducer, useState} from 'react';
import {getRemainingDelayMs} from '../../domain/pinPolicy';
import {useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {describeError} from '../../i18n/describeError';
import {PinPad} from './PinPad';

const SECOND_MS = 1000;
const SECONDS_PER_MINUTE = 60;

function useRemainingSeconds() {
  const pinFailures = useAppState((state) => state.pinFailures);
  const [, forceRender] = useReducer((renderCount) => renderCount + 1, 0);
  const remainingSeconds = Math.ceil(getRemainingDelayMs(pinFailures, Date.now()) / SECOND_MS);
  const isDelayed = remainingSeconds > 0;

  useEffect(() => {
    const intervalId = isDelayed ? setInterval(forceRender, SECOND_MS) : undefined;
    return () => clearInterval(intervalId);
  }, [isDelayed]);

  return remainingSeconds;
}

function describeDelay(seconds, {t}) {
  return seconds > SECONDS_PER_MINUTE
    ? t('lock.waitMinutes', {count: Math.ceil(seconds / SECONDS_PER_MINUTE)})
    : t('lock.waitSeconds', {count: seconds});
}

/** Asks for the current PIN and passes it to `onSubmit`, an action that rejects if it is wrong. */
export function PinCheck({title, onSubmit}) {
  const localization = useLocalization();
  const remainingSeconds = useRemainingSeconds();
  const [error, setError] = useState(null);
  const isDelayed = remainingSeconds > 0;
  const errorMessage = isDelayed
    ? describeDelay(remainingSeconds, localization)
    : error && describeError(error, localization);

  function submitPin(pin) {
    setError(null);
    onSubmit(pin).catch(setError);
  }

  return <PinPad title={title} errorMessage={errorMessage} isDisabled={isDelayed} onComplete={submitPin} />;
}
