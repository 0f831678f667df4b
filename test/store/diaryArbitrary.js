import fc from 'fast-check';
import {buildDayRating, buildPad, buildRecord} from './diaries';

const dayArbitrary = fc.record({
  distanceDays: fc.constantFrom(1, 1, 2, 3, 3, 3, 3, 3, 3, 4, 7, 14, 15),
  content: fc.constantFrom('pad', 'pad', 'pad', 'unmeasured', 'unmeasured', 'unmeasured', 'rating', 'none', 'end'),
});

function buildStoredDiary(lastDayNumber, days) {
  const diary = {entries: [], dayRecords: []};
  let dayNumber = lastDayNumber + 1;
  for (const {distanceDays, content} of days) {
    dayNumber -= distanceDays;
    if (content === 'pad') {
      diary.entries.push(buildPad(dayNumber));
    } else if (content === 'rating') {
      diary.entries.push(buildDayRating(dayNumber));
    } else if (content === 'end') {
      diary.dayRecords.push(buildRecord(dayNumber, {bleedingStatus: 'unmeasured', isPeriodEnd: true}));
    } else {
      diary.dayRecords.push(buildRecord(dayNumber, {bleedingStatus: content}));
    }
  }
  return diary;
}

/** Generates `{entries, dayRecords}` up to `lastDayNumber`. The distances between days lie around the rules' limits. */
export function createDiaryArbitrary(lastDayNumber) {
  return fc.array(dayArbitrary, {minLength: 15, maxLength: 40}).map((days) => buildStoredDiary(lastDayNumber, days));
}
