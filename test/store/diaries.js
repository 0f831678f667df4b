import {buildChange, buildDiaryState, buildRating} from '../builders';

/** Day 1 is 27 March 2027, so the first week crosses a change to daylight saving time and the end of a month. */
export function getDate(dayNumber) {
  return new Date(Date.UTC(2027, 2, 26 + dayNumber)).toISOString().slice(0, 10);
}

/** Builds a pad of 6 mL, unless `fields` changes it. */
export function buildPad(dayNumber, fields) {
  return buildChange(getDate(dayNumber), fields);
}

/** Builds `count` pads of 12 mL each. */
export function buildSoakedPads(dayNumber, count) {
  return Array.from({length: count}, () => buildPad(dayNumber, {fillLevel: 5}));
}

/** Builds a rating of 15 mL, unless `fields` changes it. */
export function buildDayRating(dayNumber, fields) {
  return buildRating(getDate(dayNumber), fields);
}

export function buildRecord(dayNumber, fields) {
  return {date: getDate(dayNumber), ...fields};
}

export function buildRange(firstDayNumber, lastDayNumber) {
  return {rangeStart: getDate(firstDayNumber), rangeEnd: getDate(lastDayNumber)};
}

/** Builds the expected fields of a period, for `toMatchObject`. */
export function buildPeriod(firstDayNumber, lastDayNumber, fields) {
  return {startDate: getDate(firstDayNumber), lastBleedingDate: getDate(lastDayNumber), ...fields};
}

export function buildDiary(todayNumber, content) {
  return buildDiaryState(getDate(todayNumber), content);
}
