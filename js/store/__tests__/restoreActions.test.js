import {readBackupText, writeBackupText} from '../../../test/storage/backupHelpers';
import {listDocumentFileNames} from '../../../test/storage/storeHelpers';
import {buildDayRating, buildPad, buildRange, getDate} from '../../../test/store/diaries';
import {
  exportBackup,
  listEntries,
  logEntries,
  restartApp,
  restoreBackup,
  setToday,
  setUpApp,
  startApp,
  suspendCall,
} from '../../../test/store/storeHarness';
import {describeError} from '../../i18n/describeError';

function getUserData(app) {
  const {profile, days, periods, treatments, reports} = app.getState();
  return {profile, days, periods, treatments, reports};
}

async function setUpOtherDiary() {
  const app = await setUpApp(7, {method: 'diary'});
  await logEntries(app, [buildDayRating(-40)]);
  return app;
}

describe('pickBackupFile', () => {
  it('should reject valid JSON that is not a backup, and change nothing', async () => {
    const app = await setUpOtherDiary();
    const expectedData = getUserData(app);
    app.services.backupFiles.setPickedText('{"entries": []}');
    const message = await app.actions
      .pickBackupFile()
      .catch((error) => describeError(error, app.getState().localization));

    expect(message).toMatch(/This isn.t a Milli backup/);
    expect(getUserData(await restartApp(app))).toEqual(expectedData);
  });
});

describe('inspectBackup', () => {
  it('should count the periods whatever the order of the months in the file', async () => {
    const app = await setUpApp(7);
    await logEntries(app, [buildPad(-30), buildPad(5), buildPad(6)]);
    const {code, text} = await exportBackup(app);
    const {documents} = await readBackupText(text, {recoveryCode: code});
    const contentByName = Object.fromEntries(documents.reverse().map(({name, content}) => [name, content]));
    app.services.backupFiles.setPickedText((await writeBackupText(contentByName, {recoveryCode: code})).text);
    const {summary} = await app.actions.inspectBackup({file: await app.actions.pickBackupFile(), typedCode: code});

    expect(summary).toEqual({periodCount: 2, entryCount: 3, reportCount: 0});
  });
});

describe('restoreBackup', () => {
  let sourceApp;
  let backup;

  beforeEach(async () => {
    sourceApp = await setUpApp(7);
    const {actions} = sourceApp;
    await logEntries(sourceApp, [buildPad(5), buildPad(6)]);
    await actions.saveTreatment({name: 'Iron', startDate: getDate(1), endDate: null});
    await actions.saveReport(await actions.createReport({range: buildRange(1, 7)}));
    await actions.updateReminderSettings({isReminderEnabled: true, reminderTime: '07:30'});
    backup = await exportBackup(sourceApp);
  });

  it('should give the same data and totals on a fresh install with another key', async () => {
    const app = await startApp();
    await restoreBackup(app, backup);

    expect(app.getState().periods).toMatchObject([{totalMl: 12}]);
    expect(getUserData(await restartApp(app))).toEqual(getUserData(sourceApp));
  });

  it('should replace an existing diary, however old the entries are', async () => {
    const app = await setUpOtherDiary();
    setToday(getDate(200));
    await restoreBackup(app, backup);

    expect(listEntries(app)).toEqual(listEntries(sourceApp));
  });

  it('should recover from a lost key', async () => {
    const {services} = await setUpOtherDiary();
    services.keyStore.items.clear();
    const app = await startApp(services);

    expect(app.getState().startupError.code).toBe('key_missing');

    await restoreBackup(app, backup);

    expect(getUserData(await restartApp(app))).toEqual(getUserData(sourceApp));
  });

  it('should replace the scheduled reminders', async () => {
    const app = await setUpApp(7, {lastPeriodStart: getDate(1)});
    await app.actions.updateReminderSettings({isExpectedStartReminderEnabled: true});
    await restoreBackup(app, backup);

    expect(app.services.notifications.listReminderTimes()).toEqual([`${getDate(8)} 07:30`, `${getDate(9)} 07:30`]);
  });

  it('should keep the restored settings if the app is terminated at the permission request', async () => {
    const app = await startApp();
    const {called} = suspendCall(app.services.notifications, 'requestPermission');
    restoreBackup(app, backup);
    await called;

    expect((await restartApp(app)).getState().settings).toMatchObject({isReminderEnabled: true, reminderTime: '07:30'});
  });

  it('should keep the typed code for later backups', async () => {
    const app = await startApp();
    await restoreBackup(app, {...backup, code: backup.code.toLowerCase()});

    expect(await app.actions.getRecoveryCode()).toMatchObject({code: backup.code, isConfirmed: true});
  });

  it('should keep the PIN without asking for it', async () => {
    const app = await setUpOtherDiary();
    await app.actions.setPin('123456');
    await restoreBackup(app, backup);

    expect(app.getState()).toMatchObject({isPinSet: true, isLocked: false});
  });

  it('should lock if the app returns from a minute in the background while the diary reopens', async () => {
    const app = await setUpOtherDiary();
    await app.actions.setPin('123456');
    const {called, resumeCall} = suspendCall(app.services.keyValueStore, 'getItem');
    const restore = restoreBackup(app, backup);
    await called;
    app.actions.enterBackground();
    jest.setSystemTime(Date.now() + 60_000);
    app.actions.enterForeground();
    resumeCall();
    await restore;

    expect(app.getState().isLocked).toBe(true);
  });

  it('should keep the previous files until the next start, because writes are not flushed', async () => {
    const app = await setUpOtherDiary();
    const previousFileNames = listDocumentFileNames(app.services);
    await restoreBackup(app, backup);

    expect(listDocumentFileNames(app.services)).toEqual(expect.arrayContaining(previousFileNames));
  });

  it('should leave no previous file after the next start', async () => {
    const app = await setUpOtherDiary();
    const previousFileNames = listDocumentFileNames(app.services);
    await restoreBackup(app, backup);
    await restartApp(app);

    expect(previousFileNames.filter((fileName) => app.services.files.contents.has(fileName))).toEqual([]);
  });

  it('should change nothing if it fails', async () => {
    const app = await setUpOtherDiary();
    const expectedData = getUserData(app);
    app.services.files.interruptAfter(3);

    await expect(restoreBackup(app, backup)).rejects.toMatchObject({code: 'write_failed'});
    app.services.files.clearInterruption();

    expect(getUserData(app)).toEqual(expectedData);
    expect(getUserData(await restartApp(app))).toEqual(expectedData);
    expect(app.getState().settings.isReminderEnabled).toBe(false);
  });
});
