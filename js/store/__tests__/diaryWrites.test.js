import {listDocumentFileNames} from '../../../test/storage/storeHelpers';
import {buildPad, buildPeriod, buildSoakedPads, getDate} from '../../../test/store/diaries';
import {
  createApp,
  createSeededServices,
  flushPromises,
  listEntries,
  logEntries,
  restartApp,
  setToday,
  setUpApp,
  suspendCall,
} from '../../../test/store/storeHarness';

describe('writeDiary', () => {
  describe('with a "Same period" question', () => {
    it('should reopen a period that ended yesterday on "Same period"', async () => {
      const app = await setUpApp(2);
      await logEntries(app, [buildPad(1)]);
      await app.actions.endPeriod(getDate(1), getDate(1));
      await logEntries(app, [buildPad(2)], 'same');

      expect(app.getState().periods).toMatchObject([buildPeriod(1, 2, {totalMl: 12, state: 'open'})]);
    });

    it('should keep a period that ended yesterday closed on "New period"', async () => {
      const app = await setUpApp(2);
      await logEntries(app, [buildPad(1)]);
      await app.actions.endPeriod(getDate(1), getDate(1));
      await logEntries(app, [buildPad(2)], 'new');

      expect(app.getState().periods).toMatchObject([
        buildPeriod(1, 1, {state: 'closed'}),
        buildPeriod(2, 2, {state: 'open'}),
      ]);
    });

    it('should flag an ended period that a backdated day takes over the threshold', async () => {
      const app = await setUpApp(9);
      await logEntries(app, [...buildSoakedPads(1, 2), ...buildSoakedPads(2, 2)]);
      await app.actions.endPeriod(getDate(1), getDate(2));
      await logEntries(app, buildSoakedPads(3, 3), 'same');

      expect(app.getState().periods).toMatchObject([
        buildPeriod(1, 3, {totalMl: 84, state: 'closed', isFlagged: true}),
      ]);
    });

    it('should count the gap as missing on "Same period"', async () => {
      const app = await setUpApp(7);
      await logEntries(app, [buildPad(1), buildPad(7)], 'same');

      expect(app.getState().periods).toMatchObject([
        buildPeriod(1, 7, {totalMl: 12, state: 'open', missingDayCount: 5}),
      ]);
    });

    it.each([
      [8, 1],
      [9, 2],
    ])('should ask within 7 days only: days 1 and %i make %i period(s)', async (dayNumber, expectedCount) => {
      const app = await setUpApp(9);
      await logEntries(app, [buildPad(1), buildPad(dayNumber)], 'same');

      expect(app.getState().periods).toHaveLength(expectedCount);
    });

    it('should save nothing if the question is cancelled', async () => {
      const app = await setUpApp(7);
      await logEntries(app, [buildPad(1), buildPad(7)], null);

      expect(listEntries(app)).toMatchObject([{date: getDate(1)}]);
    });

    it('should save both of two concurrent entries after one answer', async () => {
      const app = await setUpApp(7);
      await logEntries(app, [buildPad(1)]);
      app.actions.addEntries([buildPad(7)]);
      app.actions.addEntries([buildPad(7)]);
      await flushPromises();
      app.getState().joinQuestion.resolve('same');
      await flushPromises();

      expect(app.getState()).toMatchObject({joinQuestion: null, periods: [{totalMl: 18}]});
    });
  });

  it('should store every one of many concurrent saves', async () => {
    const app = await setUpApp(7);
    await Promise.all([4, 5, 6, 7, 4, 5, 6, 7].map((dayNumber) => app.actions.addEntries([buildPad(dayNumber)])));

    expect((await restartApp(app)).getState().periods).toMatchObject([buildPeriod(4, 7, {totalMl: 48})]);
  });

  it('should show no entry whose commit failed', async () => {
    const app = await setUpApp(1);
    app.services.files.setDiskFull(true);

    await expect(app.actions.addEntries([buildPad(1)])).rejects.toMatchObject({code: 'disk_full'});
    expect(listEntries(app)).toEqual([]);
  });

  it('should store an entry once when a failed commit is retried', async () => {
    const app = await setUpApp(1);
    app.services.files.setDiskFull(true);
    await Promise.allSettled([app.actions.addEntries([buildPad(1)])]);
    app.services.files.setDiskFull(false);
    await app.actions.addEntries([buildPad(1)]);

    expect(listEntries(await restartApp(app))).toHaveLength(1);
  });

  it('should not overwrite a month after a start-up that could not read the diary', async () => {
    const app = createApp(await createSeededServices({entries: [buildPad(1, {fillLevel: 5})]}));
    const [profileFileName] = listDocumentFileNames(app.services);
    app.services.files.setReadFailing(true, profileFileName);
    await Promise.allSettled([app.actions.startApp(), app.actions.addEntries([buildPad(1)])]);
    app.services.files.setReadFailing(false);

    expect(listEntries(await restartApp(app))).toMatchObject([{fillLevel: 5}]);
  });

  it('should not set today back when midnight passes during the commit', async () => {
    const app = await setUpApp(1);
    const {called, resumeCall} = suspendCall(app.services.files, 'writeFile');
    const save = app.actions.addEntries([buildPad(1)]);
    await called;
    setToday(getDate(2), '00:00');
    app.actions.refreshToday();
    resumeCall();
    await save;

    expect(app.getState().today).toBe(getDate(2));
  });
});
