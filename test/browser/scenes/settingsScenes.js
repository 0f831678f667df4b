import {PIN} from '../createDriver';

const SETTINGS = 'settings.title';
const LOCK = [SETTINGS, 'lock.title'];
const BACKUP = [SETTINGS, 'backup.title'];

async function denyPermission(driver) {
  await driver.setPreviewState({isNotificationPermissionGranted: false});
  await driver.pressControlsByKey('settings.dailyReminder');
}

async function sendFeedbackWithEachStatus({page, t, typeText, pressControlsByKey, waitForText}) {
  for (const [draftStatus, status] of Object.entries({sent: 204, failed: 400, queued: 503})) {
    await page.route('**/api/feedback', (route) => route.fulfill({status}));
    await typeText(t('feedback.field'), 'Quick log is a great help at night.');
    await pressControlsByKey('feedback.send', 'common.closeMessage');
    await waitForText(t(`feedback.statuses.${draftStatus}`));
  }
}

async function openFeedbackDeletion(driver) {
  await sendFeedbackWithEachStatus(driver);
  await driver.pressControlsByKey('common.delete');
}

async function lockApp(driver) {
  await driver.pressControls(...PIN, ...PIN);
  await driver.waitForText(driver.t('lock.saved'));
  await driver.page.reload();
  await driver.waitForText(driver.t('lock.enter'));
}

async function enterWrongPins(driver) {
  await lockApp(driver);
  await driver.pressControls(...'111111'.repeat(5));
}

async function openForgotPin(driver) {
  await lockApp(driver);
  await driver.pressControlsByKey('lock.forgot');
}

async function openOwnBackup(driver, typedCode) {
  const {path, recoveryCode} = await driver.exportBackup();
  await driver.pressControlsByKey('common.closeMessage', 'restore.title');
  await driver.chooseBackupFile(path);
  await driver.typeText(driver.t('recoveryCode.title'), typedCode ?? recoveryCode);
  await driver.pressControlsByKey('restore.open');
  await driver.waitForText(driver.t(typedCode ? 'errors.backup_wrong_code' : 'restore.confirmTitle'));
}

async function stallExport(driver) {
  await driver.page.evaluate(() => {
    let appendCount = 0;
    window.previewServices.backupFiles.appendText = () => (++appendCount < 6 ? undefined : new Promise(() => {}));
  });
  await driver.pressControlsByKey('backup.export', 'recoveryCode.confirm', 'backup.export');
}

export const SETTINGS_SCENES = [
  {name: 'info', keys: ['info.title']},
  {name: 'info-no-match', keys: ['info.title'], setUp: ({t, typeText}) => typeText(t('info.search'), 'xylophone')},
  {name: 'info-help', keys: ['info.title', 'info.helpNow']},
  {name: 'settings', keys: [SETTINGS]},
  {name: 'settings-permission-denied', keys: [SETTINGS], setUp: denyPermission},
  {name: 'settings-method', keys: [SETTINGS, 'settings.method', 'methods.diary']},
  {name: 'settings-profile', keys: [SETTINGS, 'profile.title']},
  {name: 'dialog-language', keys: [SETTINGS, 'settings.language']},
  {name: 'dialog-delete-all', keys: [SETTINGS, 'deleteAll.title']},
  {name: 'dialog-delete-all-again', keys: [SETTINGS, 'deleteAll.title', 'deleteAll.first.confirm']},
  {name: 'about', keys: [SETTINGS, 'about.title']},
  {name: 'licenses', keys: [SETTINGS, 'about.title', 'about.licenses']},
  {name: 'feedback-empty', keys: [SETTINGS, 'feedback.title']},
  {name: 'feedback', keys: [SETTINGS, 'feedback.title'], setUp: sendFeedbackWithEachStatus},
  {name: 'dialog-delete-feedback', keys: [SETTINGS, 'feedback.title'], setUp: openFeedbackDeletion},
  {name: 'lock-choose-pin', keys: LOCK, setUp: (driver) => driver.pressControls('1', '2')},
  {name: 'lock', keys: LOCK, setUp: lockApp},
  {name: 'lock-delayed', keys: LOCK, setUp: enterWrongPins},
  {name: 'dialog-forgot-pin', keys: LOCK, setUp: openForgotPin},
  {name: 'backup', keys: BACKUP},
  {name: 'backup-recovery-code', keys: [...BACKUP, 'backup.export']},
  {name: 'dialog-backup-progress', keys: BACKUP, setUp: stallExport},
  {name: 'restore', keys: [...BACKUP, 'restore.title']},
  {name: 'restore-wrong-code', setUp: (driver) => openOwnBackup(driver, 'ABCD '.repeat(8))},
  {name: 'dialog-restore', setUp: openOwnBackup},
].map((scene) => ({sampleId: 'treatment', ...scene}));
