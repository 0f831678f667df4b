import {groupPeriods} from '../domain/periods';
import {isLockDue} from '../domain/pinPolicy';
import {trackEvent} from './analyticsActions';
import {runInBackground} from './background';
import {getToday} from './clock';
import {finishStartup} from './finishStartup';
import {refreshPermissionStatus, syncReminders} from './reminderActions';
import {refreshLocalization} from './settingsActions';
import {openDiary, requestErasure} from './startup';

/** Sets the status to 'ready' as soon as Home has its data, and resolves when the history has loaded too. */
export async function startApp(context) {
  await context.enqueueWrite(() => openDiary(context, {shouldLock: true}));
  trackEvent(context, 'app_opened');
  await finishStartup(context);
  // Only a start deletes old files. Immediately after a restore their replacements may not be on the disk yet.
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
