import {DEFAULT_PROFILE} from '../../../dev/samples/sampleBuilders';
import {buildDiary, buildPad, buildRecord, getDate} from '../../../test/store/diaries';
import {getExpectedStartDate, listIntervals} from '../cycles';

const INTERMENSTRUAL_CONTENT = {
  entries: [buildPad(1), buildPad(15)],
  dayRecords: [buildRecord(15, {isIntermenstrual: true})],
};

describe('listIntervals', () => {
  it.each([
    [3, 'continuous'],
    [4, 'cycle'],
    [90, 'cycle'],
    [91, 'gap'],
  ])('should classify %i days after a one-day period as %s', (lengthDays, type) => {
    const {periods} = buildDiary(100, {
      entries: [buildPad(1), buildPad(1 + lengthDays)],
      dayRecords: [buildRecord(1, {isPeriodEnd: true})],
    });

    expect(listIntervals(periods)).toMatchObject([{type, lengthDays}]);
  });

  it('should measure from start to start', () => {
    const {periods} = buildDiary(40, {entries: [buildPad(1), buildPad(3), buildPad(29)]});

    expect(listIntervals(periods)).toMatchObject([{lengthDays: 28}]);
  });

  it('should ignore bleeding between periods', () => {
    expect(listIntervals(buildDiary(20, INTERMENSTRUAL_CONTENT).periods)).toEqual([]);
  });
});

describe('getExpectedStartDate', () => {
  it('should add the cycle length to the last start, whatever the period length', () => {
    expect(getExpectedStartDate([], {lastPeriodStart: '2027-03-02', cycleLengthDays: 28, periodLengthDays: 6})).toBe(
      '2027-03-30',
    );
  });

  it.each([
    [1, 10],
    [10, 1],
  ])(
    'should count from the later of a Setup start on day %i and a period on day %i',
    (setupDayNumber, periodDayNumber) => {
      const {periods, profile} = buildDiary(20, {
        entries: [buildPad(periodDayNumber)],
        profile: {lastPeriodStart: getDate(setupDayNumber)},
      });

      expect(getExpectedStartDate(periods, profile)).toBe(getDate(38));
    },
  );

  it('should ignore bleeding between periods', () => {
    expect(getExpectedStartDate(buildDiary(20, INTERMENSTRUAL_CONTENT).periods, DEFAULT_PROFILE)).toBe(getDate(29));
  });

  it('should return null if the cycle length is unknown', () => {
    expect(getExpectedStartDate([], {lastPeriodStart: getDate(1), cycleLengthDays: null})).toBeNull();
  });
});
