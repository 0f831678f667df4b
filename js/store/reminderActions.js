import {MAX_REMINDER_COUNT, planReminderDates} from '../domain/reminderPlan';
import {runInBackground} from './background';
import {getNow} from './clock';
import {updateSettings} from './settingsActions';

async function replaceReminders({services: {notifications}, getState}) {
  const state = getState();
  if (state.status !== 'ready' || state.profile === null) {
    return;
  }
  const {t} = state.localization;
  const content = {title: t('reminder.title'), body: t('reminder.body'), channelName: t('reminder.channelName')};
  const dates = planReminderDates(state, getNow());
  for (let index = 0; index < MAX_REMINDER_COUNT; index++) {
    const id = `reminder-${index}`;
    if (index < dates.length) {
      await notifications.scheduleReminder({id, date: dates[index], time: state.settings.reminderTime, ...content});
    } else {
      await notifications.cancelReminder(id);
    }
  }
}

/** Replaces all reminders with those planned from the current state. Never rejects, so it cannot fail a save. */
export function syncReminders(context) {
  return runInBackground(
    context,
    context.enqueueReminderTask(() => replaceReminders(context)),
  );
}

export async function refreshPermissionStatus({services, setState}) {
  setState({permissionStatus: await services.notifications.getPermissionStatus()});
}

/** Saves `changes` to the settings, and asks for permission if they turn a reminder on. */
export async function updateReminderSettings(context, changes) {
  if (changes.isReminderEnabled || changes.isExpectedStartReminderEnabled) {
    await updateSettings(context, {...changes, isReminderOfferAnswered: true});
    context.setState({permissionStatus: await context.services.notifications.requestPermission()});
  } else {
    await updateSettings(context, changes);
  }
  await syncReminders(context);
}

export function setReminderPressPending({setState}, isReminderPressPending) {
  setState({isReminderPressPending});
}
