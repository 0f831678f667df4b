import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {buildDiary, buildPad, buildRecord, getDate} from '../../../test/store/diaries';
import {createLocalization} from '../../i18n/localization';
import {buildMonthGrid, getBandIndex} from '../calendar';

describe('buildMonthGrid', () => {
  it.each([
    ['de-DE', 7],
    ['en-US', 1],
  ])('should put 1 March 2026 for %s in column %i', (localeTag, expectedColumn) => {
    const {firstWeekday} = createLocalization('system', createFakeServices({localeTag}).device);
    const [firstWeek] = buildMonthGrid(buildDiary(1), '2026-03', firstWeekday);

    expect(firstWeek[expectedColumn - 1].date).toBe('2026-03-01');
  });

  it('should include 29 February in a leap year', () => {
    expect(buildMonthGrid(buildDiary(1), '2028-02', 1).flat().filter(Boolean)).toHaveLength(29);
  });

  it('should classify each recorded, missing and expected day', () => {
    const diary = buildDiary(20, {
      entries: [buildPad(6), buildPad(9)],
      dayRecords: [buildRecord(8, {bleedingStatus: 'none'}), buildRecord(15, {bleedingStatus: 'spotting'})],
    });
    const cells = buildMonthGrid(diary, '2027-04', 1).flat();

    expect(cells.filter((cell) => cell && cell.type !== 'empty')).toMatchObject([
      {date: getDate(6), type: 'measured'},
      {date: getDate(7), type: 'unmeasured'},
      {date: getDate(8), type: 'none'},
      {date: getDate(9), type: 'measured'},
      {date: getDate(15), type: 'spotting'},
      {date: getDate(34), type: 'expected'},
    ]);
  });
});

describe('getBandIndex', () => {
  it('should follow the displayed amount', () => {
    expect([15, 949, 950].map(getBandIndex)).toEqual([0, 0, 1]);
  });
});
