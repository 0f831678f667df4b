import pLimit from 'p-limit';
import {createStore} from 'zustand/vanilla';
import {createDocumentStore} from '../storage/documentStore';
import * as analyticsActions from './analyticsActions';
import * as backupActions from './backupActions';
import * as entryActions from './entryActions';
import * as feedbackActions from './feedbackActions';
import {createInitialState} from './initialState';
import * as lifecycleActions from './lifecycleActions';
import {loadHistory} from './loading';
import {removePin, setPin, unlockApp, verifyPin} from './lockActions';
import * as noticeActions from './noticeActions';
import * as periodActions from './periodActions';
import * as profileActions from './profileActions';
import {setReminderPressPending, syncReminders, updateReminderSettings} from './reminderActions';
import * as reportActions from './reportActions';
import * as restoreActions from './restoreActions';
import {updateSettings} from './settingsActions';
import * as treatmentActions from './treatmentActions';

const ACTIONS = {
  ...analyticsActions,
  ...backupActions,
  ...entryActions,
  ...feedbackActions,
  ...lifecycleActions,
  ...noticeActions,
  ...periodActions,
  ...profileActions,
  ...reportActions,
  ...restoreActions,
  ...treatmentActions,
  // Listed by name, because their modules also export functions that only the store calls.
  loadHistory,
  removePin,
  setPin,
  unlockApp,
  verifyPin,
  setReminderPressPending,
  syncReminders,
  updateReminderSettings,
  updateSettings,
};

/** Returns the zustand store and the actions. Each action receives `context` as its first parameter. */
export function createAppStore(services) {
  const store = createStore(() => createInitialState(services.device));
  const context = {
    services,
    documents: createDocumentStore(services),
    getState: store.getState,
    setState: store.setState,
    // Each queue runs one task at a time. A write reads the state, commits and updates the state within one task.
    enqueueWrite: pLimit(1),
    enqueueJoinQuestion: pLimit(1),
    enqueueReminderTask: pLimit(1),
    enqueueFeedbackTask: pLimit(1),
  };
  const boundActions = Object.entries(ACTIONS).map(([name, action]) => [name, action.bind(null, context)]);
  return {store, actions: Object.fromEntries(boundActions)};
}
