import {buildDiary, buildPad, buildSoakedPads} from '../../../test/store/diaries';
import {calculateMean, summarizePattern} from '../statistics';

describe('calculateMean', () => {
  it('should average unrounded totals', () => {
    const {periods} = buildDiary(60, {entries: [buildPad(1, {fillLevel: 1}), buildPad(29)]});

    expect(calculateMean(periods)).toEqual({totalHundredths: 330, isLowerBound: false, periodCount: 2});
  });

  it('should be a lower bound if a period has a missing day', () => {
    const {periods} = buildDiary(60, {entries: [buildPad(1), buildPad(3), buildPad(29)]});

    expect(calculateMean(periods).isLowerBound).toBe(true);
  });

  it('should return null without periods', () => {
    expect(calculateMean([])).toBeNull();
  });
});

describe('summarizePattern', () => {
  it('should give the range and variation of the cycles without a gap', () => {
    const {periods} = buildDiary(200, {entries: [buildPad(1), buildPad(26), buildPad(58), buildPad(160)]});

    expect(summarizePattern(periods)).toMatchObject({
      cycleDays: {min: 25, max: 32},
      cycleVariationDays: 7,
      excludedIntervals: [{type: 'gap', lengthDays: 102}],
    });
  });

  it('should leave the open period out of the durations', () => {
    const {periods} = buildDiary(29, {entries: [buildPad(1), buildPad(4), buildPad(29)]});

    expect(summarizePattern(periods).durationDays).toEqual({min: 4, max: 4});
  });

  it('should count an open period that has outlasted the closed ones in the durations', () => {
    const {periods} = buildDiary(29, {entries: [buildPad(1), buildPad(2), buildPad(23), buildPad(26), buildPad(29)]});

    expect(summarizePattern(periods).durationDays).toEqual({min: 2, max: 7, isOpenEnded: true});
  });

  it('should count an open period that is flagged', () => {
    const {periods} = buildDiary(29, {entries: [buildPad(1), ...buildSoakedPads(29, 7)]});

    expect(summarizePattern(periods)).toMatchObject({
      flaggedCount: 1,
      estimatedCount: 2,
      highest: {totalHundredths: 8400},
    });
  });

  it('should give the highest total as a lower bound if any period has missing days', () => {
    const {periods} = buildDiary(60, {entries: [buildPad(1), buildPad(4), ...buildSoakedPads(29, 2)]});

    expect(summarizePattern(periods).highest).toEqual({totalHundredths: 2400, isLowerBound: true});
  });
});
