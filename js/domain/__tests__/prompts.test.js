import {buildDiary, buildPad, buildRecord, getDate} from '../../../test/store/diaries';
import {listPrompts} from '../prompts';

function listPromptsOn(todayNumber, dayNumbers, content) {
  const {periods, profile, today} = buildDiary(todayNumber, {
    entries: dayNumbers.map((dayNumber) => buildPad(dayNumber)),
    ...content,
  });
  return listPrompts(periods, profile, today);
}

describe('listPrompts', () => {
  it('should ask nothing about an open period', () => {
    expect(listPromptsOn(4, [1])).toEqual([]);
  });

  it.each([
    [5, true],
    [15, true],
    [16, false],
  ])('should offer "Still bleeding" within 14 days: day %i gives %s', (todayNumber, canContinue) => {
    expect(listPromptsOn(todayNumber, [1])).toMatchObject([{type: 'auto_close', canContinue}]);
  });

  it('should ask nothing about an ended period', () => {
    expect(listPromptsOn(5, [1], {dayRecords: [buildRecord(1, {isPeriodEnd: true})]})).toEqual([]);
  });

  it('should ask about the latest period only', () => {
    expect(listPromptsOn(30, [1, 30])).toEqual([]);
  });

  it('should keep a dismissal after the start of the period has changed', () => {
    expect(listPromptsOn(9, [1, 2], {dayRecords: [buildRecord(2, {dismissedPrompts: ['auto_close']})]})).toEqual([]);
  });

  it.each([
    [14, []],
    [15, [{type: 'long_period', dayCount: 15}]],
  ])('should ask about an open period only beyond 14 days: day %i', (todayNumber, expected) => {
    expect(listPromptsOn(todayNumber, [1, 4, 7, 10, 13, 14])).toMatchObject(expected);
  });

  it.each([
    [2, 5],
    [6, 5],
    [8, null],
  ])(
    'should offer the Setup start for a first entry on day %i with a usual length of %s',
    (dayNumber, periodLengthDays) => {
      const profile = {lastPeriodStart: getDate(1), periodLengthDays};

      expect(listPromptsOn(dayNumber, [dayNumber], {profile})).toMatchObject([
        {type: 'setup_start', startDate: getDate(1)},
      ]);
    },
  );

  it.each([
    [1, 5],
    [7, 5],
    [9, null],
  ])(
    'should not offer the Setup start for a first entry on day %i with a usual length of %s',
    (dayNumber, periodLengthDays) => {
      const profile = {lastPeriodStart: getDate(1), periodLengthDays};

      expect(listPromptsOn(dayNumber, [dayNumber], {profile})).toEqual([]);
    },
  );
});
