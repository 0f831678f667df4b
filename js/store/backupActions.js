import {getLocalDate} from '../domain/dates';
import {splitRecoveryCode, generateRecoveryCode} from '../storage/backup/recoveryCode';
import {writeBackup} from '../storage/backup/writeBackup';
import {getNow} from './clock';
import {isMonthDocument, LOST_MONTH_CONTENT, readDocument} from './loading';
import {updateSettings} from './settingsActions';

/** Returns `{code, groups, isConfirmed}`: the stored recovery code, or a new one that is not stored yet. */
export async function getRecoveryCode(context) {
  const stored = await readDocument(context, 'recoveryCode');
  const code = stored?.code ?? generateRecoveryCode();
  return {code, groups: splitRecoveryCode(code), isConfirmed: stored !== undefined};
}

export function confirmRecoveryCode(context, code) {
  return context.enqueueWrite(() => context.documents.commitDocuments({recoveryCode: {code}}));
}

function selectPortableSettings({isReminderEnabled, reminderTime, isExpectedStartReminderEnabled, language}) {
  return {isReminderEnabled, reminderTime, isExpectedStartReminderEnabled, language};
}

async function writeBackupFile(context, {path, createdAt, onProgress}) {
  const {documents, services, getState} = context;
  const lostMonthNames = [];

  async function readContent(name) {
    const content =
      name === 'settings' ? selectPortableSettings(getState().settings) : await readDocument(context, name);
    if (content === undefined && isMonthDocument(name)) {
      lostMonthNames.push(name);
      return LOST_MONTH_CONTENT;
    }
    return content;
  }

  const {omittedNames} = await writeBackup({
    backupFiles: services.backupFiles,
    path,
    createdAt,
    onProgress,
    recoveryCode: (await readDocument(context, 'recoveryCode')).code,
    documentNames: ['settings', ...documents.listDocumentNames(), ...documents.listLostDocumentNames()],
    readDocument: readContent,
  });
  return {omittedNames: [...lostMonthNames, ...omittedNames]};
}

/**
 * Exports the diary under the confirmed recovery code to a destination that the user picks.
 * Resolves to `{isSaved, omittedNames}`; `omittedNames` lists the damaged documents that are not in the file.
 */
export async function exportBackup(context, onProgress) {
  const {backupFiles} = context.services;
  const createdAt = getNow();
  const fileName = `Milli-${getLocalDate(createdAt)}.millibackup`;
  const path = await backupFiles.createTemporaryFile(fileName);
  try {
    // As a write task it sees one consistent version of every document.
    const {omittedNames} = await context.enqueueWrite(() => writeBackupFile(context, {path, createdAt, onProgress}));
    const isSaved = (await backupFiles.saveFile({path, fileName})) === 'saved';
    if (isSaved) {
      await updateSettings(context, {lastBackupAt: createdAt, isBackupOfferAnswered: true});
    }
    return {isSaved, omittedNames};
  } finally {
    await backupFiles.deleteTemporaryFile(path);
  }
}
