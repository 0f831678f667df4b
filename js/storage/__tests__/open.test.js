import {PROFILE} from '../../../test/storage/documents';
import {
  corruptFile,
  corruptManifests,
  createDevice,
  createStoreWithCommits,
  openStore,
  readAfterRestart,
  writeNewerManifests,
} from '../../../test/storage/storeHelpers';
import {createDocumentStore} from '../documentStore';

const FAILURES = [
  ['key_missing', 'the key is absent', ({keyStore}) => keyStore.items.delete('dataKey')],
  ['key_mismatch', 'the key is another one', ({keyStore}) => keyStore.items.set('dataKey', 'ab'.repeat(32))],
  ['key_mismatch', 'the key is malformed', ({keyStore}) => keyStore.items.set('dataKey', 'not hex')],
  ['key_store_unavailable', 'the key store rejects', ({keyStore}) => keyStore.setAvailable(false)],
  ['read_failed', 'one manifest is unreadable', ({files}) => files.setReadFailing(true, 'manifest-b')],
  ['newer_format', 'the format is newer', writeNewerManifests],
];

describe('openDocuments', () => {
  it('should have no documents on a fresh install', async () => {
    const store = await openStore(createDevice());

    expect(store.listDocumentNames()).toEqual([]);
  });

  it('should clear the key store items of a previous install', async () => {
    const {device} = await createStoreWithCommits([{profile: PROFILE}]);
    device.keyStore.items.set('pin', '1234');
    device.files.contents.clear();

    await openStore(device);

    expect([...device.keyStore.items.keys()]).toEqual(['dataKey']);
  });

  it('should keep the key of an empty diary', async () => {
    const {device} = await createStoreWithCommits([]);
    const key = device.keyStore.items.get('dataKey');

    await openStore(device);

    expect(device.keyStore.items.get('dataKey')).toBe(key);
  });

  it('should read only the two manifests', async () => {
    const {device} = await createStoreWithCommits([{profile: PROFILE, treatments: []}]);

    await openStore(device);

    expect(device.files.getReadCount()).toBe(2);
  });

  it.each(FAILURES)('should reject with %s and change nothing if %s', async (code, _, injectFault) => {
    const {device} = await createStoreWithCommits([{profile: PROFILE}]);
    injectFault(device);
    const expectedState = [new Map(device.files.contents), new Map(device.keyStore.items)];

    await expect(openStore(device)).rejects.toMatchObject({code});

    expect([device.files.contents, device.keyStore.items]).toEqual(expectedState);
  });

  it('should succeed on a retry after a full disk on a fresh install', async () => {
    const device = createDevice('android');
    const store = createDocumentStore(device);
    device.files.setDiskFull(true);
    await expect(store.openDocuments()).rejects.toMatchObject({code: 'disk_full'});
    device.files.setDiskFull(false);

    await store.openDocuments();

    expect(store.listDocumentNames()).toEqual([]);
  });

  it.each(['manifest-a', 'manifest-b'])('should repair %s from the other copy', async (fileName) => {
    const {device} = await createStoreWithCommits([{profile: PROFILE}]);
    const expectedContents = new Map(device.files.contents);
    corruptFile(device, fileName);

    await openStore(device);

    expect(device.files.contents).toEqual(expectedContents);
  });

  it.each([
    ['a repair', (device) => corruptFile(device, 'manifest-a')],
    ['a rebuild', corruptManifests],
  ])('should open a diary that needs %s on a full disk', async (_, injectFault) => {
    const {device} = await createStoreWithCommits([{profile: PROFILE}], 'android');
    injectFault(device);
    device.files.setDiskFull(true);

    expect(await readAfterRestart(device)).toEqual({profile: PROFILE});
  });
});
