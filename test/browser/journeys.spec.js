import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {expect, test} from '@playwright/test';
import {Client} from 'pg';
import {createDriver} from './createDriver';
import {readPdf} from './readPdf';
import {SETUP_KEYS} from './scenes/onboardingScenes';

const FLAG_TEXT = 'Above the usual threshold for heavy menstrual bleeding – discuss with your doctor.';

/** Sets up a fresh install and logs seven fully soaked night pads (12 mL each) and one clot. */
async function log85Ml(driver) {
  await driver.openApp();
  await driver.pressControlsByKey(...SETUP_KEYS);
  await driver.pressControls('Log change', 'Night', 'Fully soaked', 'Clot larger than a coin', 'Save');
  for (let totalMl = 25; totalMl <= 85; totalMl += 12) {
    await driver.phone.getByRole('button', {name: 'Fully soaked'}).waitFor();
    await driver.pressControls('Fully soaked');
    await driver.phone.getByLabel(`This period: ${totalMl} millilitres`).waitFor();
  }
}

async function findFeedbackRows(text) {
  const client = new Client(test.info().config.metadata.databaseUrl);
  await client.connect();
  try {
    return (await client.query('SELECT text, app_version, os FROM feedback WHERE text = $1', [text])).rows;
  } finally {
    await client.end();
  }
}

test('should attach a PDF with 85 mL and the flag sentence to the e-mail', async ({page}) => {
  const driver = createDriver(page);
  await log85Ml(driver);

  await driver.pressControls('Reports', 'New report', 'Create report', 'Share by e-mail');

  const attachment = page.getByRole('dialog', {name: 'Mail composer'}).getByRole('link');
  const [download] = await Promise.all([page.waitForEvent('download'), attachment.click()]);
  const [{text}] = await readPdf(await readFile(await download.path()));
  expect(text).toContain('85 mL');
  expect(text).toContain(FLAG_TEXT);
});

test('should keep the diary after a restart', async ({page}) => {
  const driver = createDriver(page);
  await log85Ml(driver);

  await page.reload();

  await expect(page.getByLabel('This period: 85 millilitres')).toBeVisible();
});

test('should store feedback that was written offline once the phone reconnects', async ({page}) => {
  const driver = createDriver(page);
  const text = `It's <b>good</b> 🙂 ${randomUUID()}`;
  await driver.openApp('empty');
  await driver.setPreviewState({isConnected: false});
  await driver.pressControls('Settings', 'Send feedback');
  await driver.typeText('Your feedback', text);
  await driver.pressControls('Send');
  await driver.waitForText('Queued');

  await driver.setPreviewState({isConnected: true});

  await driver.waitForText(/^Sent$/);
  expect(await findFeedbackRows(text)).toEqual([{text, app_version: expect.any(String), os: 'Android'}]);
});

test('should restore a backup on a new phone', async ({page, browser}) => {
  const oldPhone = createDriver(page);
  await log85Ml(oldPhone);
  await oldPhone.pressControls('Close message');
  const {path, recoveryCode} = await oldPhone.exportBackup();
  const newPhone = createDriver(await browser.newPage());
  await newPhone.openApp();

  await newPhone.pressControls('Restore a backup');
  await newPhone.chooseBackupFile(path);
  await newPhone.typeText('Recovery code', recoveryCode.toLowerCase());
  await newPhone.pressControls('Open backup', 'Restore');

  await expect(newPhone.page.getByLabel('This period: 85 millilitres')).toBeVisible();
});
