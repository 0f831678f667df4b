import fc from 'fast-check';
import {readBackupText, writeBackupText} from '../../../test/storage/backupHelpers';
import {buildMonth, CREATED_AT, PROFILE, SETTINGS, buildDocumentList} from '../../../test/storage/documents';
import {applyMutation, mutationArbitrary} from '../../../test/storage/mutations';
import {createStoreWithCommits, openStore, readAllDocuments} from '../../../test/storage/storeHelpers';

// 10,000 runs would otherwise spend most of their time waiting for timers.
jest.mock('../yieldToEventLoop', () => ({yieldToEventLoop: async () => {}}));

const MUTATION_COUNT = 10_000;
const NAME = 'month/2027-01';
const OLD_MONTH = buildMonth('2027-01', {fillLevel: 1});
const MONTH = buildMonth('2027-01', {fillLevel: 5});

describe('readDocument', () => {
  it('should return the committed content or report the damage after any mutation of a stored file', async () => {
    const {device} = await createStoreWithCommits([{profile: PROFILE, [NAME]: OLD_MONTH}, {[NAME]: MONTH}]);
    const intactFiles = [...device.files.contents];
    const allowedOutcomes = [
      {damage: [], documents: {profile: PROFILE, [NAME]: MONTH}},
      {damage: [{name: NAME, isRecovered: true}], documents: {profile: PROFILE, [NAME]: OLD_MONTH}},
      {damage: [{name: 'profile', isRecovered: false}], documents: {[NAME]: MONTH}},
    ];

    const property = fc.asyncProperty(
      fc.constantFrom(...intactFiles),
      mutationArbitrary,
      async ([fileName, base64], mutation) => {
        intactFiles.forEach((file) => device.files.contents.set(...file));
        device.files.contents.set(fileName, applyMutation(Buffer.from(base64, 'base64'), mutation).toString('base64'));

        const store = await openStore(device);
        const documents = await readAllDocuments(store);

        expect(allowedOutcomes).toContainEqual({damage: store.listDamage(), documents});
      },
    );

    await fc.assert(property, {numRuns: MUTATION_COUNT});
  });
});

describe('readBackup', () => {
  it('should return the exported content or a file error after any mutation', async () => {
    const contentByName = {profile: PROFILE, settings: SETTINGS, [NAME]: MONTH};
    const {text} = await writeBackupText(contentByName);
    const allowedOutcomes = [
      'backup_not_recognized',
      'backup_newer_format',
      'backup_truncated',
      'backup_altered',
      {createdAt: CREATED_AT, documents: buildDocumentList(contentByName)},
    ];

    const property = fc.asyncProperty(mutationArbitrary, async (mutation) => {
      const outcome = await readBackupText(applyMutation(Buffer.from(text), mutation)).catch(
        (error) => error.code ?? error,
      );

      expect(allowedOutcomes).toContainEqual(outcome);
    });

    await fc.assert(property, {numRuns: MUTATION_COUNT});
  });
});
