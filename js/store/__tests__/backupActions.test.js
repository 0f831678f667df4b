import {buildChange} from '../../../test/builders';
import {corruptFile, listDocumentFileNames} from '../../../test/storage/storeHelpers';
import {
  createSeededServices,
  exportBackup,
  listEntries,
  restartApp,
  restoreBackup,
  setUpApp,
  startApp,
} from '../../../test/store/storeHarness';

describe('exportBackup', () => {
  it('should keep the recovery code for later backups', async () => {
    const app = await setUpApp(1);
    const {code} = await exportBackup(app);

    expect((await exportBackup(await restartApp(app))).code).toBe(code);
  });

  it.each([
    ['saved', '2027-03-27T12:00:00+01:00'],
    ['cancelled', null],
  ])('should record the last backup of a %s export as %s', async (saveResult, expectedTime) => {
    const app = await setUpApp(1);
    app.services.backupFiles.setSaveResult(saveResult);
    await exportBackup(app);

    expect(app.getState().settings.lastBackupAt).toBe(expectedTime);
  });

  it('should delete the temporary file after a failure', async () => {
    const app = await setUpApp(1);
    app.services.backupFiles.setDiskFull(true);

    await expect(exportBackup(app)).rejects.toMatchObject({code: 'disk_full'});
    expect(app.services.backupFiles.temporaryFiles.size).toBe(0);
  });

  describe('with a damaged month', () => {
    let backup;

    beforeEach(async () => {
      const services = await createSeededServices({entries: [buildChange('2027-01-10'), buildChange('2027-02-10')]});
      corruptFile(services, listDocumentFileNames(services).at(-1));
      const app = await startApp(services);
      await app.actions.acknowledgeDamage();
      backup = await exportBackup(await restartApp(app));
    });

    it('should report the omission', () => {
      expect(backup.omittedNames).toEqual(['month/2027-02']);
    });

    it('should still know the month as lost after a restore', async () => {
      const app = await startApp();
      await restoreBackup(app, backup);

      expect(app.store.getState().lostMonths).toEqual(['2027-02']);
    });

    it('should export the other months', async () => {
      const app = await startApp();
      await restoreBackup(app, backup);

      expect(listEntries(app)).toMatchObject([{date: '2027-01-10'}]);
    });
  });
});
