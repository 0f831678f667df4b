// A notice is the message above a screen's bottom bar: `{message, actions: [{label, onPress}], isError}`.

import {describeError} from '../i18n/describeError';

/** The lock screen shows no confirmation and no action, because they could reveal or change the diary. */
export function showNotice({getState, setState}, message, actions = []) {
  if (!getState().isLocked) {
    setState({notice: {message, actions, isError: false}});
  }
}

export function showError({getState, setState}, error, onRetry) {
  const {localization, isLocked} = getState();
  const actions = onRetry && !isLocked ? [{label: localization.t('common.retry'), onPress: onRetry}] : [];
  setState({notice: {message: describeError(error, localization), actions, isError: true}});
}

export function dismissNotice({setState}) {
  setState({notice: null});
}

export function dismissError(context) {
  if (context.getState().notice?.isError) {
    dismissNotice(context);
  }
}

/** An error or an action belongs to the screen that raised it. A confirmation follows the user to the next screen. */
export function dismissScreenNotice(context) {
  const {notice} = context.getState();
  if (notice && (notice.isError || notice.actions.length > 0)) {
    dismissNotice(context);
  }
}
