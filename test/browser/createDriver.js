import {getTranslator} from '../../js/i18n/translator';
import {createNamePattern} from '../createNamePattern';

export const NOW = '2027-01-09T18:00:00+01:00';
export const PIN = '246810';

// Longer than the interval within which the app treats two taps as one.
const PRESS_INTERVAL_MS = 600;
const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'switch', 'link'];

/** Drives the preview in `page` as a user would. `t` translates the labels of `language`. */
export function createDriver(page, language = 'en') {
  const t = getTranslator(language);
  const phone = page.locator('#phone');

  /** Opens a fresh install, or the sample diary with `sampleId`. */
  async function openApp(sampleId) {
    await page.clock.install({time: NOW});
    await page.goto(sampleId ? `/?sample=${sampleId}` : '/');
    await phone.getByRole('heading').first().waitFor();
  }

  function findControl(label) {
    const locators = CONTROL_ROLES.map((role) => phone.getByRole(role, {name: createNamePattern(label)}));
    return locators.reduce((combined, locator) => combined.or(locator)).first();
  }

  async function pressControls(...labels) {
    for (const label of labels) {
      await findControl(label).click();
      await page.clock.runFor(PRESS_INTERVAL_MS);
    }
  }

  /** Like `pressControls`, with keys of the string table. */
  function pressControlsByKey(...stringKeys) {
    return pressControls(...stringKeys.map((stringKey) => t(stringKey)));
  }

  function typeText(label, text) {
    return phone.getByLabel(label, {exact: true}).fill(text);
  }

  async function pickValue(label, value) {
    await pressControls(label);
    await phone.locator('input[type=date], input[type=time]').fill(value);
    await pressControlsByKey('common.done');
  }

  /** Waits for `text` on the screen in front. Screens further back in the stack are still in the DOM. */
  function waitForText(text) {
    return phone.getByText(text).filter({visible: true}).last().waitFor();
  }

  async function chooseBackupFile(file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressControlsByKey('restore.chooseFile')]);
    await chooser.setFiles(file);
  }

  /** Makes the first backup from Home. Resolves to `{path, recoveryCode}`. */
  async function exportBackup() {
    await pressControlsByKey('settings.title', 'backup.title', 'backup.export', 'recoveryCode.confirm');
    const recoveryCode = await phone.getByRole('group', {name: t('recoveryCode.title')}).innerText();
    const [download] = await Promise.all([page.waitForEvent('download'), pressControlsByKey('backup.export')]);
    await waitForText(t('backup.saved'));
    return {path: await download.path(), recoveryCode};
  }

  function setPreviewState(state) {
    return page.evaluate((changes) => window.previewStore.setState(changes), state);
  }

  return {
    page,
    phone,
    t,
    openApp,
    findControl,
    pressControls,
    pressControlsByKey,
    typeText,
    pickValue,
    waitForText,
    chooseBackupFile,
    exportBackup,
    setPreviewState,
  };
}
