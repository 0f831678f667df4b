import {StorageError} from '../../domain/errors';
import {isValidContent} from '../documentContent';
import {timestampSchema} from '../schemas';
import {decryptSegment, splitSegments} from '../segments';
import {yieldToEventLoop} from '../yieldToEventLoop';
import {
  deriveBackupKey,
  EXCLUDED_DOCUMENT_NAMES,
  getAssociatedData,
  parseHeader,
  RECORD_TYPES,
  REQUIRED_DOCUMENT_NAMES,
} from './backupFormat';
import {createLineReader} from './lineReader';

export const MAX_BACKUP_BYTES = 200 * 1024 * 1024;

export function assertRestorableSize(sizeBytes) {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new StorageError('backup_too_large', `sizeBytes is ${sizeBytes}; the maximum is ${MAX_BACKUP_BYTES}`);
  }
}

/** An incomplete line means truncation only if it is the last line. */
async function createIncompleteLineError(lineReader, message) {
  const isLastLine = (await lineReader.readLine()) === null;
  return new StorageError(isLastLine ? 'backup_truncated' : 'backup_altered', message);
}

async function openBackup(backupFiles, file) {
  assertRestorableSize(file.sizeBytes);
  const lineReader = createLineReader(backupFiles, file);
  const header = parseHeader((await lineReader.readLine()) ?? '');
  if (header === null) {
    throw await createIncompleteLineError(lineReader, 'The header does not match its checksum');
  }
  return {header, lineReader};
}

/** `position` is {backupId, documentIndex, segmentIndex}. Resolves to {type, text, sizeBytes}. */
async function readRecord(lineReader, key, position) {
  const description = `Segment ${position.segmentIndex} of document ${position.documentIndex}`;
  const line = await lineReader.readLine();
  if (line === null) {
    throw new StorageError('backup_truncated', `${description} is missing`);
  }
  const [type] = line.split(' ', 1);
  const segment = line.slice(type.length + 1);
  const text = decryptSegment(key, segment, getAssociatedData({...position, type}));
  if (text !== null) {
    return {type, text, sizeBytes: line.length};
  }
  if (splitSegments(segment).length === 0) {
    throw await createIncompleteLineError(lineReader, `${description} is incomplete`);
  }
  throw new StorageError('backup_altered', `${description} does not authenticate`);
}

function parseJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    // The SyntaxError is not passed as the cause, because its message quotes the plaintext.
    throw new StorageError('backup_altered', 'A record does not contain JSON');
  }
}

function parseDocument(json, documentIndex) {
  const {name, content} = parseJson(json) ?? {};
  if (typeof name !== 'string' || EXCLUDED_DOCUMENT_NAMES.includes(name) || !isValidContent(name, content)) {
    throw new StorageError('backup_altered', `Document ${documentIndex} does not match a backup schema`);
  }
  return {name, content};
}

function validateDocumentNames(documents) {
  const names = new Set(documents.map(({name}) => name));
  if (names.size !== documents.length) {
    throw new StorageError('backup_altered', `${documents.length} documents have ${names.size} distinct names`);
  }
  const missingName = REQUIRED_DOCUMENT_NAMES.find((name) => !names.has(name));
  if (missingName !== undefined) {
    throw new StorageError('backup_altered', `Required document "${missingName}" is missing`);
  }
}

/** Runs the checks that need no recovery code: size, signature, format version and header checksum. */
export async function readBackupHeader({backupFiles, file}) {
  const {header} = await openBackup(backupFiles, file);
  return header;
}

/** Validates all of `file` ({path, sizeBytes}). Resolves to {createdAt, documents: [{name, content}]}. */
export async function readBackup({backupFiles, file, recoveryCode, onProgress}) {
  const {header, lineReader} = await openBackup(backupFiles, file);
  const {backupId} = header;
  const {key, keyCheck} = deriveBackupKey(recoveryCode, backupId);
  if (keyCheck !== header.keyCheck) {
    throw new StorageError('backup_wrong_code', 'recoveryCode does not match the keyCheck in the header');
  }

  const documents = [];
  let parts = [];
  let processedBytes = 0;
  const readNextRecord = () =>
    readRecord(lineReader, key, {backupId, documentIndex: documents.length, segmentIndex: parts.length});

  let record = await readNextRecord();
  while (record.type !== RECORD_TYPES.end) {
    parts.push(record.text);
    if (record.type === RECORD_TYPES.document) {
      documents.push(parseDocument(parts.join(''), documents.length));
      parts = [];
    }
    processedBytes += record.sizeBytes;
    onProgress?.(processedBytes / file.sizeBytes);
    await yieldToEventLoop();
    record = await readNextRecord();
  }

  if ((await lineReader.readLine()) !== null) {
    throw new StorageError('backup_altered', 'The file continues after the end record');
  }
  const {createdAt} = parseJson(record.text) ?? {};
  if (!timestampSchema.safeParse(createdAt).success) {
    throw new StorageError('backup_altered', 'createdAt is not an ISO 8601 timestamp with an offset');
  }
  validateDocumentNames(documents);
  onProgress?.(1);
  return {createdAt, documents};
}
