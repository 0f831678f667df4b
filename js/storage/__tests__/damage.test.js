import {buildMonth, PROFILE, buildDocumentList, TREATMENTS} from '../../../test/storage/documents';
import {
  corruptFile,
  corruptManifests,
  createStoreWithCommits,
  listDocumentFileNames,
  openStore,
  readAfterRestart,
} from '../../../test/storage/storeHelpers';

const NAME = 'month/2027-01';
const [FIRST, SECOND, THIRD] = [1, 2, 3].map((fillLevel) => buildMonth('2027-01', {fillLevel}));

/** Commits a profile, then each of `versions` as document NAME, and corrupts the last version. */
async function createDamagedStore(versions) {
  const result = await createStoreWithCommits([{profile: PROFILE}, ...versions.map((content) => ({[NAME]: content}))]);
  corruptFile(result.device, result.fileNames.at(-1));
  return result;
}

describe('readDocument', () => {
  it('should resolve to undefined for an absent document', async () => {
    const {store} = await createStoreWithCommits([]);

    expect(await store.readDocument(NAME)).toBeUndefined();
  });

  it('should fall back to the newest intact version', async () => {
    const {store} = await createDamagedStore([FIRST, SECOND, THIRD]);

    expect(await store.readDocument(NAME)).toEqual(SECOND);
  });

  it('should fall back on a full disk', async () => {
    const {device, store} = await createDamagedStore([FIRST, SECOND]);
    device.files.setDiskFull(true);

    expect(await store.readDocument(NAME)).toEqual(FIRST);
  });

  it('should not fall back to a version that was never committed', async () => {
    const {device, store, fileNames} = await createStoreWithCommits([{[NAME]: FIRST}]);
    device.files.interruptAfter(1);
    await expect(store.commitDocuments({[NAME]: SECOND})).rejects.toMatchObject({code: 'write_failed'});
    device.files.clearInterruption();
    corruptFile(device, fileNames[0]);

    expect(await readAfterRestart(device)).toEqual({});
  });

  it('should reject instead of falling back if a listed file is unreadable', async () => {
    const {device, store, fileNames} = await createStoreWithCommits([{[NAME]: FIRST}, {[NAME]: SECOND}]);
    device.files.setReadFailing(true, fileNames[1]);

    await expect(store.readDocument(NAME)).rejects.toMatchObject({code: 'read_failed'});
  });

  it('should keep the other documents usable', async () => {
    const {device} = await createDamagedStore([FIRST]);

    expect(await readAfterRestart(device)).toEqual({profile: PROFILE});
  });
});

describe('listDamage', () => {
  it.each([
    [true, [FIRST, SECOND]],
    [false, [FIRST]],
  ])('should report isRecovered %s across a restart', async (isRecovered, versions) => {
    const {device, store} = await createDamagedStore(versions);

    await store.readDocument(NAME);

    expect((await openStore(device)).listDamage()).toEqual([{name: NAME, isRecovered}]);
  });

  it('should report a missing file, even if it was the only document', async () => {
    const {device, fileNames} = await createStoreWithCommits([{[NAME]: FIRST}]);
    device.files.contents.delete(fileNames[0]);
    const store = await openStore(device);

    await store.readDocument(NAME);

    expect(store.listDamage()).toEqual([{name: NAME, isRecovered: false}]);
  });

  it('should report a file that was overwritten with an older version', async () => {
    const {device, store, fileNames} = await createStoreWithCommits([{[NAME]: FIRST}, {[NAME]: SECOND}]);
    device.files.contents.set(fileNames[1], device.files.contents.get(fileNames[0]));

    await store.readDocument(NAME);

    expect(store.listDamage()).toEqual([{name: NAME, isRecovered: true}]);
  });

  it('should not report acknowledged damage again', async () => {
    const {device, store} = await createDamagedStore([FIRST, SECOND]);
    await store.readDocument(NAME);
    await store.acknowledgeDamage();

    const restartedStore = await openStore(device);
    await restartedStore.readDocument(NAME);

    expect(restartedStore.listDamage()).toEqual([]);
  });
});

describe('listLostDocumentNames', () => {
  it('should list a lost document after its damage is acknowledged', async () => {
    const {device, store} = await createDamagedStore([FIRST]);
    await store.readDocument(NAME);

    await store.acknowledgeDamage();

    expect((await openStore(device)).listLostDocumentNames()).toEqual([NAME]);
  });

  it('should not list a document that was rewritten', async () => {
    const {store} = await createDamagedStore([FIRST]);
    await store.readDocument(NAME);

    await store.commitDocuments({[NAME]: SECOND});

    expect(store.listLostDocumentNames()).toEqual([]);
  });
});

describe('rebuildManifest', () => {
  it('should use the newest version of each document', async () => {
    const {device} = await createStoreWithCommits([
      {profile: PROFILE, [NAME]: FIRST},
      {[NAME]: SECOND},
      {[NAME]: THIRD},
    ]);
    corruptManifests(device);

    expect(await readAfterRestart(device)).toEqual({profile: PROFILE, [NAME]: THIRD});
  });

  it('should not restore a deleted document', async () => {
    const {device} = await createStoreWithCommits([{profile: PROFILE, [NAME]: FIRST}, {[NAME]: null}]);
    corruptManifests(device);

    expect(await readAfterRestart(device)).toEqual({profile: PROFILE});
  });

  it('should not mix a restored diary with the replaced one', async () => {
    const {device, store} = await createStoreWithCommits([{treatments: TREATMENTS, [NAME]: FIRST}]);
    await store.replaceDocuments(buildDocumentList({[NAME]: SECOND}));
    corruptManifests(device);

    expect(await readAfterRestart(device)).toEqual({[NAME]: SECOND});
  });

  it('should continue the sequence numbers', async () => {
    const {device} = await createStoreWithCommits([{[NAME]: FIRST}, {[NAME]: SECOND}]);
    corruptManifests(device);
    await (await openStore(device)).commitDocuments({[NAME]: THIRD});
    corruptManifests(device);

    expect(await readAfterRestart(device)).toEqual({[NAME]: THIRD});
  });

  it('should report the rebuild as recovered damage', async () => {
    const {device} = await createStoreWithCommits([{profile: PROFILE}]);
    corruptManifests(device);

    expect((await openStore(device)).listDamage()).toEqual([{name: null, isRecovered: true}]);
  });

  it('should report an unidentifiable file as not recovered', async () => {
    const {device} = await createStoreWithCommits([{profile: PROFILE, [NAME]: FIRST}]);
    corruptManifests(device);
    device.files.contents.set(listDocumentFileNames(device)[1], '');

    expect((await openStore(device)).listDamage()).toEqual([{name: null, isRecovered: false}]);
  });
});
