import fc from 'fast-check';
import {dateCommandSequenceArbitrary, runCommand, TODAY_NUMBER} from '../../../test/store/commands';
import {buildDiary, buildPad, getDate} from '../../../test/store/diaries';
import {createDiaryArbitrary} from '../../../test/store/diaryArbitrary';
import {
  createSeededServices,
  listEntries,
  restartApp,
  setToday,
  startApp,
  startUntilReady,
  suspendCall,
} from '../../../test/store/storeHarness';

/** Diaries that end near TODAY_NUMBER, with long periods of both methods that cross the ends of months. */
const diaryArbitrary = createDiaryArbitrary(TODAY_NUMBER);

function buildMonthlyEntries(monthCount) {
  return Array.from({length: monthCount}, (_, index) => buildPad(1 - index * 30));
}

async function countStartupReads(monthCount) {
  const services = await createSeededServices({entries: buildMonthlyEntries(monthCount)});
  const {startup} = await startUntilReady(services);
  const readCount = services.files.getReadCount();
  await startup;
  return readCount;
}

describe('loadRecentData', () => {
  it('should never show part of the latest period', async () => {
    setToday(getDate(TODAY_NUMBER));
    const property = fc.asyncProperty(diaryArbitrary, async (diary) => {
      const {startup, readyState} = await startUntilReady(await createSeededServices(diary));
      await startup;

      expect(readyState.periods.at(-1)).toEqual(buildDiary(TODAY_NUMBER, diary).periods.at(-1));
    });
    await fc.assert(property, {numRuns: 40});
  });

  it('should read no more files for 10 years than for 1 year', async () => {
    expect(await countStartupReads(120)).toBe(await countStartupReads(12));
  });
});

describe('loadHistory', () => {
  it('should give the same diary for edits made before and after it', async () => {
    setToday(getDate(TODAY_NUMBER));
    const property = fc.asyncProperty(diaryArbitrary, dateCommandSequenceArbitrary, async (diary, commands) => {
      const loadedApp = await startApp(await createSeededServices(diary));
      const {app, startup} = await startUntilReady(await createSeededServices(diary));
      for (const command of commands) {
        await runCommand(app, command);
        await runCommand(loadedApp, command);
      }
      await startup;

      expect(app.getState().days).toEqual(loadedApp.getState().days);
      expect((await restartApp(app)).getState().days).toEqual(loadedApp.getState().days);
    });
    await fc.assert(property, {numRuns: 20});
  });

  it('should keep an edit to a month that it has read but not yet published', async () => {
    const {app, startup} = await startUntilReady(await createSeededServices({entries: buildMonthlyEntries(12)}));
    const {called, resumeCall} = suspendCall(app.services.files, 'readFile');
    await called;
    const save = app.actions.addEntries([buildPad(-29)]);
    resumeCall();
    await Promise.all([save, startup]);

    expect(listEntries(app)).toHaveLength(13);
  });

  it('should plan the expected start from an older period if the latest was deleted before it', async () => {
    const services = await createSeededServices({
      profile: {cycleLengthDays: 45},
      entries: [buildPad(-35), buildPad(1)],
    });
    const {app, startup} = await startUntilReady(services);
    await app.actions.updateReminderSettings({isExpectedStartReminderEnabled: true});
    await app.actions.deletePeriod(getDate(1));
    await startup;

    expect(services.notifications.listReminderTimes()).toEqual([`${getDate(10)} 20:00`]);
  });

  it('should load everything on a retry after a read error', async () => {
    const {app, startup} = await startUntilReady(await createSeededServices({entries: buildMonthlyEntries(6)}));
    app.services.files.setReadFailing(true);
    await startup;

    expect(app.getState()).toMatchObject({isHistoryLoaded: false, historyError: {code: 'read_failed'}});

    app.services.files.setReadFailing(false);
    await app.actions.loadHistory();

    expect(listEntries(app)).toHaveLength(6);
  });
});
