import {buildMonth, PROFILE, buildDocumentList, TREATMENTS} from '../../../test/storage/documents';
import {
  createDevice,
  createStoreWithCommits,
  openStore,
  readAfterRestart,
  readAllDocuments,
} from '../../../test/storage/storeHelpers';

const OLD_DIARY = {profile: PROFILE, 'month/2026-12': buildMonth('2026-12'), treatments: TREATMENTS};
const NEW_DIARY = {profile: {...PROFILE, method: 'diary'}, 'month/2027-01': buildMonth('2027-01'), treatments: []};

const FILE_BEHAVIORS = [
  {platform: 'ios', isPartialWrite: false},
  {platform: 'ios', isPartialWrite: true},
  {platform: 'android', isPartialWrite: false},
  {platform: 'android', isPartialWrite: true},
];

/** Interrupts `runChange` at each of its file operations in turn. Resolves to [{device, store, isCommitted}]. */
async function interruptAtEveryOperation(runChange, {platform, isPartialWrite}) {
  const runs = [];
  for (let operationCount = 0; ; operationCount += 1) {
    const {device, store} = await createStoreWithCommits([OLD_DIARY], platform);
    device.files.interruptAfter(operationCount, {isPartialWrite});
    const [{status}] = await Promise.allSettled([runChange(store)]);
    if (!device.files.isInterrupted()) {
      return runs;
    }
    device.files.clearInterruption();
    runs.push({device, store, isCommitted: status === 'fulfilled'});
  }
}

describe.each([
  ['commitDocuments', (store) => store.commitDocuments({...NEW_DIARY, 'month/2026-12': null})],
  ['replaceDocuments', (store) => store.replaceDocuments(buildDocumentList(NEW_DIARY))],
])('%s', (_, runChange) => {
  describe.each(FILE_BEHAVIORS)('interrupted on $platform (partial write: $isPartialWrite)', (behavior) => {
    let runs;

    beforeEach(async () => {
      runs = await interruptAtEveryOperation(runChange, behavior);
    });

    it('should commit after four document files and the first manifest', () => {
      expect(runs.map(({isCommitted}) => isCommitted)).toEqual([false, false, false, false, false, true]);
    });

    it('should leave the new diary if it resolved and the old diary if it rejected', async () => {
      for (const {device, isCommitted} of runs) {
        expect(await readAfterRestart(device)).toEqual(isCommitted ? NEW_DIARY : OLD_DIARY);
      }
    });

    it('should leave the same diary if the manifest repair is interrupted too', async () => {
      const operationCountBeforeRepair = 3;
      for (const {device, isCommitted} of runs) {
        device.files.interruptAfter(operationCountBeforeRepair, behavior);
        await openStore(device);
        device.files.clearInterruption();

        expect(await readAfterRestart(device)).toEqual(isCommitted ? NEW_DIARY : OLD_DIARY);
      }
    });

    it('should report no damage after a restart', async () => {
      for (const {device} of runs) {
        const store = await openStore(device);
        await readAllDocuments(store);

        expect(store.listDamage()).toEqual([]);
      }
    });

    it('should succeed on a retry without a restart', async () => {
      for (const {device, store} of runs) {
        await runChange(store);

        expect(await readAfterRestart(device)).toEqual(NEW_DIARY);
      }
    });
  });
});

describe.each(FILE_BEHAVIORS)('open interrupted on $platform (partial write: $isPartialWrite)', (behavior) => {
  it.each([0, 1, 2])('should finish a fresh install that stopped after %i operations', async (operationCount) => {
    const device = createDevice(behavior.platform);
    device.files.interruptAfter(operationCount, behavior);
    await Promise.allSettled([openStore(device)]);
    device.files.clearInterruption();

    expect(await readAfterRestart(device)).toEqual({});
  });
});
