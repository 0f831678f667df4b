import {countDaysBetween} from './dates';
import {findContainingPeriod, findLatestPeriod, findNextPeriod, MAX_CONTINUATION_DAYS} from './periods';

/** Returns the method of the period that an entry on `date` would join (the earlier, if two), or null. */
export function findJoinedMethod(periods, date) {
  const containing = findContainingPeriod(periods, date);
  if (containing) {
    return containing.method;
  }
  const previous = findLatestPeriod(periods, date);
  if (
    previous?.method &&
    !previous.isEnded &&
    countDaysBetween(previous.lastBleedingDate, date) <= MAX_CONTINUATION_DAYS
  ) {
    return previous.method;
  }
  const next = findNextPeriod(periods, date);
  if (next && countDaysBetween(date, next.startDate) <= MAX_CONTINUATION_DAYS) {
    return next.method;
  }
  return null;
}

/** Returns the method of the logging form for `date`. */
export function getMethodForDate(periods, date, profile) {
  return findJoinedMethod(periods, date) ?? profile.method;
}

export function canUsePictogram(productTypes) {
  return productTypes.includes('pad') || productTypes.includes('tampon');
}

/** Returns the preferred `method`, or the diary method if the products rule out the pictogram. */
export function getAvailableMethod({productTypes, method}) {
  return canUsePictogram(productTypes) ? method : 'diary';
}
