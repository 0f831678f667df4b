// In memory the diary is an immutable array of days, oldest first. An edit replaces only the days that it changes.

import {getDayNumber} from './dates';
import {estimateTotalHundredths} from './estimates';

/**
 * @typedef {object} Day
 * @property {string} date
 * @property {number} dayNumber
 * @property {object[]} entries Oldest first.
 * @property {object} record The day record; only `{date}` if nothing is recorded.
 * @property {'pictogram' | 'diary' | null} method Null without entries.
 * @property {number} totalHundredths
 * @property {boolean} isBleeding
 */

function compareEntries(first, second) {
  return Date.parse(first.changedAt) - Date.parse(second.changedAt);
}

function createDay(entries, record) {
  return {
    date: record.date,
    dayNumber: getDayNumber(record.date),
    entries: [...entries].sort(compareEntries),
    record,
    method: entries[0]?.method ?? null,
    totalHundredths: estimateTotalHundredths(entries),
    isBleeding: hasMeasurement({entries, record}) || record.bleedingStatus === 'unmeasured',
  };
}

/** A day record holds no undefined, null, false, '' or []. */
function removeEmptyFields(record) {
  return Object.fromEntries(Object.entries(record).filter(([, value]) => value && value.length !== 0));
}

function hasRecordFields(record) {
  return Object.keys(record).length > 1;
}

/** Returns the index of the first day on or after `date`. */
function findDayIndex(days, date) {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (days[middle].date < date) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function hasMeasurement(day) {
  return day.entries.length > 0 || day.record.cupFluidMl !== undefined;
}

/** Returns `days`, oldest first. */
export function sortDays(days) {
  return [...days].sort((first, second) => first.dayNumber - second.dayNumber);
}

/** Builds days from stored entries and day records, both in any order. */
export function buildDays({entries, dayRecords}) {
  const contentByDate = new Map(dayRecords.map((record) => [record.date, {entries: [], record}]));
  for (const entry of entries) {
    if (!contentByDate.has(entry.date)) {
      contentByDate.set(entry.date, {entries: [], record: {date: entry.date}});
    }
    contentByDate.get(entry.date).entries.push(entry);
  }
  return sortDays(Array.from(contentByDate.values(), (content) => createDay(content.entries, content.record)));
}

/** The inverse of `buildDays`. */
export function flattenDays(days) {
  return {
    entries: days.flatMap((day) => day.entries),
    dayRecords: days.map((day) => day.record).filter(hasRecordFields),
  };
}

/** Returns the day of `date`, or an empty day if nothing is recorded for it. */
export function getDay(days, date) {
  const day = days[findDayIndex(days, date)];
  return day?.date === date ? day : createDay([], {date});
}

/** Returns the recorded days from `firstDate` to `lastDate`, inclusive. */
export function sliceDays(days, firstDate, lastDate) {
  const lastIndex = findDayIndex(days, lastDate);
  const endIndex = days[lastIndex]?.date === lastDate ? lastIndex + 1 : lastIndex;
  return days.slice(findDayIndex(days, firstDate), endIndex);
}

export function sliceMonth(days, month) {
  return sliceDays(days, `${month}-01`, `${month}-31`);
}

/** Inserts `day`, or replaces the day of the same date. An empty day is removed. */
export function replaceDay(days, day) {
  const replacement = day.entries.length > 0 || hasRecordFields(day.record) ? [day] : [];
  const index = findDayIndex(days, day.date);
  const nextIndex = days[index]?.date === day.date ? index + 1 : index;
  return days.slice(0, index).concat(replacement, days.slice(nextIndex));
}

/** Replaces the entries of `date` if `entries` is given, and merges `recordFields` into its day record. */
export function updateDay(days, date, {entries, ...recordFields}) {
  const day = getDay(days, date);
  return replaceDay(days, createDay(entries ?? day.entries, removeEmptyFields({...day.record, ...recordFields})));
}

export function updateDays(days, dates, recordFields) {
  return dates.reduce((updatedDays, date) => updateDay(updatedDays, date, recordFields), days);
}

/** Lists the dates whose day was added, replaced or removed. */
export function listChangedDates(previousDays, nextDays) {
  const previousSet = new Set(previousDays);
  const nextSet = new Set(nextDays);
  const addedDays = nextDays.filter((day) => !previousSet.has(day));
  const removedDays = previousDays.filter((day) => !nextSet.has(day));
  return [...new Set([...addedDays, ...removedDays].map((day) => day.date))];
}
