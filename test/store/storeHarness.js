import {DEFAULT_PROFILE} from '../../dev/samples/sampleBuilders';
import {seedDiary} from '../../dev/samples/seedDiary';
import {createAppStore} from '../../js/store/createAppStore';
import {createFakeServices} from '../fakes/createFakeServices';
import {getDate} from './diaries';

// Only the clock is fake, so that an action that yields to the event loop can be awaited.
beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask']});
  setToday(getDate(1));
});

afterEach(() => jest.useRealTimers());

export function setToday(date, time = '12:00') {
  jest.setSystemTime(new Date(`${date}T${time}`));
}

/** Returns a new, unstarted app on the phone that `services` represents. */
export function createApp(services = createFakeServices()) {
  const {store, actions} = createAppStore(services);
  return {store, actions, services, getState: store.getState};
}

export async function startApp(services) {
  const app = createApp(services);
  await app.actions.startApp();
  return app;
}

export function restartApp({services}) {
  return startApp(services);
}

/** Installs the app and completes Setup at noon on `todayNumber`. */
export async function setUpApp(todayNumber, answers) {
  setToday(getDate(todayNumber));
  const app = await startApp();
  await app.actions.completeSetup({...DEFAULT_PROFILE, consentAcceptedAt: '2027-01-01T12:00:00+01:00', ...answers});
  return app;
}

export async function createSeededServices(diary) {
  const services = createFakeServices();
  await seedDiary(services, diary);
  return services;
}

/** Resolves to the first state that satisfies `predicate`. */
export function waitForState({store}, predicate) {
  return new Promise((resolve) => {
    const checkState = (state) => predicate(state) && resolve(state);
    checkState(store.getState());
    store.subscribe(checkState);
  });
}

/** Resolves as soon as Home has its data. `startup` resolves when the history has loaded too. */
export async function startUntilReady(services) {
  const app = createApp(services);
  const startup = app.actions.startApp();
  const readyState = await waitForState(app, (state) => state.status === 'ready');
  return {app, startup, readyState};
}

/** Runs `action` and gives `answer` ('same', 'new' or null) to each "Same period" question that it raises. */
export async function runWithAnswer({store}, answer, action) {
  const unsubscribe = store.subscribe(({joinQuestion}) => joinQuestion?.resolve(answer));
  try {
    return await action();
  } finally {
    unsubscribe();
  }
}

/** Saves each of `entries` in its own write. */
export async function logEntries(app, entries, joinAnswer = 'new') {
  for (const entry of entries) {
    await runWithAnswer(app, joinAnswer, () => app.actions.addEntries([entry]));
  }
}

export function listEntries(app) {
  return app.getState().days.flatMap((day) => day.entries);
}

/** Waits for background work that uses no timer. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Suspends one future call of `service[methodName]`. `called` resolves when it starts, and `resumeCall` lets it run. */
export function suspendCall(service, methodName, callIndex = 0) {
  const method = service[methodName];
  let callCount = 0;
  let resumeCall;
  const resumed = new Promise((resolve) => (resumeCall = resolve));
  const called = new Promise((resolve) => {
    service[methodName] = async (...parameters) => {
      if (callCount++ === callIndex) {
        service[methodName] = method;
        resolve();
        await resumed;
      }
      return method(...parameters);
    };
  });
  return {called, resumeCall};
}

/** Confirms the recovery code and exports. Resolves to `{code, text, isSaved, omittedNames}`. */
export async function exportBackup({actions, services}) {
  const {code} = await actions.getRecoveryCode();
  await actions.confirmRecoveryCode(code);
  const result = await actions.exportBackup();
  return {...result, code, text: services.backupFiles.savedFiles.at(-1)?.text};
}

async function inspectBackup({actions, services}, {code, text}) {
  services.backupFiles.setPickedText(text);
  return actions.inspectBackup({file: await actions.pickBackupFile(), typedCode: code});
}

export async function restoreBackup(app, exportedBackup) {
  await app.actions.restoreBackup(await inspectBackup(app, exportedBackup));
}
