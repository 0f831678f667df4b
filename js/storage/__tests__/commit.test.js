import {
  buildLargeReport,
  buildMonth,
  buildSavedReport,
  PROFILE,
  buildDocumentList,
  TREATMENTS,
} from '../../../test/storage/documents';
import {
  corruptFile,
  createStoreWithCommits,
  listDocumentFileNames,
  openStore,
  readAfterRestart,
  readAllDocuments,
} from '../../../test/storage/storeHelpers';
import {ServiceError} from '../../domain/errors';

/** Makes each write of `failingFileName` reject after it has stored `getStoredContent(base64)`. */
function failWrites({files}, failingFileName, getStoredContent) {
  jest.spyOn(files, 'writeFile').mockImplementation(async (fileName, base64) => {
    const isFailing = fileName === failingFileName;
    files.contents.set(fileName, isFailing ? getStoredContent(base64) : base64);
    if (isFailing) {
      throw new ServiceError('write_failed', `Cannot write ${fileName}`);
    }
  });
}

afterEach(() => jest.useRealTimers());

describe('commitDocuments', () => {
  it('should keep the newest content across a restart', async () => {
    const {device} = await createStoreWithCommits([{profile: PROFILE, treatments: []}, {treatments: TREATMENTS}]);

    expect(await readAfterRestart(device)).toEqual({profile: PROFILE, treatments: TREATMENTS});
  });

  it('should delete a document whose content is null', async () => {
    const {device} = await createStoreWithCommits([{profile: PROFILE, treatments: []}, {treatments: null}]);

    expect(await readAfterRestart(device)).toEqual({profile: PROFILE});
  });

  it('should store a document of several segments', async () => {
    const {device} = await createStoreWithCommits([{'report/1': buildLargeReport()}]);

    expect(await readAfterRestart(device)).toEqual({'report/1': buildLargeReport()});
  });

  it('should store text with an unpaired surrogate', async () => {
    const {store} = await createStoreWithCommits([{'report/1': buildSavedReport('\ud83e')}]);

    expect((await store.readDocument('report/1')).html).toBe('\ud83e');
  });

  it('should keep additions and deletions across manifest checkpoints', async () => {
    const {device} = await createStoreWithCommits([]);
    for (let index = 0; index < 60; index += 1) {
      const store = await openStore(device);
      await store.commitDocuments({[`report/${index}`]: buildSavedReport(), [`report/${index - 20}`]: null});
    }

    const expectedNames = Array.from({length: 20}, (_, index) => `report/${40 + index}`);
    expect(Object.keys(await readAfterRestart(device))).toEqual(expectedNames);
  });

  it('should apply concurrent commits in call order', async () => {
    const {device, store} = await createStoreWithCommits([]);

    await Promise.all([
      store.commitDocuments({profile: PROFILE, 'report/1': buildLargeReport()}),
      store.commitDocuments({'report/1': buildSavedReport()}),
    ]);

    expect(await readAfterRestart(device)).toEqual({profile: PROFILE, 'report/1': buildSavedReport()});
  });

  it('should need no timer for small documents', async () => {
    jest.useFakeTimers();

    const {device} = await createStoreWithCommits([{profile: PROFILE}]);

    expect(await readAfterRestart(device)).toEqual({profile: PROFILE});
  });

  it('should store nothing if one document is invalid', async () => {
    const {device, store} = await createStoreWithCommits([]);

    const commit = store.commitDocuments({profile: PROFILE, 'month/2027-01': buildMonth('2027-02')});

    await expect(commit).rejects.toMatchObject({code: 'invalid_document'});
    expect(listDocumentFileNames(device)).toEqual([]);
  });

  it('should keep the previous content on a full disk', async () => {
    const {device, store} = await createStoreWithCommits([{treatments: []}], 'android');
    device.files.setDiskFull(true);

    await expect(store.commitDocuments({treatments: TREATMENTS})).rejects.toMatchObject({code: 'disk_full'});

    expect(await readAllDocuments(store)).toEqual({treatments: []});
  });

  it('should roll back a manifest that a rejected write stored', async () => {
    const {device, store} = await createStoreWithCommits([{treatments: []}]);
    failWrites(device, 'manifest-a', (base64) => base64);

    await expect(store.commitDocuments({profile: PROFILE})).rejects.toMatchObject({code: 'write_failed'});

    expect((await openStore(device)).listDocumentNames()).toEqual(['treatments']);
  });

  it('should commit if only the second manifest write fails', async () => {
    const {device, store} = await createStoreWithCommits([{treatments: []}]);
    failWrites(device, 'manifest-b', () => '');

    await store.commitDocuments({treatments: TREATMENTS});

    expect(await readAfterRestart(device)).toEqual({treatments: TREATMENTS});
  });

  it('should not overwrite the only intact manifest', async () => {
    const {device, store} = await createStoreWithCommits([]);
    failWrites(device, 'manifest-b', () => '');
    await store.commitDocuments({treatments: []});
    const intactManifest = device.files.contents.get('manifest-a');

    await expect(store.commitDocuments({profile: PROFILE})).rejects.toMatchObject({code: 'write_failed'});

    expect(device.files.contents.get('manifest-a')).toBe(intactManifest);
  });

  it('should reveal no health value in a file name or a stored byte', async () => {
    const {device} = await createStoreWithCommits([
      {
        profile: PROFILE,
        treatments: TREATMENTS,
        'month/2027-01': buildMonth('2027-01'),
        'report/1': buildSavedReport(),
      },
      {'month/2027-01': null},
    ]);

    const storedText = [...device.files.contents].map(([fileName, base64]) => fileName + Buffer.from(base64, 'base64'));

    expect(storedText.join()).not.toMatch(/202\d-\d|month|report|pictogram|pad_night|severe|Krämpfe|Tranexamic|85 mL/);
  });
});

describe('replaceDocuments', () => {
  it('should delete every document except keptNames', async () => {
    const {device, store} = await createStoreWithCommits([{treatments: TREATMENTS, feedback: []}]);

    await store.replaceDocuments(buildDocumentList({profile: PROFILE}), {keptNames: ['feedback']});

    expect(await readAfterRestart(device)).toEqual({profile: PROFILE, feedback: []});
  });

  it('should report progress after each document', async () => {
    const {store} = await createStoreWithCommits([]);
    const onProgress = jest.fn();

    await store.replaceDocuments(buildDocumentList({profile: PROFILE, treatments: []}), {onProgress});

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('should leave no fallback to the replaced diary', async () => {
    const {device, store} = await createStoreWithCommits([{treatments: TREATMENTS}]);
    await store.replaceDocuments(buildDocumentList({treatments: []}));

    corruptFile(device, listDocumentFileNames(device)[1]);

    expect(await store.readDocument('treatments')).toBeUndefined();
  });

  it('should clear the damage of the replaced diary', async () => {
    const {device, store, fileNames} = await createStoreWithCommits([{treatments: TREATMENTS}]);
    corruptFile(device, fileNames[0]);
    await store.readDocument('treatments');

    await store.replaceDocuments(buildDocumentList({profile: PROFILE}));

    expect([store.listDamage(), store.listLostDocumentNames()]).toEqual([[], []]);
  });
});
