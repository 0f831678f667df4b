import {buildChange} from '../../../test/builders';
import {buildPad, buildPeriod, buildRange, buildSoakedPads} from '../../../test/store/diaries';
import {
  createSeededServices,
  listEntries,
  logEntries,
  restartApp,
  setUpApp,
  startUntilReady,
} from '../../../test/store/storeHarness';
import {getPresetRange} from '../../domain/reportRange';

async function setUpDraftReport() {
  const app = await setUpApp(1);
  await logEntries(app, [buildPad(1)]);
  return {app, report: await app.actions.createReport({range: buildRange(1, 1)})};
}

describe('createReport', () => {
  it('should report the whole of a period that the range touches', async () => {
    const app = await setUpApp(10);
    await logEntries(app, [...buildSoakedPads(1, 6), buildPad(2), buildPad(3)]);
    const {model} = await app.actions.createReport({range: buildRange(3, 10)});

    expect(model).toMatchObject({
      ...buildRange(1, 10),
      periods: [buildPeriod(1, 3, {totalHundredths: 8400, isFlagged: true})],
    });
  });

  it('should report both periods of a 52-day cycle', async () => {
    const app = await setUpApp(30);
    await logEntries(app, [buildChange('2027-03-01'), buildChange('2027-04-22')]);
    const {model} = await app.actions.createReport({range: getPresetRange(app.getState(), 3)});

    expect(model).toMatchObject({
      periods: [{startDate: '2027-03-01'}, {startDate: '2027-04-22'}],
      pattern: {cycleDays: {min: 52, max: 52}},
    });
  });

  it('should store nothing', async () => {
    const {app} = await setUpDraftReport();

    expect((await restartApp(app)).getState().reports).toEqual([]);
  });

  it('should reject while only part of the diary has loaded', async () => {
    const {app, startup} = await startUntilReady(await createSeededServices({entries: [buildPad(-60), buildPad(1)]}));

    await expect(app.actions.createReport({range: buildRange(-60, 1)})).rejects.toThrow('isHistoryLoaded');
    await startup;
  });
});

describe('saveReport', () => {
  it('should keep the report as generated after its entry is deleted', async () => {
    const {app, report} = await setUpDraftReport();
    await app.actions.saveReport(report);
    await app.actions.deleteEntry(listEntries(app)[0]);
    const {actions} = await restartApp(app);

    expect(await actions.readReport(report.id)).toEqual(report);
  });

  it('should store a report once if it is saved and shared concurrently', async () => {
    const {app, report} = await setUpDraftReport();
    await Promise.all([app.actions.saveReport(report), app.actions.shareReport(report)]);

    expect(app.getState().reports).toMatchObject([{id: report.id, periods: [{totalHundredths: 600}]}]);
  });
});

describe('deleteReport', () => {
  it('should remove the summary and the content', async () => {
    const {app, report} = await setUpDraftReport();
    await app.actions.saveReport(report);
    await app.actions.deleteReport(report.id);
    const {actions, getState} = await restartApp(app);

    expect(getState().reports).toEqual([]);
    await expect(actions.readReport(report.id)).rejects.toMatchObject({code: 'report_damaged'});
  });
});
