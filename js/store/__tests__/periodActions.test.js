import {buildPad, buildPeriod, getDate} from '../../../test/store/diaries';
import {listEntries, logEntries, restartApp, setToday, setUpApp} from '../../../test/store/storeHarness';
import {summarizePeriod} from '../../domain/periodSummary';
import {listPrompts} from '../../domain/prompts';

async function setUpWithPads(todayNumber, dayNumbers, answers) {
  const app = await setUpApp(todayNumber, answers);
  await logEntries(
    app,
    dayNumbers.map((dayNumber) => buildPad(dayNumber)),
  );
  return app;
}

describe('startPeriod', () => {
  let app;

  beforeEach(async () => {
    app = await setUpApp(1);
    await app.actions.startPeriod();
  });

  it('should open a period without an amount', () => {
    expect(app.getState().periods.map(summarizePeriod)).toMatchObject([{isOngoing: true, totalHundredths: null}]);
  });

  it('should open a period that closes after three days without entries', () => {
    setToday(getDate(5));
    app.actions.refreshToday();

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 1, {state: 'closed'})]);
  });

  it('should open a period that is removed with the status of its day', async () => {
    await app.actions.setBleedingStatus(getDate(1), null);

    expect(app.getState().periods).toEqual([]);
  });
});

describe('endPeriod', () => {
  it('should count the days up to a later last day as missing', async () => {
    const app = await setUpWithPads(4, [1]);
    await app.actions.endPeriod(getDate(1), getDate(3));

    expect(app.getState().periods).toMatchObject([
      buildPeriod(1, 3, {totalMl: 6, state: 'closed', missingDayCount: 2}),
    ]);
  });

  it('should reject a day before the last entry', async () => {
    const app = await setUpWithPads(3, [1, 3]);

    await expect(app.actions.endPeriod(getDate(1), getDate(2))).rejects.toMatchObject({code: 'end_before_entry'});
  });

  it('should reject a day inside a later period', async () => {
    const app = await setUpWithPads(20, [1, 15]);

    await expect(app.actions.endPeriod(getDate(1), getDate(15))).rejects.toMatchObject({code: 'end_in_later_period'});
  });

  it('should clear the unmeasured days after the last day', async () => {
    const app = await setUpWithPads(6, [1]);
    await app.actions.continuePeriod(getDate(1));
    await app.actions.endPeriod(getDate(1), getDate(3));

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 3, {state: 'closed'})]);
  });

  it('should accept the last bleeding day after the date of the phone moved back', async () => {
    const app = await setUpWithPads(2, [1, 2]);
    setToday(getDate(1));
    await app.actions.endPeriod(getDate(1), getDate(2));

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 2, {state: 'closed'})]);
  });
});

describe('continuePeriod', () => {
  it('should extend an auto-closed period to today', async () => {
    const app = await setUpWithPads(6, [1]);
    await app.actions.continuePeriod(getDate(1));

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 6, {totalMl: 6, state: 'open', missingDayCount: 5})]);
  });

  it('should keep a status that the user set', async () => {
    const app = await setUpWithPads(6, [1]);
    await app.actions.setBleedingStatus(getDate(3), 'none');
    await app.actions.continuePeriod(getDate(1));

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 6, {missingDayCount: 4})]);
  });
});

describe('backdatePeriodStart', () => {
  it('should make the total a lower bound from the start given in Setup', async () => {
    const app = await setUpWithPads(3, [3], {lastPeriodStart: getDate(1)});
    const {periods, profile, today} = app.getState();
    const [prompt] = listPrompts(periods, profile, today);
    await app.actions.backdatePeriodStart(prompt.period.id, prompt.startDate);

    expect(app.getState().periods).toMatchObject([
      buildPeriod(1, 3, {totalMl: 6, isLowerBound: true, missingDayCount: 2}),
    ]);
  });

  it('should mark every day before the first entry as unmeasured', async () => {
    const app = await setUpWithPads(3, [3]);
    await app.actions.backdatePeriodStart(getDate(3), getDate(1));

    expect(app.getState().days.map((day) => day.record.bleedingStatus)).toEqual([
      'unmeasured',
      'unmeasured',
      undefined,
    ]);
  });
});

describe('joinPreviousPeriod', () => {
  it('should join periods 14 days apart', async () => {
    const app = await setUpWithPads(20, [1, 15]);
    await app.actions.joinPreviousPeriod(getDate(15));

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 15, {totalMl: 12, missingDayCount: 13})]);
  });

  it('should join across three days marked as no bleeding', async () => {
    const app = await setUpWithPads(20, [1, 5]);
    await Promise.all([2, 3, 4].map((dayNumber) => app.actions.setBleedingStatus(getDate(dayNumber), 'none')));
    await app.actions.joinPreviousPeriod(getDate(5));

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 5, {totalMl: 12, missingDayCount: 3})]);
  });

  it('should reject periods 15 days apart', async () => {
    const app = await setUpWithPads(20, [1, 16]);

    await expect(app.actions.joinPreviousPeriod(getDate(16))).rejects.toMatchObject({code: 'record_changed'});
  });
});

describe('splitPeriod', () => {
  it('should start a new period on the chosen day', async () => {
    const app = await setUpWithPads(3, [1, 2, 3]);
    await app.actions.splitPeriod(getDate(1), getDate(3));

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 2, {totalMl: 12}), buildPeriod(3, 3, {totalMl: 6})]);
  });
});

describe('setIntermenstrual', () => {
  it('should keep the mark when the start of the period changes', async () => {
    const app = await setUpWithPads(10, [2]);
    await app.actions.setIntermenstrual(getDate(2), true);
    await logEntries(app, [buildPad(1)]);
    await app.actions.deleteEntry(listEntries(app)[1]);

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 1, {isIntermenstrual: true})]);
  });
});

describe('deletePeriod', () => {
  it('should delete the entries of that period only', async () => {
    const app = await setUpWithPads(20, [1, 2, 7]);
    await app.actions.deletePeriod(getDate(1));

    expect(listEntries(await restartApp(app))).toMatchObject([{date: getDate(7)}]);
  });
});
