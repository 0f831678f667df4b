import fc from 'fast-check';
import {
  buildDayRating,
  buildPad,
  buildPeriod,
  buildRecord,
  buildSoakedPads,
  getDate,
} from '../../../test/store/diaries';
import {createDiaryArbitrary} from '../../../test/store/diaryArbitrary';
import {buildDays} from '../days';
import {derivePeriods, groupPeriods, regroupPeriods} from '../periods';

describe('derivePeriods', () => {
  it('should not depend on the order of its input', () => {
    const property = fc.property(createDiaryArbitrary(1), ({entries, dayRecords}) => {
      const reversedDiary = {entries: [...entries].reverse(), dayRecords: [...dayRecords].reverse()};

      expect(derivePeriods(reversedDiary, getDate(1))).toEqual(derivePeriods({entries, dayRecords}, getDate(1)));
    });
    fc.assert(property);
  });

  it('should carry the method across unmeasured days', () => {
    const diary = {
      entries: [buildPad(1), buildDayRating(5)],
      dayRecords: [buildRecord(3, {bleedingStatus: 'unmeasured'})],
    };

    expect(derivePeriods(diary, getDate(5))).toMatchObject([
      buildPeriod(1, 3, {method: 'pictogram'}),
      buildPeriod(5, 5, {method: 'diary'}),
    ]);
  });

  it('should open no period for spotting', () => {
    expect(
      derivePeriods({entries: [], dayRecords: [buildRecord(1, {bleedingStatus: 'spotting'})]}, getDate(1)),
    ).toEqual([]);
  });

  it('should count a cup reading as a bleeding day without an amount', () => {
    expect(derivePeriods({entries: [], dayRecords: [buildRecord(1, {cupFluidMl: [90]})]}, getDate(1))).toMatchObject([
      {method: null, totalMl: 0, isFlagged: false},
    ]);
  });

  it('should not open a period that starts after today', () => {
    expect(derivePeriods({entries: [buildPad(2)], dayRecords: []}, getDate(1))).toMatchObject([{state: 'closed'}]);
  });

  it('should not flag 79 mL', () => {
    const entries = [...buildSoakedPads(1, 6), buildPad(1, {clots: true})];

    expect(derivePeriods({entries, dayRecords: []}, getDate(1))).toMatchObject([{totalMl: 79, isFlagged: false}]);
  });
});

describe('regroupPeriods', () => {
  it('should equal groupPeriods after any change to the later days and to today', () => {
    const daysArbitrary = createDiaryArbitrary(1).map(buildDays);
    const dateArbitrary = fc.integer({min: -80, max: 10}).map(getDate);
    const editArbitrary = fc.record({
      previousDays: daysArbitrary,
      previousToday: dateArbitrary,
      newDays: daysArbitrary,
      firstChangedDate: dateArbitrary,
      today: dateArbitrary,
    });
    const property = fc.property(editArbitrary, ({previousDays, previousToday, newDays, firstChangedDate, today}) => {
      const previousPeriods = groupPeriods(previousDays, previousToday);
      const days = [
        ...previousDays.filter((day) => day.date < firstChangedDate),
        ...newDays.filter((day) => day.date >= firstChangedDate),
      ];

      expect(regroupPeriods(previousPeriods, {days, firstChangedDate}, today)).toEqual(groupPeriods(days, today));
    });
    fc.assert(property, {numRuns: 500});
  });

  it('should reuse a period that is before the change', () => {
    const days = buildDays({entries: [buildPad(1), buildPad(29), buildPad(30)], dayRecords: []});
    const today = getDate(30);
    const previousPeriods = groupPeriods(days.slice(0, -1), today);

    expect(regroupPeriods(previousPeriods, {days, firstChangedDate: today}, today)[0]).toBe(previousPeriods[0]);
  });
});
