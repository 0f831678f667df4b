import {countDaysBetween} from './dates';
import {buildDays, sliceDays} from './days';
import {HEAVY_THRESHOLD_ML, roundToMl} from './estimates';

/** A period continues if its next bleeding day is at most this many days after its last one. */
export const MAX_CONTINUATION_DAYS = 3;

/**
 * @typedef {object} Period
 * @property {string} id Equals `startDate`.
 * @property {string} startDate
 * @property {string | null} endDate Null while open.
 * @property {string} lastBleedingDate
 * @property {number} lengthDays From `startDate` to `lastBleedingDate`, inclusive.
 * @property {'open' | 'closed'} state
 * @property {'pictogram' | 'diary' | null} method Null without entries.
 * @property {import('./days').Day[]} days The recorded days from `startDate` to `lastBleedingDate`.
 * @property {number} totalHundredths
 * @property {number} totalMl
 * @property {number} missingDayCount
 * @property {boolean} isLowerBound
 * @property {boolean} isFlagged
 * @property {boolean} isEnded The user has set the last day.
 * @property {boolean} isIntermenstrual
 */

function canContinuePeriod(span, day) {
  const isMethodChanged = span.method !== null && day.method !== null && span.method !== day.method;
  const distanceDays = day.dayNumber - span.lastDay.dayNumber;
  return distanceDays <= MAX_CONTINUATION_DAYS && !span.lastDay.record.isPeriodEnd && !isMethodChanged;
}

/** Returns the index range and the method of each period in `days`. */
function findSpans(days) {
  const spans = [];
  let span = null;
  days.forEach((day, index) => {
    if (!day.isBleeding) {
      return;
    }
    if (span && canContinuePeriod(span, day)) {
      span.lastIndex = index;
      span.lastDay = day;
      span.method ??= day.method;
    } else {
      span = {firstIndex: index, lastIndex: index, lastDay: day, method: day.method};
      spans.push(span);
    }
  });
  return spans;
}

/** A day is logged if its amount is known: it has an entry, or is marked as no bleeding or spotting. */
export function isDayLogged(day) {
  return day.entries.length > 0 || day.record.bleedingStatus === 'none' || day.record.bleedingStatus === 'spotting';
}

function createClosedPeriod(days, method) {
  const firstDay = days[0];
  const lastDay = days.at(-1);
  const lengthDays = lastDay.dayNumber - firstDay.dayNumber + 1;
  const totalHundredths = days.reduce((total, day) => total + day.totalHundredths, 0);
  const totalMl = roundToMl(totalHundredths);
  const missingDayCount = lengthDays - days.filter(isDayLogged).length;
  const hasUncountedCup = method === 'pictogram' && days.some((day) => day.record.cupFluidMl);
  return {
    id: firstDay.date,
    startDate: firstDay.date,
    endDate: lastDay.date,
    lastBleedingDate: lastDay.date,
    lengthDays,
    state: 'closed',
    method,
    days,
    totalHundredths,
    totalMl,
    missingDayCount,
    isLowerBound: missingDayCount > 0 || hasUncountedCup,
    isFlagged: totalMl >= HEAVY_THRESHOLD_ML,
    isEnded: lastDay.record.isPeriodEnd === true,
    isIntermenstrual: days.some((day) => day.record.isIntermenstrual),
  };
}

/** Returns the latest period that starts on or before `date`. */
export function findLatestPeriod(periods, date) {
  return periods.findLast((period) => period.startDate <= date);
}

export function findNextPeriod(periods, date) {
  return periods.find((period) => period.startDate > date);
}

/** Returns the period in which `date` lies between the first and the last bleeding day. */
export function findContainingPeriod(periods, date) {
  const period = findLatestPeriod(periods, date);
  return period && date <= period.lastBleedingDate ? period : undefined;
}

export function findOpenPeriod(periods) {
  return periods.findLast((period) => period.state === 'open');
}

/** Returns the last date that `period` covers. An open period extends to today. */
export function getLastCoveredDate(period, today) {
  return period.state === 'open' && today > period.lastBleedingDate ? today : period.lastBleedingDate;
}

/** Returns 1 for the first day of `period`. */
export function getPeriodDayNumber(period, date) {
  return countDaysBetween(period.startDate, date) + 1;
}

export function listBleedingDates(period) {
  return period.days.filter((day) => day.isBleeding).map((day) => day.date);
}

/** @returns {Period[]} Oldest first. */
export function groupPeriods(days, today) {
  const periods = findSpans(days).map((span) =>
    createClosedPeriod(days.slice(span.firstIndex, span.lastIndex + 1), span.method),
  );
  const latest = findLatestPeriod(periods, today);
  if (latest && !latest.isEnded && countDaysBetween(latest.lastBleedingDate, today) <= MAX_CONTINUATION_DAYS) {
    latest.state = 'open';
    latest.endDate = null;
  }
  return periods;
}

/**
 * Equals `groupPeriods(days, today)`, but reuses the `previousPeriods` that an edit cannot have affected.
 * No day before `firstChangedDate` may differ from those that `previousPeriods` were grouped from.
 */
export function regroupPeriods(previousPeriods, {days, firstChangedDate}, today) {
  // Only earlier days decide where a period starts, so a start before every change is still a start.
  const index = previousPeriods.findLastIndex(({startDate}) => startDate < firstChangedDate && startDate <= today);
  const earlierPeriods = previousPeriods.slice(0, index);
  // An earlier period is open only if today has since passed the start of a future-dated one.
  if (index === -1 || findOpenPeriod(earlierPeriods)) {
    return groupPeriods(days, today);
  }
  return earlierPeriods.concat(
    groupPeriods(sliceDays(days, previousPeriods[index].startDate, days.at(-1).date), today),
  );
}

/** Derives periods from stored entries and day records, both in any order. */
export function derivePeriods({entries, dayRecords}, today) {
  return groupPeriods(buildDays({entries, dayRecords}), today);
}
