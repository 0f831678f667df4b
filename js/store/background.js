import {showError} from './noticeActions';

/** Lets `promise` finish without a caller. A failure is shown to the user. */
export function runInBackground(context, promise) {
  return promise.catch((error) => showError(context, error));
}
