// A lost month is one whose stored entries were damaged beyond recovery. It must not count as a month without bleeding.

import {addDays, getMonth} from './dates';
import {MAX_CONTINUATION_DAYS} from './periods';

/** Returns those of `lostMonths` that overlap `firstDate` to `lastDate`. */
export function filterLostMonths(lostMonths, firstDate, lastDate) {
  return lostMonths.filter((month) => month >= getMonth(firstDate) && month <= getMonth(lastDate));
}

/** Makes the total of each period that may have extended into a lost month a lower bound. */
export function markTruncatedPeriods(periods, lostMonths) {
  if (lostMonths.length === 0) {
    return periods;
  }
  return periods.map((period) => {
    const firstDate = addDays(period.startDate, -MAX_CONTINUATION_DAYS);
    const lastDate = addDays(period.lastBleedingDate, period.isEnded ? 0 : MAX_CONTINUATION_DAYS);
    return filterLostMonths(lostMonths, firstDate, lastDate).length > 0 ? {...period, isLowerBound: true} : period;
  });
}
