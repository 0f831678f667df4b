import {buildDayRating, buildDiary, buildPad, buildSoakedPads, getDate} from '../../../test/store/diaries';
import {compareTreatment, validateTreatment} from '../treatments';

const TREATMENT = {name: 'Tranexamic acid', startDate: getDate(110), endDate: null};

function compareEntries(entries, treatment = TREATMENT) {
  return compareTreatment(treatment, buildDiary(200, {entries}).periods);
}

describe('compareTreatment', () => {
  it('should compare the last three periods before it with those during it', () => {
    const entries = [
      ...buildSoakedPads(1, 9),
      ...[30, 60, 90].flatMap((dayNumber) => buildSoakedPads(dayNumber, 2)),
      buildPad(120),
      buildPad(150),
    ];

    expect(compareEntries(entries)).toMatchObject([
      {before: {totalHundredths: 2400, periodCount: 3}, during: {totalHundredths: 600, periodCount: 2}},
    ]);
  });

  it('should never average different methods together', () => {
    expect(compareEntries([buildPad(90), buildPad(120), buildDayRating(150)])).toMatchObject([
      {method: 'pictogram', before: {totalHundredths: 600}, during: {totalHundredths: 600}},
      {method: 'diary', before: null, during: {totalHundredths: 1500}},
    ]);
  });

  it('should leave out the open period', () => {
    expect(compareEntries([buildPad(90), buildPad(200)])).toMatchObject([{during: null}]);
  });

  it('should leave out a period after its end', () => {
    expect(compareEntries([buildPad(120), buildPad(150)], {...TREATMENT, endDate: getDate(149)})).toMatchObject([
      {during: {periodCount: 1}},
    ]);
  });

  it('should leave out a period that was under way at its start', () => {
    expect(compareEntries([buildPad(109), buildPad(110)])).toEqual([]);
  });
});

describe('validateTreatment', () => {
  it.each([
    ['treatment_name_missing', {name: ''}],
    ['text_too_long', {name: 'a'.repeat(101)}],
    ['future_date', {startDate: getDate(201)}],
    ['end_before_start', {endDate: getDate(109)}],
  ])('should reject invalid fields with %s', (code, fields) => {
    expect(() => validateTreatment({...TREATMENT, ...fields}, getDate(200))).toThrow(expect.objectContaining({code}));
  });
});
