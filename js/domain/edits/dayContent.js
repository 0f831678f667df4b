// Every edit takes the days and returns new days. One that breaks a rule throws a ValidationError.

import {getDay, updateDay} from '../days';
import {findContainingPeriod, groupPeriods, listBleedingDates} from '../periods';

/** Clears the day record fields that describe a period. Only a bleeding day may hold them. */
export const NO_PERIOD_MARKERS = {isPeriodEnd: false, isIntermenstrual: false, dismissedPrompts: []};

/** Like `updateDay`, but if the day stops being a bleeding day, its end marker moves to the period's new last day. */
export function changeDayContent(days, date, changes, today) {
  const previousDay = getDay(days, date);
  const changedDays = updateDay(days, date, changes);
  if (!previousDay.isBleeding || getDay(changedDays, date).isBleeding) {
    return changedDays;
  }
  const unmarkedDays = updateDay(changedDays, date, NO_PERIOD_MARKERS);
  if (!previousDay.record.isPeriodEnd) {
    return unmarkedDays;
  }
  const period = findContainingPeriod(groupPeriods(days, today), date);
  const newLastDate = listBleedingDates(period).at(-2);
  return newLastDate ? updateDay(unmarkedDays, newLastDate, {isPeriodEnd: true}) : unmarkedDays;
}
