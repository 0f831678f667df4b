import {runInBackground} from './background';
import {sendQueuedFeedback} from './feedbackActions';
import {loadHistory} from './loading';
import {refreshPermissionStatus, syncReminders} from './reminderActions';

/** Does the start-up work that Home does not wait for. */
export async function finishStartup(context) {
  const tasks = [context.services.fileSharing.deleteSharedFiles()];
  if (context.getState().status === 'ready') {
    tasks.push(
      loadHistory(context),
      refreshPermissionStatus(context),
      syncReminders(context),
      sendQueuedFeedback(context),
    );
  }
  await Promise.all(tasks.map((task) => runInBackground(context, task)));
}
