import {isRegularPeriod, listIntervals} from './cycles';
import {getValueRange, sumValues} from './numbers';
import {findOpenPeriod} from './periods';

/** Means and presets use only closed regular periods that have entries. */
export function isCompletedPeriod(period) {
  return period.state === 'closed' && period.method !== null && isRegularPeriod(period);
}

/** Returns the mean total of `periods`, which must share a method, or null if there are none. */
export function calculateMean(periods) {
  if (periods.length === 0) {
    return null;
  }
  return {
    totalHundredths: sumValues(periods.map((period) => period.totalHundredths)) / periods.length,
    isLowerBound: periods.some((period) => period.isLowerBound),
    periodCount: periods.length,
  };
}

/** Any period with missing days could be the highest, so it makes the result a lower bound. */
function findHighestTotal(periods) {
  if (periods.length === 0) {
    return null;
  }
  return {
    totalHundredths: Math.max(...periods.map((period) => period.totalHundredths)),
    isLowerBound: periods.some((period) => period.isLowerBound),
  };
}

/** An open period counts only once it has outlasted every closed one. The maximum is then open-ended. */
function getDurationRange(periods) {
  const closedPeriods = periods.filter((period) => period.state === 'closed');
  const range = getValueRange(closedPeriods.map((period) => period.lengthDays));
  const openPeriod = findOpenPeriod(periods);
  if (range && openPeriod && openPeriod.lengthDays > range.max) {
    return {min: range.min, max: openPeriod.lengthDays, isOpenEnded: true};
  }
  return range;
}

/** Returns how much, how long and how often. Bleeding between periods counts only for the highest total. */
export function summarizePattern(periods, lostMonths = []) {
  const regularPeriods = periods.filter(isRegularPeriod);
  const estimatedPeriods = regularPeriods.filter((period) => period.method !== null);
  const intervals = listIntervals(periods, lostMonths);
  const cycles = intervals.filter((interval) => interval.type === 'cycle');
  const cycleDays = getValueRange(cycles.map((cycle) => cycle.lengthDays));
  return {
    highest: findHighestTotal(periods.filter((period) => period.method !== null)),
    estimatedCount: estimatedPeriods.length,
    flaggedCount: estimatedPeriods.filter((period) => period.isFlagged).length,
    durationDays: getDurationRange(regularPeriods),
    cycleDays,
    cycleVariationDays: cycles.length >= 2 ? cycleDays.max - cycleDays.min : null,
    excludedIntervals: intervals.filter((interval) => interval.type !== 'cycle'),
  };
}
