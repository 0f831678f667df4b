import {addDays, countDaysBetween, findLatestDate} from './dates';
import {filterLostMonths} from './lostMonths';
import {MAX_CONTINUATION_DAYS} from './periods';

const MAX_CYCLE_DAYS = 90;

export function isRegularPeriod(period) {
  return !period.isIntermenstrual;
}

function classifyInterval(previous, next, lostMonths) {
  if (filterLostMonths(lostMonths, previous.startDate, next.startDate).length > 0) {
    return 'gap';
  }
  if (countDaysBetween(previous.lastBleedingDate, next.startDate) <= MAX_CONTINUATION_DAYS) {
    return 'continuous';
  }
  return countDaysBetween(previous.startDate, next.startDate) > MAX_CYCLE_DAYS ? 'gap' : 'cycle';
}

/** Lists the start-to-start intervals of the regular periods. `type` is 'cycle', 'gap' or 'continuous'. */
export function listIntervals(periods, lostMonths = []) {
  const regularPeriods = periods.filter(isRegularPeriod);
  return regularPeriods.slice(1).map((next, index) => {
    const previous = regularPeriods[index];
    return {
      type: classifyInterval(previous, next, lostMonths),
      fromDate: previous.startDate,
      toDate: next.startDate,
      lengthDays: countDaysBetween(previous.startDate, next.startDate),
    };
  });
}

/** Returns the expected first day of the next period, or null if the cycle length or the last start is unknown. */
export function getExpectedStartDate(periods, profile) {
  const lastStartDate = findLatestDate([profile.lastPeriodStart, periods.findLast(isRegularPeriod)?.startDate]);
  if (lastStartDate === null || profile.cycleLengthDays === null) {
    return null;
  }
  return addDays(lastStartDate, profile.cycleLengthDays);
}
