// These functions reset the state or the stored data. Call them within a write task.

import {createInitialState} from './initialState';
import {loadRecentData} from './loading';
import {loadLock} from './lockActions';
import {deleteSettings, loadSettings} from './settingsActions';

const IS_DELETING_KEY = 'isDeleting';

/** Once this resolves, the next `openDiary` erases everything, even after a restart. */
export function requestErasure({services}) {
  return services.keyValueStore.setItem(IS_DELETING_KEY, 'true');
}

export async function finishPendingErasure(context) {
  const {keyValueStore, notifications, fileSharing} = context.services;
  if ((await keyValueStore.getItem(IS_DELETING_KEY)) === null) {
    return;
  }
  await context.documents.deleteAllDocuments();
  await fileSharing.deleteSharedFiles();
  await context.enqueueReminderTask(() => notifications.cancelAllNotifications());
  await deleteSettings(context);
  await keyValueStore.removeItem(IS_DELETING_KEY);
}

function resetState({services, getState, setState}, {shouldLock}) {
  const {joinQuestion, isReminderPressPending, backgroundedAtMs, isPinSet, isLocked} = getState();
  const lockState = shouldLock ? {} : {isPinSet, isLocked, backgroundedAtMs};
  joinQuestion?.resolve(null);
  setState({...createInitialState(services.device), isReminderPressPending, ...lockState});
}

/**
 * Replaces the state with what is stored. A failure becomes the 'failed' status.
 * With `shouldLock` a stored PIN locks the app. Otherwise the lock stays as it is.
 */
export async function openDiary(context, {shouldLock}) {
  resetState(context, {shouldLock});
  try {
    await finishPendingErasure(context);
    await loadSettings(context);
    await context.documents.openDocuments();
    await loadLock(context, {shouldLock});
    await loadRecentData(context);
    context.setState({status: 'ready'});
  } catch (startupError) {
    context.setState({status: 'failed', startupError});
  }
}
