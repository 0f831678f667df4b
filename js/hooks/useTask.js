import {useRef, useState} from 'react';
import {ValidationError} from '../domain/errors';
import {useActions} from './useApp';
import {useLatestRef} from './useLatestRef';

/**
 * Returns `[runTask, isRunning]` for an async function. A call is ignored while another is running.
 * A failure is shown in the notice bar, with a retry unless the input was invalid.
 */
export function useTask(task) {
  const {showError, dismissError} = useActions();
  const taskRef = useLatestRef(task);
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    dismissError();
    try {
      await taskRef.current(...args);
    } catch (error) {
      showError(error, error instanceof ValidationError ? null : () => runTask(...args));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runTask, isRunning];
}
