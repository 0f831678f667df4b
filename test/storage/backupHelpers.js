import {readBackup} from '../../js/storage/backup/readBackup';
import {writeBackup} from '../../js/storage/backup/writeBackup';
import {createFakeBackupFiles} from '../fakes/fakeBackupFiles';
import {CREATED_AT, RECOVERY_CODE} from './documents';

/** Resolves to {text, omittedNames}. `overrides` replaces parameters of writeBackup. */
export async function writeBackupText(contentByName, overrides) {
  const backupFiles = createFakeBackupFiles();
  const path = await backupFiles.createTemporaryFile('backup');
  const {omittedNames} = await writeBackup({
    backupFiles,
    path,
    recoveryCode: RECOVERY_CODE,
    createdAt: CREATED_AT,
    documentNames: Object.keys(contentByName),
    readDocument: async (name) => contentByName[name],
    ...overrides,
  });
  await backupFiles.saveFile({path, fileName: 'backup'});
  return {text: backupFiles.savedFiles[0].text, omittedNames};
}

/** Resolves to {backupFiles, file} for a picked file that contains `text`. */
export async function pickText(text) {
  const backupFiles = createFakeBackupFiles();
  backupFiles.setPickedText(text);
  return {backupFiles, file: await backupFiles.pickFile()};
}

/** `overrides` replaces parameters of readBackup. */
export async function readBackupText(text, overrides) {
  return readBackup({...(await pickText(text)), recoveryCode: RECOVERY_CODE, ...overrides});
}
