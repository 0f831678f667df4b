import {buildSoakedChanges} from '../../../test/builders';
import {buildDayRating, buildDiary, buildPad, buildRecord, getDate} from '../../../test/store/diaries';
import {createTimestamp} from '../dates';
import {findWarningSign} from '../warningSigns';

function findSignAt(time, content) {
  return findWarningSign(buildDiary(1, content), createTimestamp(getDate(1), time));
}

describe('findWarningSign', () => {
  it('should find three fully soaked changes within three hours', () => {
    expect(findSignAt('12:00', {entries: buildSoakedChanges(getDate(1), ['09:00', '10:30', '12:00'])})).toBe('soaking');
  });

  it('should count changes from before midnight', () => {
    const entries = [
      ...buildSoakedChanges(getDate(0), ['22:30', '23:30']),
      ...buildSoakedChanges(getDate(1), ['00:30']),
    ];

    expect(findSignAt('01:00', {entries})).toBe('soaking');
  });

  it('should ignore a change over three hours ago', () => {
    expect(findSignAt('12:01', {entries: buildSoakedChanges(getDate(1), ['09:00', '10:30', '12:00'])})).toBeNull();
  });

  it('should count products changed at the same time once', () => {
    expect(findSignAt('12:00', {entries: buildSoakedChanges(getDate(1), ['10:00', '11:00', '11:00'])})).toBeNull();
  });

  it('should find a very heavy rating today', () => {
    expect(findSignAt('12:00', {entries: [buildDayRating(1, {intensity: 4})]})).toBe('very_heavy');
  });

  it('should ignore a very heavy rating yesterday', () => {
    expect(findSignAt('12:00', {entries: [buildDayRating(0, {intensity: 4})]})).toBeNull();
  });

  it('should find dizziness on a bleeding day', () => {
    expect(findSignAt('12:00', {entries: [buildPad(1)], dayRecords: [buildRecord(1, {isDizzy: true})]})).toBe(
      'dizziness',
    );
  });

  it('should find dizziness during an open period before today has an entry', () => {
    expect(findSignAt('12:00', {entries: [buildPad(0)], dayRecords: [buildRecord(1, {isDizzy: true})]})).toBe(
      'dizziness',
    );
  });

  it('should ignore dizziness without bleeding', () => {
    expect(findSignAt('12:00', {dayRecords: [buildRecord(1, {isDizzy: true})]})).toBeNull();
  });
});
