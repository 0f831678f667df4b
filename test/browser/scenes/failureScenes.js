// Start-up reads two manifests, the profile and two months of this sample. Later reads are the history.
const STARTUP_READ_COUNT = 5;

/** Restarts the app with a `readFile` that, after `readCount` reads, rejects with `code` or, without one, hangs. */
async function restartWithFailingReads({page}, failure) {
  await page.addInitScript(({readCount, code}) => {
    Object.defineProperty(window, 'previewServices', {
      set({files}) {
        const {readFile} = files;
        let remainingCount = readCount;
        files.readFile = (fileName) => {
          if (remainingCount-- > 0) {
            return readFile(fileName);
          }
          return code ? Promise.reject({code}) : new Promise(() => {});
        };
      },
    });
  }, failure);
  await page.reload();
}

function createStartupScene(name, code) {
  async function setUp(driver) {
    await restartWithFailingReads(driver, {readCount: 0, code});
    await driver.waitForText(driver.t('deleteAll.title'));
  }
  return {name, setUp};
}

function createHistoryScene(name, code) {
  async function setUp(driver) {
    await restartWithFailingReads(driver, {readCount: STARTUP_READ_COUNT, code});
    await driver.pressControlsByKey('calendar.title');
  }
  return {name, setUp};
}

async function damageOlderMonth({page, t, waitForText}) {
  await page.addInitScript((readCount) => {
    Object.defineProperty(window, 'previewServices', {
      set({files}) {
        const {readFile} = files;
        const fileNames = [];
        files.readFile = async (fileName) => {
          fileNames.push(fileName);
          return fileName === fileNames[readCount] ? btoa('damaged') : readFile(fileName);
        };
      },
    });
  }, STARTUP_READ_COUNT);
  await page.reload();
  await waitForText(t('damage.title'));
}

async function exportWithDamagedMonth(driver) {
  await damageOlderMonth(driver);
  await driver.pressControlsByKey(
    'damage.continue',
    'settings.title',
    'backup.title',
    'backup.export',
    'recoveryCode.confirm',
    'backup.export',
  );
  await driver.waitForText(driver.t('backup.omittedTitle'));
}

async function crashAboutScreen(driver) {
  await driver.page.evaluate(() => {
    window.previewServices.device.getAppVersion = undefined;
  });
  await driver.pressControlsByKey('settings.title', 'about.title');
}

export const FAILURE_SCENES = [
  createStartupScene('startup-lost-key', 'key_missing'),
  createStartupScene('startup-key-store', 'key_store_unavailable'),
  createStartupScene('startup-newer-format', 'newer_format'),
  createStartupScene('startup-disk-full', 'disk_full'),
  createStartupScene('startup-unreadable', 'read_failed'),
  createStartupScene('startup-deletion', 'delete_failed'),
  createHistoryScene('history-loading'),
  createHistoryScene('history-failed', 'read_failed'),
  {name: 'dialog-damage', setUp: damageOlderMonth},
  {name: 'dialog-backup-incomplete', setUp: exportWithDamagedMonth},
  {name: 'crash', setUp: crashAboutScreen},
].map((scene) => ({sampleId: 'treatment', ...scene}));
