import {useRef, useState} from 'react';
import {ValidationError} from '../domain/errors';
import {useActions} from './useApp';
import {useLatestRef} from './useLatestRef';

/** Wraps an async function so that its failure is shown in the notice bar, with a retry unless the input was invalid. */
export function useConcurrentTask(task) {
  const {showError} = useActions();
  const taskRef = useLatestRef(task);

  return async function runTask(...args) {
    try {
      await taskRef.current(...args);
    } catch (error) {
      showError(error, error instanceof ValidationError ? null : () => runTask(...args));
    }
  };
}

/** Like `useConcurrentTask`, but ignores a call while another is running. Returns `[runTask, isRunning]`. */
export function useTask(task) {
  const {dismissError} = useActions();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  const runTask = useConcurrentTask(async (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    dismissError();
    try {
      await task(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  });

  return [runTask, isRunning];
}
