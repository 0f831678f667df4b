import {useState} from 'react';
import {describeError} from '../i18n/describeError';
import {useLocalization} from './useLocalization';

/**
 * Holds an error with `code` for display beside its field. `captureError` returns null for such an error, which
 * keeps the form open, and rethrows any other.
 */
export function useFieldError(code) {
  const localization = useLocalization();
  const [error, setError] = useState(null);

  function captureError(caughtError) {
    if (caughtError.code !== code) {
      throw caughtError;
    }
    setError(caughtError);
    return null;
  }

  return {message: error && describeError(error, localization), captureError, clearError: () => setError(null)};
}
