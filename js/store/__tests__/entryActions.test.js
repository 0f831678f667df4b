import {buildChange, buildRating} from '../../../test/builders';
import {buildDayRating, buildPad, buildPeriod, getDate} from '../../../test/store/diaries';
import {listEntries, logEntries, restartApp, runWithAnswer, setToday, setUpApp} from '../../../test/store/storeHarness';
import {buildMonthGrid} from '../../domain/calendar';
import {getPeriodDayNumber} from '../../domain/periods';

describe('addEntries', () => {
  it('should keep entries with two days between them in one period', async () => {
    const app = await setUpApp(4);
    await logEntries(app, [buildPad(1), buildPad(4)]);

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 4, {totalMl: 12, state: 'open', missingDayCount: 2})]);
  });

  it('should start a new period after three days without bleeding', async () => {
    const app = await setUpApp(5);
    await logEntries(app, [buildPad(1), buildPad(5)]);

    expect(app.getState().periods).toMatchObject([
      buildPeriod(1, 1, {state: 'closed'}),
      buildPeriod(5, 5, {state: 'open'}),
    ]);
  });

  it('should move the start of the open period back to an earlier entry', async () => {
    const app = await setUpApp(30);
    await logEntries(app, [buildPad(30), buildPad(29)]);

    expect(app.getState().periods).toMatchObject([buildPeriod(29, 30, {totalMl: 12, state: 'open'})]);
  });

  it('should make a closed period of an entry backdated between two others', async () => {
    const app = await setUpApp(30);
    await logEntries(app, [buildPad(1), buildPad(30), buildPad(15)]);

    expect(app.getState().periods).toMatchObject([
      buildPeriod(1, 1, {state: 'closed'}),
      buildPeriod(15, 15, {state: 'closed'}),
      buildPeriod(30, 30, {state: 'open'}),
    ]);
  });

  it.each([
    [1, 4, 7],
    [1, 7, 4],
    [4, 1, 7],
    [4, 7, 1],
    [7, 1, 4],
    [7, 4, 1],
  ])('should make one period of days logged in the order %i, %i, %i', async (first, second, third) => {
    const app = await setUpApp(7);
    await logEntries(app, [buildPad(first), buildPad(second), buildPad(third)]);

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 7, {totalMl: 18, state: 'open', missingDayCount: 4})]);
  });

  it('should keep periods of different methods apart when an entry closes the gap', async () => {
    const app = await setUpApp(7);
    await logEntries(app, [buildPad(1)]);
    await app.actions.updateProfile({method: 'diary'});
    await logEntries(app, [buildDayRating(7), buildPad(4)]);

    expect(app.getState().periods).toMatchObject([
      buildPeriod(1, 4, {totalMl: 12, state: 'closed'}),
      buildPeriod(7, 7, {totalMl: 15, state: 'open', method: 'diary'}),
    ]);
  });

  it('should keep an ended period closed when an entry is backdated into it', async () => {
    const app = await setUpApp(3);
    await logEntries(app, [buildPad(1), buildPad(3)]);
    await app.actions.endPeriod(getDate(1), getDate(3));
    await logEntries(app, [buildPad(2)]);

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 3, {totalMl: 18, state: 'closed'})]);
  });

  it('should reopen a period that was ended today', async () => {
    const app = await setUpApp(1);
    await logEntries(app, [buildPad(1)]);
    await app.actions.endPeriod(getDate(1), getDate(1));
    await logEntries(app, [buildPad(1)]);

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 1, {totalMl: 12, state: 'open'})]);
  });

  it('should accept an entry 60 days back', async () => {
    const app = await setUpApp(62);
    await logEntries(app, [buildPad(2)]);

    expect(listEntries(app)).toMatchObject([{date: getDate(2)}]);
  });

  it('should reject an entry 61 days back', async () => {
    const app = await setUpApp(62);

    await expect(app.actions.addEntries([buildPad(1)])).rejects.toMatchObject({code: 'backdate_limit'});
  });

  it('should reject a time two hours ahead', async () => {
    const app = await setUpApp(1);

    await expect(app.actions.addEntries([buildPad(1, {time: '14:00'})])).rejects.toMatchObject({code: 'future_time'});
  });

  it('should replace the first rating of a date with the second', async () => {
    const app = await setUpApp(1, {method: 'diary'});
    await logEntries(app, [buildDayRating(1, {intensity: 3}), buildDayRating(1)]);

    expect(listEntries(app)).toMatchObject([{intensity: 2}]);
  });

  it('should replace the status of its day', async () => {
    const app = await setUpApp(1);
    await app.actions.setBleedingStatus(getDate(1), 'none');
    await logEntries(app, [buildPad(1)]);

    expect(app.getState().days[0].record).toEqual({date: getDate(1)});
  });

  it('should flag a total of exactly 79.5 mL as 80 mL', async () => {
    const app = await setUpApp(1);
    const products = [
      ['tampon_normal', 1],
      ['pad_long', 5],
      ['tampon_normal', 4],
      ['pad_night', 4],
      ['pad_normal', 3],
      ['pad_night', 3],
      ['tampon_superplus', 5],
      ['tampon_super', 5],
      ['pad_night', 5],
      ['tampon_superplus', 5],
      ['tampon_superplus', 1],
      ['pad_night', 2],
      ['pad_night', 1],
    ];
    await logEntries(
      app,
      products.map(([size, fillLevel]) => buildChange(getDate(1), {size, fillLevel})),
    );

    expect(app.getState().periods).toMatchObject([{totalHundredths: 7950, totalMl: 80, isFlagged: true}]);
  });

  it('should keep one period across the new year', async () => {
    const app = await setUpApp(1, {method: 'diary'});
    setToday('2028-01-02');
    await logEntries(app, [
      buildRating('2027-12-30', {intensity: 2}),
      buildRating('2027-12-31', {intensity: 3}),
      buildRating('2028-01-01', {intensity: 3}),
      buildRating('2028-01-02', {intensity: 1}),
    ]);

    expect((await restartApp(app)).getState().periods).toMatchObject([{lengthDays: 4, totalMl: 80, isFlagged: true}]);
  });

  it('should keep the date and time of a Los Angeles entry on a phone in Berlin', async () => {
    const app = await setUpApp(1);
    await logEntries(app, [buildChange('2027-02-10', {changedAt: '2027-02-10T23:30:00-08:00'})]);

    expect((await restartApp(app)).getState().days).toMatchObject([
      {date: '2027-02-10', entries: [{changedAt: '2027-02-10T23:30:00-08:00'}]},
    ]);
  });

  it('should start a late period on its first entry, with nothing on the expected days', async () => {
    const app = await setUpApp(30, {lastPeriodStart: '2027-04-06'});
    setToday('2027-05-07');
    await logEntries(app, [buildChange('2027-05-07')]);
    const cells = buildMonthGrid(app.getState(), '2027-05', 1).flat();

    expect(getPeriodDayNumber(app.getState().periods[0], '2027-05-07')).toBe(1);
    expect(cells.filter((cell) => cell && cell.type !== 'empty')).toMatchObject([{date: '2027-05-07'}]);
  });
});

describe('deleteEntry', () => {
  it('should move the end of a period to its new last day', async () => {
    const app = await setUpApp(3);
    await logEntries(app, [buildPad(1), buildPad(2), buildPad(3)]);
    await app.actions.endPeriod(getDate(1), getDate(3));
    await app.actions.deleteEntry(listEntries(app)[0]);
    await app.actions.deleteEntry(listEntries(app).at(-1));

    expect(app.getState().periods).toMatchObject([buildPeriod(2, 2, {totalMl: 6, state: 'closed'})]);
  });

  it('should split a period that the entry connected', async () => {
    const app = await setUpApp(7);
    await logEntries(app, [buildPad(1), buildPad(4), buildPad(7)]);
    await runWithAnswer(app, 'new', () => app.actions.deleteEntry(listEntries(app)[1]));

    expect(app.getState().periods).toMatchObject([
      buildPeriod(1, 1, {state: 'closed'}),
      buildPeriod(7, 7, {state: 'open'}),
    ]);
  });
});
