// A date is 'YYYY-MM-DD', a month 'YYYY-MM', a time 'HH:mm' and a timestamp ISO 8601 with its UTC offset.
// Dates and months sort and compare as strings.

import dayjs from 'dayjs';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the days since 1970-01-01. A date without a time parses as UTC, so the time zone has no effect. */
export function getDayNumber(date) {
  return Date.parse(date) / MS_PER_DAY;
}

export function countDaysBetween(fromDate, toDate) {
  return getDayNumber(toDate) - getDayNumber(fromDate);
}

export function addDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function addMonths(month, monthCount) {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** Lists `firstDate` to `lastDate`, inclusive. The list is empty if `lastDate` is earlier. */
export function listDates(firstDate, lastDate) {
  const length = Math.max(0, countDaysBetween(firstDate, lastDate) + 1);
  return Array.from({length}, (_, index) => addDays(firstDate, index));
}

/** Returns the latest of `dates`, ignoring null and undefined. Returns null if none remains. */
export function findLatestDate(dates) {
  return dates.filter(Boolean).sort().at(-1) ?? null;
}

export function getYear(date) {
  return date.slice(0, 4);
}

export function getMonth(date) {
  return date.slice(0, 7);
}

/** Returns the date in the time zone where `timestamp` was recorded. */
export function getLocalDate(timestamp) {
  return timestamp.slice(0, 10);
}

/** Returns the time in the time zone where `timestamp` was recorded. */
export function getLocalTime(timestamp) {
  return timestamp.slice(11, 16);
}

/** Returns the timestamp of `date` and `time` in the device's time zone. */
export function createTimestamp(date, time) {
  return dayjs(`${date}T${time}`).format();
}
