// A sample is a list of entries and day records, dated relative to today.

import {addDays, createTimestamp} from '../../js/domain/dates';
import {buildChangeEntries} from '../../js/domain/entries';

export const DEFAULT_PROFILE = {
  id: 'profile',
  cycleLengthDays: 28,
  periodLengthDays: 5,
  lastPeriodStart: null,
  productTypes: ['pad', 'tampon'],
  method: 'pictogram',
  analyticsOptIn: false,
};

const FIRST_CHANGE_HOUR = 7;
const WAKING_HOUR_COUNT = 16;
const HEAVY_CHANGE_COUNT = 5;

function getChangeTime(index, changeCount) {
  if (changeCount >= HEAVY_CHANGE_COUNT && index === 0) {
    return '03:20';
  }
  const minutes = Math.round((FIRST_CHANGE_HOUR + (index * WAKING_HOUR_COUNT) / changeCount) * 60);
  return [Math.floor(minutes / 60), minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** `pattern` has one word for each day and one digit, the fill level, for each change. '-' is a day without any. */
export function buildChanges(startDate, pattern, sizes = ['pad_night', 'tampon_super', 'pad_long']) {
  return pattern.split(' ').flatMap((word, dayIndex) => {
    const fillLevels = word === '-' ? [] : Array.from(word, Number);
    const isHeavyDay = fillLevels.length >= HEAVY_CHANGE_COUNT;
    return fillLevels.flatMap((fillLevel, index) =>
      buildChangeEntries({
        products: [{size: sizes[index % sizes.length], fillLevel}],
        changedAt: createTimestamp(addDays(startDate, dayIndex), getChangeTime(index, fillLevels.length)),
        clots: isHeavyDay && index === 1,
        flooding: isHeavyDay && index === 0 && fillLevel === 5,
      }),
    );
  });
}

/** `pattern` has one digit, the intensity, for each day. '-' is a day without a rating. */
export function buildRatings(startDate, pattern) {
  return Array.from(pattern, (character, dayIndex) => ({
    method: 'diary',
    date: addDays(startDate, dayIndex),
    intensity: Number(character),
    clots: character === '4',
    flooding: false,
  })).filter((rating) => !Number.isNaN(rating.intensity));
}

/** `fieldsByDayIndex` maps the offset from `startDate` to the fields of that day's record. */
export function buildRecords(startDate, fieldsByDayIndex) {
  return Object.entries(fieldsByDayIndex).map(([dayIndex, fields]) => ({
    date: addDays(startDate, Number(dayIndex)),
    ...fields,
  }));
}

export function assignIds(records, prefix) {
  return records.map((record, index) => ({id: `${prefix}-${index}`, ...record}));
}
