import {StorageError} from '../../domain/errors';
import {validateContent} from '../documentContent';
import {timestampSchema} from '../schemas';
import {encryptSegment, splitText} from '../segments';
import {yieldToEventLoop} from '../yieldToEventLoop';
import {
  deriveBackupKey,
  EXCLUDED_DOCUMENT_NAMES,
  formatHeader,
  generateBackupId,
  getAssociatedData,
  RECORD_TYPES,
  REQUIRED_DOCUMENT_NAMES,
} from './backupFormat';
import {assertRestorableSize} from './readBackup';

/**
 * Appends a backup to the empty file at `path`, one document at a time. It rejects rather than complete a file that
 * readBackup would refuse. Resolves to {omittedNames}: the documents for which `readDocument` gave undefined.
 */
export async function writeBackup({
  backupFiles,
  path,
  recoveryCode,
  createdAt,
  documentNames,
  readDocument,
  onProgress,
}) {
  const backupId = generateBackupId();
  const {key, keyCheck} = deriveBackupKey(recoveryCode, backupId);
  const names = [...new Set(documentNames)].filter((name) => !EXCLUDED_DOCUMENT_NAMES.includes(name));
  const writtenNames = [];
  const omittedNames = [];
  let sizeBytes = 0;

  async function appendLine(line) {
    sizeBytes += line.length + 1;
    assertRestorableSize(sizeBytes);
    await backupFiles.appendText(path, `${line}\n`);
  }

  function appendRecord(type, segmentIndex, text) {
    const associatedData = getAssociatedData({backupId, documentIndex: writtenNames.length, segmentIndex, type});
    return appendLine(`${type} ${encryptSegment(key, text, associatedData)}`);
  }

  async function appendDocument(name, content) {
    validateContent(name, content);
    const parts = splitText(JSON.stringify({name, content}));
    for (const [index, part] of parts.entries()) {
      await yieldToEventLoop();
      await appendRecord(index === parts.length - 1 ? RECORD_TYPES.document : RECORD_TYPES.part, index, part);
    }
    writtenNames.push(name);
  }

  await appendLine(formatHeader({backupId, keyCheck}));
  for (const [index, name] of names.entries()) {
    const content = await readDocument(name);
    if (content === undefined) {
      omittedNames.push(name);
    } else {
      // Separates the parsing of a large document from its serialization.
      await yieldToEventLoop();
      await appendDocument(name, content);
    }
    onProgress?.((index + 1) / names.length);
  }

  const missingName = REQUIRED_DOCUMENT_NAMES.find((name) => !writtenNames.includes(name));
  if (missingName !== undefined) {
    throw new StorageError('backup_incomplete', `Required document "${missingName}" is missing`);
  }
  await appendRecord(RECORD_TYPES.end, 0, JSON.stringify({createdAt: timestampSchema.parse(createdAt)}));
  return {omittedNames};
}
