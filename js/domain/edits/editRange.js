import {addDays} from '../dates';
import {findContainingPeriod} from '../periods';
import {MAX_JOIN_DAYS} from './joining';

/**
 * Returns `{firstDate, lastDate}` around everything that an edit of `dates` can read or change: their periods and
 * every period close enough to join them, each whole. Editing only this range keeps the cost independent of history.
 */
export function getEditRange(periods, dates) {
  const getStartDate = (date) => findContainingPeriod(periods, date)?.startDate ?? date;
  const getEndDate = (date) => findContainingPeriod(periods, date)?.lastBleedingDate ?? date;
  const sortedDates = [...dates].sort();
  return {
    firstDate: getStartDate(addDays(getStartDate(sortedDates[0]), -MAX_JOIN_DAYS)),
    lastDate: getEndDate(addDays(getEndDate(sortedDates.at(-1)), MAX_JOIN_DAYS)),
  };
}
