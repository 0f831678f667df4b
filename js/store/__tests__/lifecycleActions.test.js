import {listDocumentFileNames} from '../../../test/storage/storeHelpers';
import {buildPad, buildRange, getDate} from '../../../test/store/diaries';
import {
  createSeededServices,
  flushPromises,
  logEntries,
  restartApp,
  setToday,
  setUpApp,
  startApp,
  startUntilReady,
  suspendCall,
  waitForState,
} from '../../../test/store/storeHarness';

async function setUpPopulatedApp() {
  const app = await setUpApp(1);
  app.services.server.setReachable(false);
  await logEntries(app, [buildPad(1)]);
  await app.actions.updateReminderSettings({isReminderEnabled: true});
  await app.actions.saveTreatment({name: 'Iron', startDate: getDate(1), endDate: null});
  await app.actions.saveReport(await app.actions.createReport({range: buildRange(1, 1)}));
  await app.actions.submitFeedback('Hello');
  await app.actions.setPin('123456');
  await flushPromises();
  app.services.fileSharing.deleteSharedFiles.mockClear();
  return app;
}

function expectErased({getState, services}) {
  expect(getState()).toMatchObject({
    status: 'ready',
    profile: null,
    days: [],
    treatments: [],
    reports: [],
    draftReport: null,
    feedbackDrafts: [],
    isPinSet: false,
    notice: null,
  });
  expect(listDocumentFileNames(services)).toEqual([]);
  expect(services.keyValueStore.items.size).toBe(0);
  expect(services.notifications.listReminders()).toEqual([]);
  expect(services.fileSharing.deleteSharedFiles).toHaveBeenCalled();
}

describe('refreshToday', () => {
  it('should keep a period open for three days after its last entry', async () => {
    const app = await startApp(await createSeededServices({entries: [buildPad(1)]}));
    setToday(getDate(4), '23:59');
    app.actions.refreshToday();

    expect(app.getState().periods).toMatchObject([{state: 'open', endDate: null}]);
  });

  it('should close a period on the fourth day, with its last entry as the end', async () => {
    const app = await startApp(await createSeededServices({entries: [buildPad(1)]}));
    setToday(getDate(5), '00:00');
    app.actions.refreshToday();

    expect(app.getState().periods).toMatchObject([{state: 'closed', endDate: getDate(1)}]);
  });
});

describe('deleteAllData', () => {
  it('should remove everything', async () => {
    const app = await setUpPopulatedApp();
    await app.actions.deleteAllData();

    expectErased(app);
  });

  it('should replace the key', async () => {
    const app = await setUpPopulatedApp();
    const previousKey = app.services.keyStore.items.get('dataKey');
    await app.actions.deleteAllData();

    expect(app.services.keyStore.items.get('dataKey')).not.toBe(previousKey);
  });

  it.each([
    ['keyStore', 'clearItems', 0],
    ['files', 'deleteAllFiles', 0],
    ['fileSharing', 'deleteSharedFiles', 0],
    ['notifications', 'cancelAllNotifications', 0],
    ['keyValueStore', 'removeItem', 0],
    ['keyValueStore', 'removeItem', 1],
    ['keyStore', 'setItem', 0],
    ['files', 'writeFile', 0],
    ['files', 'writeFile', 1],
  ])(
    'should finish at the next start after termination in %s.%s, call %i',
    async (serviceName, methodName, callIndex) => {
      const app = await setUpPopulatedApp();
      const {called} = suspendCall(app.services[serviceName], methodName, callIndex);
      app.actions.deleteAllData();
      await called;

      expectErased(await restartApp(app));
    },
  );

  it('should report a failure instead of showing Welcome', async () => {
    const app = await setUpPopulatedApp();
    app.services.files.interruptAfter(0);
    await app.actions.deleteAllData();

    expect(app.getState()).toMatchObject({status: 'failed', startupError: {code: 'delete_failed'}});
  });

  it('should discard a history load in progress', async () => {
    const {app, startup} = await startUntilReady(
      await createSeededServices({entries: [buildPad(-90), buildPad(-60), buildPad(1)]}),
    );
    const {called, resumeCall} = suspendCall(app.services.files, 'readFile');
    await called;
    const deletion = app.actions.deleteAllData();
    resumeCall();
    await Promise.all([deletion, startup]);

    expectErased(app);
  });

  it('should store nothing for feedback that was being sent', async () => {
    const app = await setUpApp(1);
    const {called, resumeCall} = suspendCall(app.services.api, 'sendFeedback');
    await app.actions.submitFeedback('Hello');
    await called;
    const deletion = app.actions.deleteAllData();
    await waitForState(app, ({status, profile}) => status === 'ready' && profile === null);
    resumeCall();
    await deletion;

    expectErased(app);
  });

  it('should store no entry whose save was queued behind it', async () => {
    const app = await setUpApp(1);
    await Promise.allSettled([app.actions.deleteAllData(), app.actions.addEntries([buildPad(1)])]);

    expectErased(app);
  });

  it('should cancel a save that waits for the "Same period" answer', async () => {
    const app = await setUpApp(7);
    const onSettled = jest.fn();
    await logEntries(app, [buildPad(1)]);
    app.actions.addEntries([buildPad(7)]).then(onSettled);
    await waitForState(app, (state) => state.joinQuestion);
    await app.actions.deleteAllData();

    expect(onSettled).toHaveBeenCalledWith(null);
  });
});
