// What the backup writer and reader share. docs/data-formats.md describes the format.

import {crc32} from '@exodus/bytes/crc.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';
import {cmac} from '@noble/ciphers/aes.js';
import {bytesToHex, concatBytes, hexToBytes, randomBytes} from '@noble/ciphers/utils.js';
import {StorageError} from '../../domain/errors';

/** `part` is continued by the next record, `document` completes a document, and `end` is the last record. */
export const RECORD_TYPES = {part: 'part', document: 'document', end: 'end'};
export const REQUIRED_DOCUMENT_NAMES = ['profile', 'settings'];
export const EXCLUDED_DOCUMENT_NAMES = ['feedback', 'recoveryCode'];

const SIGNATURE = 'MILLI-BACKUP';
const BACKUP_FORMAT_VERSION = 1;
const BACKUP_ID_BYTES = 16;
const HEADER_PATTERN = /^\S+ 1 [0-9a-f]{32} [0-9a-f]{32} [0-9a-f]{8}$/;
const CHECKSUM_LENGTH = 8;

export function generateBackupId() {
  return bytesToHex(randomBytes(BACKUP_ID_BYTES));
}

/**
 * Derives the AES-256 key and a public check value by extract-then-expand with AES-CMAC.
 * `recoveryCode` has 160 random bits, so it needs no key stretching.
 */
export function deriveBackupKey(recoveryCode, backupId) {
  const derivationKey = cmac(utf8fromString(recoveryCode), hexToBytes(backupId));
  const deriveBlock = (label) => cmac(utf8fromString(label), derivationKey);
  return {key: concatBytes(deriveBlock('key 1'), deriveBlock('key 2')), keyCheck: bytesToHex(deriveBlock('check'))};
}

export function getAssociatedData({backupId, documentIndex, segmentIndex, type}) {
  return `${backupId}:${documentIndex}:${segmentIndex}:${type}`;
}

/** The checksum distinguishes an altered header from a wrong recovery code. */
export function formatHeader({backupId, keyCheck}) {
  const fields = `${SIGNATURE} ${BACKUP_FORMAT_VERSION} ${backupId} ${keyCheck}`;
  return `${fields} ${crc32(utf8fromString(fields)).toString(16).padStart(CHECKSUM_LENGTH, '0')}`;
}

/** Returns {backupId, keyCheck}, or null if `line` has the signature but is damaged. */
export function parseHeader(line) {
  const [signature, formatVersion, backupId, keyCheck] = line.split(' ');
  if (signature !== SIGNATURE) {
    throw new StorageError('backup_not_recognized', `The file does not start with ${SIGNATURE}`);
  }
  if (Number(formatVersion) > BACKUP_FORMAT_VERSION) {
    throw new StorageError(
      'backup_newer_format',
      `formatVersion is ${formatVersion}; the maximum is ${BACKUP_FORMAT_VERSION}`,
    );
  }
  const header = {backupId, keyCheck};
  return HEADER_PATTERN.test(line) && line === formatHeader(header) ? header : null;
}
