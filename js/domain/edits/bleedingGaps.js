import {addDays, countDaysBetween, listDates} from '../dates';
import {getDay, sliceDays, updateDay, updateDays} from '../days';
import {MAX_CONTINUATION_DAYS} from '../periods';

const UNMEASURED = {bleedingStatus: 'unmeasured'};

function listDatesBetween(fromDate, toDate) {
  return listDates(addDays(fromDate, 1), addDays(toDate, -1));
}

export function markBleedingDay(days, date) {
  return getDay(days, date).isBleeding ? days : updateDay(days, date, UNMEASURED);
}

/** Marks as unmeasured each day strictly between the two dates that has no status and no bleeding. */
export function fillUnknownDays(days, fromDate, toDate) {
  const unknownDates = listDatesBetween(fromDate, toDate).filter((date) => {
    const day = getDay(days, date);
    return !day.isBleeding && !day.record.bleedingStatus;
  });
  return updateDays(days, unknownDates, UNMEASURED);
}

/**
 * Marks the days between two bleeding days as unmeasured if the gap would separate them.
 * A status that the user set is overwritten only where it would still separate them.
 */
export function connectBleedingDays(days, fromDate, toDate) {
  if (countDaysBetween(fromDate, toDate) <= MAX_CONTINUATION_DAYS) {
    return days;
  }
  let connectedDays = fillUnknownDays(days, fromDate, toDate);
  let previousDate = fromDate;
  for (const {date} of sliceDays(connectedDays, fromDate, toDate).filter((day) => day.isBleeding)) {
    if (countDaysBetween(previousDate, date) > MAX_CONTINUATION_DAYS) {
      connectedDays = updateDays(connectedDays, listDatesBetween(previousDate, date), UNMEASURED);
    }
    previousDate = date;
  }
  return connectedDays;
}
