import {buildLargeReport, PROFILE, TREATMENTS} from '../../../test/storage/documents';
import {
  corruptFile,
  createStoreWithCommits,
  listDocumentFileNames,
  openStore,
  readAfterRestart,
  readAllDocuments,
} from '../../../test/storage/storeHelpers';
import {yieldToEventLoop} from '../yieldToEventLoop';

const TWO_VERSIONS = [{treatments: []}, {treatments: TREATMENTS}];

describe('deleteUnreferencedFiles', () => {
  it('should delete the fallback of a document that has been read', async () => {
    const {device, fileNames} = await createStoreWithCommits(TWO_VERSIONS);
    const store = await openStore(device);
    await readAllDocuments(store);

    await store.deleteUnreferencedFiles();

    expect(listDocumentFileNames(device)).toEqual([fileNames[1]]);
  });

  it('should keep the fallback of a document that has not been read', async () => {
    const {device, fileNames} = await createStoreWithCommits(TWO_VERSIONS);

    await (await openStore(device)).deleteUnreferencedFiles();

    expect(listDocumentFileNames(device)).toEqual(fileNames);
  });

  it('should keep the fallback of a version written since the start', async () => {
    const {device, store, fileNames} = await createStoreWithCommits(TWO_VERSIONS);
    await readAllDocuments(store);

    await store.deleteUnreferencedFiles();

    expect(listDocumentFileNames(device)).toEqual(fileNames);
  });

  it('should delete every file of a deleted document', async () => {
    const {device, store} = await createStoreWithCommits([...TWO_VERSIONS, {treatments: null}]);

    await store.deleteUnreferencedFiles();

    expect(listDocumentFileNames(device)).toEqual([]);
  });

  it('should keep a damaged file', async () => {
    const {device, store, fileNames} = await createStoreWithCommits(TWO_VERSIONS);
    corruptFile(device, fileNames[1]);
    await readAllDocuments(store);
    await store.acknowledgeDamage();

    await (await openStore(device)).deleteUnreferencedFiles();

    expect(listDocumentFileNames(device)).toEqual(fileNames);
  });

  it('should read no file', async () => {
    const {device, store} = await createStoreWithCommits(TWO_VERSIONS);

    await store.deleteUnreferencedFiles();

    expect(device.files.getReadCount()).toBe(0);
  });

  it('should keep the files of a commit in progress', async () => {
    const {device, store} = await createStoreWithCommits([]);
    const contentByName = {profile: PROFILE, 'report/1': buildLargeReport()};
    const commit = store.commitDocuments(contentByName);
    await yieldToEventLoop();

    await Promise.all([commit, store.deleteUnreferencedFiles()]);

    expect(await readAfterRestart(device)).toEqual(contentByName);
  });
});

describe('deleteAllDocuments', () => {
  it('should delete every key store item', async () => {
    const {device, store} = await createStoreWithCommits(TWO_VERSIONS);
    device.keyStore.items.set('pin', '1234');

    await store.deleteAllDocuments();

    expect(device.keyStore.items.size).toBe(0);
  });

  it('should delete every file, including those of a commit in progress', async () => {
    const {device, store} = await createStoreWithCommits(TWO_VERSIONS);

    await Promise.all([store.commitDocuments({'report/1': buildLargeReport()}), store.deleteAllDocuments()]);

    expect(device.files.contents.size).toBe(0);
  });

  it('should delete the files even if the key store is unavailable', async () => {
    const {device, store} = await createStoreWithCommits(TWO_VERSIONS);
    device.keyStore.setAvailable(false);

    await expect(store.deleteAllDocuments()).rejects.toMatchObject({code: 'key_store_unavailable'});

    expect(device.files.contents.size).toBe(0);
  });

  it('should reject later commits', async () => {
    const {store} = await createStoreWithCommits([]);

    await store.deleteAllDocuments();

    await expect(store.commitDocuments({profile: PROFILE})).rejects.toMatchObject({code: 'storage_closed'});
  });

  it('should allow a new diary after the key was lost', async () => {
    const {device, store} = await createStoreWithCommits(TWO_VERSIONS);
    device.keyStore.items.clear();
    await expect(store.openDocuments()).rejects.toMatchObject({code: 'key_missing'});

    await store.deleteAllDocuments();
    await store.openDocuments();
    await store.commitDocuments({profile: PROFILE});

    expect(await readAfterRestart(device)).toEqual({profile: PROFILE});
  });
});
