import {buildMonth, PROFILE, SETTINGS, TREATMENTS} from '../../../test/storage/documents';
import {isValidContent, validateContent} from '../documentContent';

const NAME = 'month/2027-01';
const RATING = {id: 'a', method: 'diary', date: '2027-01-09', intensity: 2, clots: false, flooding: false};

describe('isValidContent', () => {
  it.each([
    ['a fill level above 5', {fillLevel: 6}],
    ['a fill level of NaN', {fillLevel: NaN}],
    ['a size of another product type', {size: 'tampon_mini'}],
    ['a time on another date', {changedAt: '2027-01-10T06:40:00+01:00'}],
    ['a time without an offset', {changedAt: '2027-01-09T06:40:00'}],
    ['an unknown field', {estimatedMl: 6}],
  ])('should reject an entry with %s', (_, overrides) => {
    expect(isValidContent(NAME, buildMonth('2027-01', overrides))).toBe(false);
  });

  it.each([
    ['an entry of another month', {entries: [{...RATING, date: '2027-02-01'}]}],
    ['a day record of another month', {dayRecords: [{date: '2027-02-01'}]}],
    ['a duplicate entry id', {entries: [RATING, {...RATING, date: '2027-01-10'}]}],
    ['two ratings for a date', {entries: [RATING, {...RATING, id: 'b'}]}],
    ['two day records for a date', {dayRecords: [{date: '2027-01-09'}, {date: '2027-01-09'}]}],
    ['a note of 1,001 characters', {dayRecords: [{date: '2027-01-09', note: 'a'.repeat(1001)}]}],
  ])('should reject a month with %s', (_, fields) => {
    expect(isValidContent(NAME, {entries: [], dayRecords: [], ...fields})).toBe(false);
  });

  it.each([
    ['a date that does not exist', 'profile', {...PROFILE, lastPeriodStart: '2027-02-29'}],
    ['a treatment that ends before it starts', 'treatments', [{...TREATMENTS[0], endDate: '2027-01-04'}]],
    ['a reminder at 24:00', 'settings', {...SETTINGS, reminderTime: '24:00'}],
    ['undefined content', 'profile', undefined],
    ['an unknown document name', 'constructor', {}],
  ])('should reject %s', (_, name, content) => {
    expect(isValidContent(name, content)).toBe(false);
  });

  it('should count a note in code points', () => {
    const dayRecords = [{date: '2027-01-09', note: '🩸'.repeat(1000)}];

    expect(isValidContent(NAME, {entries: [RATING], dayRecords})).toBe(true);
  });
});

describe('validateContent', () => {
  it('should name the invalid field without its value', () => {
    expect(() => validateContent('profile', {...PROFILE, method: 'cup'})).toThrow(
      new Error('Document "profile" is invalid at content.method (invalid_enum_value)'),
    );
  });
});
