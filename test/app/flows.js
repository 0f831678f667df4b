import {screen} from '@testing-library/react-native';
import {corruptFile, listDocumentFileNames} from '../storage/storeHelpers';
import {buildDiary} from './diaries';
import {enterPin, pressControls, typeText} from './interactions';
import {launchApp, restartApp} from './launchApp';

// Each flow starts on Home unless its comment says otherwise.

export const PIN = '135790';

/** Starts on Welcome and ends on Home. */
export function completeSetup() {
  const unknownLabel = 'It varies, or I’m not sure';
  return pressControls(/^I understand/, 'Get started', 'Next', 'Next', unknownLabel, 'Next', 'Pads', 'Next', 'Finish');
}

/** Ends on Settings. */
export async function enableAppLock() {
  await pressControls('Settings', 'App lock');
  await enterPin(PIN);
  await enterPin(PIN);
}

/** Reads the code from the recovery code screen. */
export function readRecoveryCode() {
  return screen.getByLabelText(/^Recovery code: /).props.children;
}

/** Makes the first backup and ends on the backup screen. Resolves to `{text, recoveryCode}`. */
export async function exportBackup({backupFiles}) {
  await pressControls('Settings', 'Back up and restore', 'Back up now');
  const recoveryCode = readRecoveryCode();
  await pressControls(/^I have kept this code/, 'Back up now');
  return {text: backupFiles.savedFiles.at(-1)?.text, recoveryCode};
}

/** Starts on any screen that offers a restore. */
export function chooseBackupFile({backupFiles}, text) {
  backupFiles.setPickedText(text);
  return pressControls('Restore a backup', 'Choose backup file');
}

/** Starts on any screen that offers a restore, and ends before the confirmation. */
export async function openBackup(services, {text, recoveryCode}) {
  await chooseBackupFile(services, text);
  await typeText('Recovery code', recoveryCode);
  await pressControls('Open backup');
}

/** Opens the PDF from the report preview. Resolves to its HTML. */
export async function openReportHtml({pdfRenderer}) {
  await pressControls('Open PDF');
  return pdfRenderer.renderPdf.mock.lastCall[0].html;
}

/** Logs a half-soaked product, corrupts the document that this wrote, and restarts the app. */
export async function damageCurrentMonth(services) {
  await pressControls('Log change', 'Half', 'Save');
  corruptFile(services, listDocumentFileNames(services).at(-1));
  await restartApp(services);
}

/** Launches with 6 mL on 30 November and on 8 January, and with December lost to damage. Ends on Home. */
export async function launchWithLostMonth(treatments = []) {
  const services = await launchApp({
    diary: {...buildDiary('2026-11-30', '2026-12-01', '2026-12-20', '2027-01-08'), treatments},
  });
  const decemberFileName = listDocumentFileNames(services).at(-2);
  corruptFile(services, decemberFileName);
  await restartApp(services);
  await pressControls('Continue');
  return services;
}
