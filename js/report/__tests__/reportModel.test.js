import {buildDiary, buildPad, buildRange, buildRecord, buildSoakedPads, getDate} from '../../../test/store/diaries';
import {createTimestamp} from '../../domain/dates';
import {buildReportModel, summarizeReport} from '../reportModel';

const DAY_NOTE = 'A private note';
const CONTENT = {entries: [buildPad(1), buildPad(3)], dayRecords: [buildRecord(1, {note: DAY_NOTE})]};

function buildModel(content, options) {
  return buildReportModel(buildDiary(60, content), {
    range: buildRange(1, 60),
    createdAt: createTimestamp(getDate(60), '12:00'),
    ...options,
  });
}

describe('buildReportModel', () => {
  it('should contain no day note unless they are enabled, even with the appendix', () => {
    expect(JSON.stringify(buildModel(CONTENT, {hasAppendix: true}))).not.toContain(DAY_NOTE);
  });

  it('should list the day notes if they are enabled', () => {
    expect(buildModel(CONTENT, {hasDayNotes: true}).dayNotes).toEqual([{date: getDate(1), note: DAY_NOTE}]);
  });

  it('should list no day note from outside the range', () => {
    const content = {...CONTENT, dayRecords: [buildRecord(0, {note: DAY_NOTE})]};

    expect(buildModel(content, {hasDayNotes: true}).dayNotes).toEqual([]);
  });

  it('should have no appendix by default', () => {
    expect(buildModel(CONTENT).appendixDays).toEqual([]);
  });

  it('should list every entry of the widened range in the appendix', () => {
    const {appendixDays} = buildModel(CONTENT, {range: buildRange(3, 10), hasAppendix: true});

    expect(appendixDays.flatMap((day) => day.entries)).toMatchObject([
      {date: getDate(1), totalHundredths: 600},
      {date: getDate(3), totalHundredths: 600},
    ]);
  });

  it('should give a total with a missing day as a lower bound', () => {
    expect(buildModel(CONTENT).periods).toMatchObject([{totalHundredths: 1200, isLowerBound: true}]);
  });

  it('should label the open period as ongoing and flag it', () => {
    expect(buildModel({entries: buildSoakedPads(60, 7)}).periods).toMatchObject([{isOngoing: true, isFlagged: true}]);
  });

  it('should report only spotting outside a period as bleeding between periods', () => {
    const dayRecords = [2, 15].map((dayNumber) => buildRecord(dayNumber, {bleedingStatus: 'spotting'}));

    expect(buildModel({...CONTENT, dayRecords}).spottingDates).toEqual([getDate(15)]);
  });

  it('should count the effect on daily life apart for period days and other days', () => {
    const dayRecords = [1, 2, 15].map((dayNumber) => buildRecord(dayNumber, {pain: 'severe'}));

    expect(buildModel({...CONTENT, dayRecords})).toMatchObject({
      periods: [{impact: {severePain: 2}}],
      otherDaysImpact: {severePain: 1},
    });
  });

  it('should list only the treatments that overlap the range', () => {
    const treatments = [
      {name: 'Earlier', startDate: getDate(-30), endDate: getDate(0)},
      {name: 'Current', startDate: getDate(-30), endDate: null},
      {name: 'Later', startDate: getDate(11), endDate: null},
    ];

    expect(buildModel({...CONTENT, treatments}, {range: buildRange(1, 10)}).treatments).toMatchObject([
      {name: 'Current'},
    ]);
  });

  it('should be unchanged by JSON serialization', () => {
    const model = buildModel(CONTENT, {name: 'Sam', hasAppendix: true, hasDayNotes: true});

    expect(JSON.parse(JSON.stringify(model))).toEqual(model);
  });

  it.each([
    ['text_too_long', {note: 'a'.repeat(1001)}],
    ['future_date', {birthDate: getDate(61)}],
    ['no_data_in_range', {range: null}],
  ])('should reject invalid options with %s', (code, options) => {
    expect(() => buildModel(CONTENT, options)).toThrow(expect.objectContaining({code}));
  });
});

describe('summarizeReport', () => {
  it('should give null, not zero, for a period without entries', () => {
    const model = buildModel({...CONTENT, dayRecords: [buildRecord(30, {bleedingStatus: 'unmeasured'})]});

    expect(summarizeReport(model).periods.map((period) => period.totalHundredths)).toEqual([1200, null]);
  });
});
