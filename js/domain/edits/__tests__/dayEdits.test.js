import {buildDiary, getDate} from '../../../../test/store/diaries';
import {parseCupReading, setDayDetails} from '../dayEdits';

describe('parseCupReading', () => {
  it.each([
    ['15', 15],
    [' 12,5 mL ', 13],
    ['7.4ml', 7],
    ['100', 100],
  ])('should parse "%s" as %i mL', (text, expected) => {
    expect(parseCupReading(text)).toBe(expected);
  });

  it.each(['', '0', '-5', '101', '1e2', '1,000', 'full'])('should reject "%s"', (text) => {
    expect(() => parseCupReading(text)).toThrow(expect.objectContaining({code: 'cup_reading_invalid'}));
  });
});

describe('setDayDetails', () => {
  const date = getDate(1);

  it('should reject a note of 1,001 characters', () => {
    expect(() => setDayDetails([], {date, details: {note: 'a'.repeat(1001)}}, date)).toThrow(
      expect.objectContaining({code: 'text_too_long'}),
    );
  });

  it('should replace the status of the day with a cup reading', () => {
    const {days} = buildDiary(1, {dayRecords: [{date, bleedingStatus: 'none'}]});

    expect(setDayDetails(days, {date, details: {cupFluidMl: [20]}}, date)[0].record).toEqual({date, cupFluidMl: [20]});
  });

  it('should remove a day whose details are cleared', () => {
    const {days} = buildDiary(1, {dayRecords: [{date, note: 'In bed', cupFluidMl: [20], isPeriodEnd: true}]});

    expect(setDayDetails(days, {date, details: {note: '', cupFluidMl: []}}, date)).toEqual([]);
  });
});
