import {ServiceError} from '../js/domain/errors';

/** Returns an async version of `operation` that rejects with ServiceError(`code`). A ServiceError keeps its own code. */
export function wrapErrors(code, operation) {
  return async (...args) => {
    try {
      return await operation(...args);
    } catch (error) {
      throw error instanceof ServiceError ? error : new ServiceError(code, error.message, {cause: error});
    }
  };
}
