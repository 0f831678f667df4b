import {getDay, updateDays} from '../days';
import {groupPeriods, listBleedingDates} from '../periods';
import {getPeriodById} from './periodEdits';

/** Marks a period as bleeding between periods, or removes that mark. */
export function setIntermenstrual(days, {periodId, isIntermenstrual}, today) {
  const period = getPeriodById(groupPeriods(days, today), periodId);
  return updateDays(days, listBleedingDates(period), {isIntermenstrual});
}

/**
 * Restores the invariant that all bleeding days of a period have `isIntermenstrual`, or none has.
 * A new day inherits the mark. A merge with a regular period removes it, so that the period stays in the statistics.
 */
export function normalizeIntermenstrual(previousDays, days, today) {
  let nextDays = days;
  for (const period of groupPeriods(days, today).filter((candidate) => candidate.isIntermenstrual)) {
    const bleedingDates = listBleedingDates(period);
    const unmarkedDates = bleedingDates.filter((date) => !getDay(days, date).record.isIntermenstrual);
    const isMerged = unmarkedDates.some((date) => getDay(previousDays, date).isBleeding);
    nextDays = isMerged
      ? updateDays(nextDays, bleedingDates, {isIntermenstrual: false})
      : updateDays(nextDays, unmarkedDates, {isIntermenstrual: true});
  }
  return nextDays;
}
