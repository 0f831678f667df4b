import {pickText, readBackupText, writeBackupText} from '../../../../test/storage/backupHelpers';
import {
  buildLargeReport,
  buildMonth,
  buildSavedReport,
  CREATED_AT,
  PROFILE,
  RECOVERY_CODE,
  SETTINGS,
  buildDocumentList,
} from '../../../../test/storage/documents';
import {encryptSegment, MAX_SEGMENT_TEXT_LENGTH} from '../../segments';
import {deriveBackupKey, formatHeader, generateBackupId} from '../backupFormat';
import {MAX_BACKUP_BYTES, readBackupHeader} from '../readBackup';
import {generateRecoveryCode} from '../recoveryCode';

const DIARY = {profile: PROFILE, settings: SETTINGS, 'month/2027-01': buildMonth('2027-01')};
const DOCUMENTS = buildDocumentList(DIARY);

/** Builds a backup that authenticates, without the validation of writeBackup. */
function buildUnvalidatedBackup(documents) {
  const backupId = generateBackupId();
  const {key, keyCheck} = deriveBackupKey(RECOVERY_CODE, backupId);
  const formatRecord = (type, value, index) =>
    `${type} ${encryptSegment(key, JSON.stringify(value), `${backupId}:${index}:0:${type}`)}`;
  return [
    formatHeader({backupId, keyCheck}),
    ...documents.map((document, index) => formatRecord('document', document, index)),
    formatRecord('end', {createdAt: CREATED_AT}, documents.length),
  ].join('\n');
}

function changeCharacter(line, index) {
  return line.slice(0, index) + (line[index] === 'a' ? 'b' : 'a') + line.slice(index + 1);
}

let text;
/** The header, three documents and the end record. */
let lines;

beforeAll(async () => {
  ({text} = await writeBackupText(DIARY));
  lines = text.trimEnd().split('\n');
});

describe('readBackupHeader', () => {
  it('should accept a backup without its recovery code', async () => {
    await expect(readBackupHeader(await pickText(text))).resolves.toHaveProperty('backupId');
  });

  it.each(['', '%PDF-1.7\n', '{"profile": {}}'])('should not recognize %j', async (otherText) => {
    await expect(readBackupHeader(await pickText(otherText))).rejects.toMatchObject({code: 'backup_not_recognized'});
  });

  it('should read only the start of a large file without line ends', async () => {
    const {backupFiles, file} = await pickText('x'.repeat(5_000_000));
    const readChunk = jest.spyOn(backupFiles, 'readChunk');

    await expect(readBackupHeader({backupFiles, file})).rejects.toMatchObject({code: 'backup_not_recognized'});

    expect(readChunk.mock.lastCall[1].offset).toBeLessThan(500_000);
  });

  it('should reject a newer format', async () => {
    const pickedFile = await pickText('MILLI-BACKUP 2 other fields\n');

    await expect(readBackupHeader(pickedFile)).rejects.toMatchObject({code: 'backup_newer_format'});
  });

  it('should reject a file above MAX_BACKUP_BYTES', async () => {
    const {backupFiles, file} = await pickText(text);

    const result = readBackupHeader({backupFiles, file: {...file, sizeBytes: MAX_BACKUP_BYTES + 1}});

    await expect(result).rejects.toMatchObject({code: 'backup_too_large'});
  });
});

describe('readBackup', () => {
  it.each([
    ['no change', () => text],
    ['CRLF line ends', () => text.replaceAll('\n', '\r\n')],
    ['CR line ends', () => text.replaceAll('\n', '\r')],
    ['no final newline', () => text.trimEnd()],
    ['extra final newlines', () => `${text}\n\n`],
    ['a byte order mark', () => `\ufeff${text}`],
  ])('should restore a file with %s', async (_, getText) => {
    expect(await readBackupText(getText())).toEqual({createdAt: CREATED_AT, documents: DOCUMENTS});
  });

  it.each([
    ['several segments', buildLargeReport()],
    ['segments of the maximum byte length', buildSavedReport('€'.repeat(3 * MAX_SEGMENT_TEXT_LENGTH))],
  ])('should restore a document of %s', async (_, report) => {
    const diary = {'report/1': report, ...DIARY};
    const backup = await writeBackupText(diary);

    expect((await readBackupText(backup.text)).documents).toEqual(buildDocumentList(diary));
  });

  it('should reject a wrong recovery code', async () => {
    const result = readBackupText(text, {recoveryCode: generateRecoveryCode()});

    await expect(result).rejects.toMatchObject({code: 'backup_wrong_code'});
  });

  it('should report truncation at every offset after the signature', async () => {
    const results = [];
    for (let length = 'MILLI-BACKUP'.length; length < text.trimEnd().length; length += 1) {
      results.push(readBackupText(text.slice(0, length)).catch((error) => error.code));
    }

    expect(new Set(await Promise.all(results))).toEqual(new Set(['backup_truncated']));
  });

  it.each([
    ['a changed backup id', () => lines.with(0, changeCharacter(lines[0], 20))],
    ['a changed document', () => lines.with(1, changeCharacter(lines[1], 50))],
    ['a changed end record', () => lines.with(4, changeCharacter(lines[4], 50))],
    ['a removed document', () => lines.toSpliced(3, 1)],
    ['reordered documents', () => lines.with(1, lines[2]).with(2, lines[1])],
    ['a document marked as the end', () => [...lines.slice(0, 3), lines[3].replace('document', 'end')]],
    ['a record after the end', () => [...lines, lines[3]]],
  ])('should report %s as altered', async (_, getLines) => {
    await expect(readBackupText(getLines().join('\n'))).rejects.toMatchObject({code: 'backup_altered'});
  });

  it('should reject a document from another backup with the same recovery code', async () => {
    const otherLines = (await writeBackupText(DIARY)).text.split('\n');

    await expect(readBackupText(lines.with(3, otherLines[3]).join('\n'))).rejects.toMatchObject({
      code: 'backup_altered',
    });
  });

  it('should restore a file built from the documented format', async () => {
    expect((await readBackupText(buildUnvalidatedBackup(DOCUMENTS))).documents).toEqual(DOCUMENTS);
  });

  it.each([
    ['no profile', buildDocumentList({settings: SETTINGS})],
    ['no settings', buildDocumentList({profile: PROFILE})],
    ['a duplicate document', [...DOCUMENTS, DOCUMENTS[2]]],
    ['an entry outside its month', buildDocumentList({...DIARY, 'month/2026-12': buildMonth('2027-01')})],
    ['feedback drafts', buildDocumentList({...DIARY, feedback: []})],
    ['a null document', [...DOCUMENTS, null]],
  ])('should reject an authentic file with %s', async (_, documents) => {
    await expect(readBackupText(buildUnvalidatedBackup(documents))).rejects.toMatchObject({code: 'backup_altered'});
  });

  it('should report increasing progress that ends at 1', async () => {
    const fractions = [];

    await readBackupText(text, {onProgress: (fraction) => fractions.push(fraction)});

    expect(fractions).toEqual([...fractions.slice(0, DOCUMENTS.length).sort(), 1]);
  });
});
