import {DEFAULT_PROFILE} from '../../../dev/samples/sampleBuilders';
import {buildDayRating, buildPad, buildPeriod, buildRecord, getDate} from '../../../test/store/diaries';
import {listEntries, logEntries, setToday, setUpApp} from '../../../test/store/storeHarness';
import {listPrompts} from '../../domain/prompts';

function moveChange(app, entry, dayNumber) {
  const {date, changedAt} = buildPad(dayNumber);
  return app.actions.updateEntry(entry, {date, changedAt});
}

describe('updateEntry', () => {
  it('should keep both ratings when one is moved onto the other', async () => {
    const app = await setUpApp(2, {method: 'diary'});
    await logEntries(app, [buildDayRating(1), buildDayRating(2)]);

    await expect(app.actions.updateEntry(listEntries(app)[0], {date: getDate(2)})).rejects.toMatchObject({
      code: 'duplicate_rating',
    });
    expect(listEntries(app)).toMatchObject([{date: getDate(1)}, {date: getDate(2)}]);
  });

  it('should reject moving a product change into a diary period', async () => {
    const app = await setUpApp(30);
    await logEntries(app, [buildPad(1)]);
    await app.actions.updateProfile({method: 'diary'});
    await logEntries(app, [buildDayRating(30)]);

    await expect(moveChange(app, listEntries(app)[0], 30)).rejects.toMatchObject({code: 'method_mismatch'});
  });

  it('should reject moving a rating to a missing day of a pictogram period', async () => {
    const app = await setUpApp(30);
    await logEntries(app, [buildPad(1), buildPad(3)]);
    await app.actions.updateProfile({method: 'diary'});
    await logEntries(app, [buildDayRating(30)]);

    await expect(app.actions.updateEntry(listEntries(app)[2], {date: getDate(2)})).rejects.toMatchObject({
      code: 'method_mismatch',
    });
  });

  it('should change the fill level of an entry older than 60 days', async () => {
    const app = await setUpApp(1);
    await logEntries(app, [buildPad(1)]);
    setToday(getDate(90));
    await app.actions.updateEntry(listEntries(app)[0], {fillLevel: 5});

    expect(app.getState().periods).toMatchObject([{totalMl: 12}]);
  });

  it('should reject moving an entry to a date older than 60 days', async () => {
    const app = await setUpApp(1);
    await logEntries(app, [buildPad(1)]);
    setToday(getDate(90));

    await expect(moveChange(app, listEntries(app)[0], 2)).rejects.toMatchObject({code: 'backdate_limit'});
  });

  it('should leave an entry unchanged when it is moved to tomorrow', async () => {
    const app = await setUpApp(1);
    await logEntries(app, [buildPad(1)]);

    await expect(moveChange(app, listEntries(app)[0], 2)).rejects.toMatchObject({code: 'future_time'});
    expect(listEntries(app)).toMatchObject([buildPad(1)]);
  });

  it('should keep bleeding between periods marked when its only entry moves by a day', async () => {
    const app = await setUpApp(20);
    await logEntries(app, [buildPad(10)]);
    await app.actions.setIntermenstrual(getDate(10), true);
    await moveChange(app, listEntries(app)[0], 11);

    expect(app.getState().periods).toMatchObject([buildPeriod(11, 11, {isIntermenstrual: true})]);
  });

  it('should not mark a regular period that receives an entry from bleeding between periods', async () => {
    const app = await setUpApp(20);
    await logEntries(app, [buildPad(10), buildPad(15)]);
    await app.actions.setIntermenstrual(getDate(10), true);
    await moveChange(app, listEntries(app)[0], 13);

    expect(app.getState().periods).toMatchObject([buildPeriod(13, 15, {isIntermenstrual: false})]);
  });

  it('should keep a prompt dismissed when the only entry moves by a day', async () => {
    const app = await setUpApp(20);
    await logEntries(app, [buildPad(10)]);
    await app.actions.dismissPrompt(getDate(10), 'auto_close');
    await moveChange(app, listEntries(app)[0], 9);

    expect(listPrompts(app.getState().periods, DEFAULT_PROFILE, getDate(20))).toEqual([]);
  });
});

describe('undoChanges', () => {
  it('should restore a rating that was replaced', async () => {
    const app = await setUpApp(1, {method: 'diary'});
    await logEntries(app, [buildDayRating(1, {intensity: 3})]);
    await app.actions.undoChanges(await app.actions.addEntries([buildDayRating(1)]));

    expect(listEntries(app)).toMatchObject([{intensity: 3}]);
  });

  it('should not remove an entry that was saved afterwards', async () => {
    const app = await setUpApp(1);
    const changes = await app.actions.addEntries([buildPad(1)]);
    await logEntries(app, [buildPad(1)]);

    await expect(app.actions.undoChanges(changes)).rejects.toMatchObject({code: 'record_changed'});
    expect(listEntries(app)).toHaveLength(2);
  });
});

describe('setBleedingStatus', () => {
  it('should not count a day without bleeding as missing', async () => {
    const app = await setUpApp(3);
    await logEntries(app, [buildPad(1), buildPad(3)]);
    await app.actions.setBleedingStatus(getDate(2), 'none');

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 3, {totalMl: 12, missingDayCount: 0})]);
  });

  it('should not extend a period by spotting', async () => {
    const app = await setUpApp(2);
    await logEntries(app, [buildPad(1)]);
    await app.actions.setBleedingStatus(getDate(2), 'spotting');

    expect(app.getState().periods).toMatchObject([buildPeriod(1, 1)]);
  });
});

describe('setDayDetails', () => {
  it('should open no period for symptoms', async () => {
    const app = await setUpApp(1);
    await app.actions.setDayDetails(getDate(1), {pain: 'severe', isDizzy: true, note: 'In bed'});

    expect(app.getState().periods).toEqual([]);
  });

  it('should make a pictogram total a lower bound without adding a cup reading to it', async () => {
    const app = await setUpApp(1);
    await logEntries(app, [buildPad(1)]);
    await app.actions.setDayDetails(getDate(1), {cupFluidMl: [90]});

    expect(app.getState().periods).toMatchObject([{totalMl: 6, isLowerBound: true, isFlagged: false}]);
  });

  it('should keep the fields that are not given', async () => {
    const app = await setUpApp(1);
    await app.actions.setDayDetails(getDate(1), {note: 'In bed', cupFluidMl: [20]});
    await app.actions.setDayDetails(getDate(1), {pain: 'mild'});

    expect(app.getState().days[0].record).toEqual(buildRecord(1, {note: 'In bed', cupFluidMl: [20], pain: 'mild'}));
  });
});
