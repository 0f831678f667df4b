import {screen} from '@testing-library/react-native';
import {buildDiary, OPEN_PERIOD, TWO_PERIODS} from '../../../test/app/diaries';
import {
  chooseBackupFile,
  damageCurrentMonth,
  exportBackup,
  openBackup,
  readRecoveryCode,
} from '../../../test/app/flows';
import {getControl, pressControls} from '../../../test/app/interactions';
import {addReadLatency, launchApp, restartApp, waitForText} from '../../../test/app/launchApp';

describe('backup', () => {
  it('should not export until the recovery code is confirmed as kept', async () => {
    await launchApp({diary: {}});

    await pressControls('Settings', 'Back up and restore', 'Back up now');

    expect(getControl('Back up now')).toBeDisabled();
  });

  it('should show the date of the last backup', async () => {
    await exportBackup(await launchApp({diary: {}}));

    expect(screen.getByText('Last backup 9 January 2027')).toBeOnTheScreen();
  });

  it('should keep the recovery code for a later backup', async () => {
    const services = await launchApp({diary: {}});
    const {recoveryCode} = await exportBackup(services);

    await pressControls('Back up now', 'Show recovery code');

    expect(services.backupFiles.savedFiles).toHaveLength(2);
    expect(readRecoveryCode()).toBe(recoveryCode);
  });

  it('should show progress while it writes', async () => {
    const services = await launchApp({diary: {}});
    jest.spyOn(services.backupFiles, 'appendText').mockReturnValue(new Promise(() => {}));

    await exportBackup(services);

    expect(screen.getByRole('progressbar', {name: 'Making your backup'})).toBeOnTheScreen();
  });

  it('should not record a backup whose destination was cancelled', async () => {
    const services = await launchApp({diary: {}});
    services.backupFiles.setSaveResult('cancelled');

    await exportBackup(services);
    await pressControls('Go back');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it('should report a full disk', async () => {
    const services = await launchApp({diary: {}});
    services.backupFiles.setDiskFull(true);

    await exportBackup(services);

    expect(screen.getByText(/^Not saved: your phone is full/)).toBeOnTheScreen();
  });

  it('should name a damaged month that it omits', async () => {
    const services = await launchApp({diary: {}});
    await damageCurrentMonth(services);
    await pressControls('Continue');

    await exportBackup(services);

    expect(screen.getByText(/not in the backup: Entries of January 2027/)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  const RESTORED_TOTAL = 'Last period: at least 85 millilitres';
  let backup;

  async function launchBackupScreen() {
    const services = await launchApp({diary: OPEN_PERIOD});
    await pressControls('Settings', 'Back up and restore');
    return services;
  }

  // The export needs the fake timers of `beforeEach`. It runs once, because no test changes its result.
  beforeEach(async () => {
    if (!backup) {
      backup = await exportBackup(await launchApp({diary: TWO_PERIODS}));
      screen.unmount();
    }
  });

  it('should restore on a new phone from Welcome', async () => {
    await openBackup(await launchApp(), backup);

    await pressControls('Restore');

    expect(screen.getByLabelText(RESTORED_TOTAL)).toBeOnTheScreen();
  });

  it('should replace the diary from Settings', async () => {
    const services = await launchBackupScreen();
    await openBackup(services, backup);
    addReadLatency(services);

    await pressControls('Replace and restore');
    await waitForText('Your diary is restored');

    expect(screen.getByLabelText(RESTORED_TOTAL)).toBeOnTheScreen();
  });

  it('should restore from the lost-key screen', async () => {
    const services = await launchApp({diary: OPEN_PERIOD});
    services.keyStore.items.clear();
    await restartApp(services);

    await openBackup(services, backup);
    await pressControls('Replace and restore');

    expect(screen.getByLabelText(RESTORED_TOTAL)).toBeOnTheScreen();
  });

  it('should say what the backup holds and what it replaces', async () => {
    await openBackup(await launchBackupScreen(), backup);

    expect(screen.getByText(/holds 2 periods, 9 entries and 0 reports/)).toBeOnTheScreen();
    expect(screen.getByText(/on this phone: 1 period, 1 entry and 0 reports/)).toBeOnTheScreen();
  });

  it('should change nothing when the confirmation is cancelled', async () => {
    const services = await launchBackupScreen();
    const storedFiles = new Map(services.files.contents);

    await openBackup(services, backup);
    await pressControls('Cancel');

    expect(services.files.contents).toEqual(storedFiles);
  });

  it('should keep the diary when the disk is full', async () => {
    const services = await launchBackupScreen();
    await openBackup(services, backup);

    services.files.setDiskFull(true);
    await pressControls('Replace and restore');
    expect(screen.getByText(/^Not saved: your phone is full/)).toBeOnTheScreen();

    await restartApp(services);
    expect(screen.getByLabelText('This period: 6 millilitres')).toBeOnTheScreen();
  });

  it('should accept the code in lower case with dashes', async () => {
    const recoveryCode = backup.recoveryCode.toLowerCase().replace(/\s+/g, '-');

    await openBackup(await launchApp(), {...backup, recoveryCode});

    expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
  });

  it('should schedule the reminders of the restored diary', async () => {
    const oldPhone = await launchApp({diary: buildDiary('2027-01-07')});
    await pressControls('Remind me');
    const reminderBackup = await exportBackup(oldPhone);
    screen.unmount();
    const newPhone = await launchApp();

    await openBackup(newPhone, reminderBackup);
    await pressControls('Restore');

    expect(newPhone.notifications.listReminderTimes()).toEqual(['2027-01-09 20:00', '2027-01-10 20:00']);
  });

  it.each([
    ['a wrong code', () => ({recoveryCode: 'A'.repeat(32)}), /^That code doesn’t open this backup/],
    ['a short code', () => ({recoveryCode: 'ABCD'}), /^A recovery code has 32 letters and digits/],
    ['a code with a symbol', () => ({recoveryCode: '?'.repeat(32)}), /^A recovery code has only the letters/],
    ['a truncated file', (text) => ({text: text.slice(0, text.length / 2)}), /^This backup is cut short/],
    ['an altered file', (text) => ({text: text.replace(/\n.*/, '')}), /^This backup has been changed/],
  ])('should reject %s and change nothing', async (_, getChanges, expectedMessage) => {
    const services = await launchBackupScreen();
    const storedFiles = new Map(services.files.contents);

    await openBackup(services, {...backup, ...getChanges(backup.text)});

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.files.contents).toEqual(storedFiles);
  });

  it.each([
    ['another kind of file', () => '{"entries": []}', 'This isn’t a Milli backup.'],
    ['a newer format', (text) => text.replace('MILLI-BACKUP 1', 'MILLI-BACKUP 2'), /made by a newer version/],
    ['a file over 200 MB', () => 'a'.repeat(200 * 2 ** 20 + 1), /over the limit of 200 MB/],
  ])('should reject %s before asking for the code', async (_, getText, expectedMessage) => {
    await chooseBackupFile(await launchApp(), getText(backup.text));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Recovery code')).toBeNull();
  });
});
