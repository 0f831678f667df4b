import {buildChange} from '../../../test/builders';
import {buildDayRating, buildDiary, buildPad, buildRecord, buildSoakedPads, getDate} from '../../../test/store/diaries';
import {summarizePeriod} from '../periodSummary';

function summarizeOnlyPeriod(content) {
  return summarizePeriod(buildDiary(20, content).periods[0]);
}

describe('summarizePeriod', () => {
  it('should give null for a missing day and zero for a day without bleeding', () => {
    const {dailyTotals} = summarizeOnlyPeriod({
      entries: [buildPad(1), buildPad(4)],
      dayRecords: [buildRecord(2, {pain: 'mild'}), buildRecord(3, {bleedingStatus: 'none'})],
    });

    expect(dailyTotals.map((day) => day.totalHundredths)).toEqual([600, null, 0, 600]);
  });

  it('should give the total of the peak day', () => {
    expect(summarizeOnlyPeriod({entries: [buildPad(1), ...buildSoakedPads(2, 2)]}).peakHundredths).toBe(2400);
  });

  it('should count changes from 00:00 to 05:59 as night changes', () => {
    const entries = ['00:00', '05:59', '06:00', '23:59'].map((time) => buildPad(1, {time}));

    expect(summarizeOnlyPeriod({entries}).products.nightChangeCount).toBe(2);
  });

  it('should count products worn together as two products and one night change', () => {
    const entries = [buildPad(1, {time: '03:00'}), buildChange(getDate(1), {time: '03:00', size: 'tampon_super'})];

    expect(summarizeOnlyPeriod({entries}).products).toMatchObject({productCount: 2, nightChangeCount: 1});
  });

  it('should count the days at each rating', () => {
    const entries = [buildDayRating(1), buildDayRating(2), buildDayRating(3, {intensity: 4})];

    expect(summarizeOnlyPeriod({entries}).ratings.map((rating) => rating.dayCount)).toEqual([0, 2, 0, 1]);
  });

  it('should count clots and leaks', () => {
    const entries = [buildPad(1, {clots: true}), buildPad(2, {clots: true, flooding: true})];

    expect(summarizeOnlyPeriod({entries})).toMatchObject({clotCount: 2, leakCount: 1});
  });
});
