import {showError} from './noticeActions';

/** Handles a `promise` that no caller has to await. A rejection is shown to the user. */
export function runInBackground(context, promise) {
  return promise.catch((error) => showError(context, error));
}
