import {buildDiary, buildPad, buildRange, buildRecord, getDate} from '../../../test/store/diaries';
import {getPresetRange, resolveReportRange} from '../reportRange';

const MONTHLY_ENTRIES = [1, 30, 60, 90, 120].map((dayNumber) => buildPad(dayNumber));

describe('getPresetRange', () => {
  it.each([
    [1, 90],
    [3, 30],
  ])('should count %i closed period(s) and add the open one', (periodCount, firstDayNumber) => {
    expect(getPresetRange(buildDiary(120, {entries: MONTHLY_ENTRIES}), periodCount)).toEqual(
      buildRange(firstDayNumber, 120),
    );
  });

  it('should not count a period without entries', () => {
    const diary = buildDiary(60, {
      entries: [buildPad(1)],
      dayRecords: [buildRecord(30, {bleedingStatus: 'unmeasured'})],
    });

    expect(getPresetRange(diary, 1).rangeStart).toBe(getDate(1));
  });

  it('should use the open period if it is the only one', () => {
    expect(getPresetRange(buildDiary(1, {entries: [buildPad(1)]}), 3)).toEqual(buildRange(1, 1));
  });

  it('should return null for an empty diary', () => {
    expect(getPresetRange(buildDiary(1), 1)).toBeNull();
  });
});

describe('resolveReportRange', () => {
  const diary = buildDiary(60, {entries: [1, 3, 30, 32].map((dayNumber) => buildPad(dayNumber))});

  it('should widen both ends to whole periods', () => {
    expect(resolveReportRange(diary, buildRange(3, 30))).toMatchObject(buildRange(1, 32));
  });

  it.each([
    ['no_data_in_range', 10, 20],
    ['no_data_in_range', 2, 2],
    ['end_before_start', 3, 1],
  ])('should reject with %s for days %i to %i', (code, firstDayNumber, lastDayNumber) => {
    expect(() => resolveReportRange(diary, buildRange(firstDayNumber, lastDayNumber))).toThrow(
      expect.objectContaining({code}),
    );
  });
});
