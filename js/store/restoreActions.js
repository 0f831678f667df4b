import {buildDays, sortDays} from '../domain/days';
import {sumValues} from '../domain/numbers';
import {groupPeriods} from '../domain/periods';
import {MAX_BACKUP_BYTES, readBackup, readBackupHeader} from '../storage/backup/readBackup';
import {parseRecoveryCode} from '../storage/backup/recoveryCode';
import {mapInChunks} from '../storage/mapInChunks';
import {runInBackground} from './background';
import {getToday} from './clock';
import {finishStartup} from './finishStartup';
import {isMonthDocument} from './loading';
import {showNotice} from './noticeActions';
import {updateReminderSettings} from './reminderActions';
import {finishPendingErasure, openDiary, requestErasure} from './startup';

function findContent(documents, documentName) {
  return documents.find((document) => document.name === documentName)?.content;
}

async function summarizeDocuments(documents) {
  const months = documents.filter((document) => isMonthDocument(document.name)).map((document) => document.content);
  // The backup format does not define the order of the months.
  const days = sortDays((await mapInChunks(months, buildDays)).flat());
  return {
    periodCount: groupPeriods(days, getToday()).length,
    entryCount: sumValues(months.map((month) => month.entries.length)),
    reportCount: findContent(documents, 'reports')?.length ?? 0,
  };
}

/** Lets the user pick a file, and rejects if it is not a backup. Resolves to null if the user cancels. */
export async function pickBackupFile({services: {backupFiles}}) {
  const file = await backupFiles.pickFile({maxSizeBytes: MAX_BACKUP_BYTES});
  if (!file) {
    return null;
  }
  try {
    await readBackupHeader({backupFiles, file});
    return file;
  } catch (error) {
    await backupFiles.deleteTemporaryFile(file.path);
    throw error;
  }
}

/** Deletes the app's copy of a picked file. */
export function releaseBackupFile(context, file) {
  return runInBackground(context, context.services.backupFiles.deleteTemporaryFile(file.path));
}

/** Decrypts and validates the whole file, and changes nothing. Resolves to the argument of `restoreBackup`. */
export async function inspectBackup({services: {backupFiles}}, {file, typedCode, onProgress}) {
  const recoveryCode = parseRecoveryCode(typedCode);
  const {createdAt, documents} = await readBackup({backupFiles, file, recoveryCode, onProgress});
  return {createdAt, documents, recoveryCode, summary: await summarizeDocuments(documents)};
}

async function restoreSettings(context, {documents, createdAt}) {
  const settings = findContent(documents, 'settings');
  await updateReminderSettings(context, {...settings, lastBackupAt: createdAt, isBackupOfferAnswered: true});
  showNotice(context, context.getState().localization.t('restore.done'));
}

/** Replaces the whole diary with `backup` in one commit. The PIN and feedback drafts of this device stay. */
export async function restoreBackup(context, backup, onProgress) {
  const documents = [
    ...backup.documents.filter((document) => document.name !== 'settings'),
    {name: 'recoveryCode', content: {code: backup.recoveryCode}},
  ];
  await context.enqueueWrite(async () => {
    if (context.getState().status === 'failed') {
      await requestErasure(context);
      await finishPendingErasure(context);
      await context.documents.openDocuments();
    }
    await context.documents.replaceDocuments(documents, {keptNames: ['feedback'], onProgress});
    await openDiary(context, {shouldLock: false});
  });
  // The diary is restored at this point, so a failure here must not be reported as a failed restore.
  await Promise.all([runInBackground(context, restoreSettings(context, backup)), finishStartup(context)]);
}
