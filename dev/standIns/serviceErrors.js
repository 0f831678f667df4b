import {ServiceError} from '../../js/domain/errors';
import {usePreviewStore} from '../preview/previewStore';

/** Returns a rejection handler that wraps its cause in a ServiceError with `code`. */
export function rethrowWithCode(code) {
  return (cause) => {
    throw new ServiceError(code, cause.message, {cause});
  };
}

/** Throws a ServiceError with `code` while the "Disk full" control is on. */
export function assertDiskSpace(code) {
  if (usePreviewStore.getState().isDiskFull) {
    throw new ServiceError(code, 'Write rejected because isDiskFull is true');
  }
}
