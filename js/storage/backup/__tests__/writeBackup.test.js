import fc from 'fast-check';
import {readBackupText, writeBackupText} from '../../../../test/storage/backupHelpers';
import {diaryArbitrary} from '../../../../test/storage/diaryArbitrary';
import {buildMonth, PROFILE, RECOVERY_CODE, SETTINGS, buildDocumentList} from '../../../../test/storage/documents';
import {createStoreWithCommits, readAfterRestart} from '../../../../test/storage/storeHelpers';

const REQUIRED_DOCUMENTS = {profile: PROFILE, settings: SETTINGS};

describe('writeBackup', () => {
  it('should transfer any diary to a device with another key', async () => {
    const property = fc.asyncProperty(diaryArbitrary, async (diary) => {
      const source = await createStoreWithCommits([diary], 'ios');
      const target = await createStoreWithCommits([{'month/2020-05': buildMonth('2020-05')}], 'android');

      const {text} = await writeBackupText({...(await readAfterRestart(source.device)), settings: SETTINGS});
      const {documents} = await readBackupText(text);
      await target.store.replaceDocuments(documents.filter(({name}) => name !== 'settings'));

      expect(await readAfterRestart(target.device)).toEqual(diary);
    });

    await fc.assert(property, {numRuns: 40});
  });

  it('should list the documents that it omits', async () => {
    const {omittedNames} = await writeBackupText({'month/2027-01': undefined, ...REQUIRED_DOCUMENTS});

    expect(omittedNames).toEqual(['month/2027-01']);
  });

  it.each([
    ['a lost month', {'month/2027-01': undefined}],
    ['feedback drafts', {feedback: []}],
    ['the recovery code', {recoveryCode: {code: RECOVERY_CODE}}],
  ])('should write a restorable file without %s', async (_, contentByName) => {
    const {text} = await writeBackupText({...contentByName, ...REQUIRED_DOCUMENTS});

    expect((await readBackupText(text)).documents).toEqual(buildDocumentList(REQUIRED_DOCUMENTS));
  });

  it('should reject if the profile is lost', async () => {
    await expect(writeBackupText({profile: undefined, settings: SETTINGS})).rejects.toMatchObject({
      code: 'backup_incomplete',
    });
  });

  it('should reject a document that a restore would refuse', async () => {
    await expect(writeBackupText({profile: PROFILE, settings: {}})).rejects.toMatchObject({code: 'invalid_document'});
  });

  it('should report progress after each document', async () => {
    const onProgress = jest.fn();

    await writeBackupText(REQUIRED_DOCUMENTS, {onProgress});

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('should reveal no health value', async () => {
    const {text} = await writeBackupText({...REQUIRED_DOCUMENTS, 'month/2027-01': buildMonth('2027-01')});

    const decodedFields = text.split(/\s/).map((field) => Buffer.from(field, 'base64'));

    expect(text + decodedFields.join()).not.toMatch(/202\d-\d|month\/2|pictogram|pad_night|severe|Krämpfe/);
  });
});
