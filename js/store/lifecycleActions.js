import {groupPeriods} from '../domain/periods';
import {isLockDue} from '../domain/pinPolicy';
import {trackEvent} from './analyticsActions';
import {runInBackground} from './background';
import {getToday} from './clock';
import {sendQueuedFeedback} from './feedbackActions';
import {loadHistory} from './loading';
import {refreshPermissionStatus, syncReminders} from './reminderActions';
import {refreshLocalization} from './settingsActions';
import {openDiary, requestErasure} from './startup';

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

/** Sets the status to 'ready' as soon as Home has its data, and resolves when the history has loaded too. */
export async function startApp(context) {
  await context.enqueueWrite(() => openDiary(context, {shouldLock: true}));
  trackEvent(context, 'app_opened');
  await finishStartup(context);
  // Only a start deletes old files. Straight after a restore their replacements may not be on the disk yet.
  if (context.getState().isHistoryLoaded) {
    await runInBackground(context, context.documents.deleteUnreferencedFiles());
  }
}

export async function deleteAllData(context) {
  await context.enqueueWrite(async () => {
    await requestErasure(context);
    await openDiary(context, {shouldLock: true});
  });
  await finishStartup(context);
}

export function acknowledgeDamage({documents, setState}) {
  setState({damage: []});
  return documents.acknowledgeDamage();
}

export function refreshToday({getState, setState}) {
  const today = getToday();
  if (today !== getState().today) {
    setState({today, periods: groupPeriods(getState().days, today)});
  }
}

export function enterBackground({getState, setState}) {
  setState({backgroundedAtMs: getState().backgroundedAtMs ?? Date.now()});
}

export function enterForeground(context) {
  const {isPinSet, backgroundedAtMs} = context.getState();
  if (isPinSet && backgroundedAtMs !== null && isLockDue(backgroundedAtMs, Date.now())) {
    context.setState({isLocked: true, notice: null});
  }
  context.setState({backgroundedAtMs: null});
  refreshToday(context);
  refreshLocalization(context);
  runInBackground(context, refreshPermissionStatus(context));
  syncReminders(context);
}
