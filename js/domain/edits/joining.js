import {countDaysBetween} from '../dates';
import {getDay, updateDay} from '../days';
import {ValidationError} from '../errors';
import {groupPeriods, listBleedingDates, MAX_CONTINUATION_DAYS} from '../periods';
import {connectBleedingDays} from './bleedingGaps';
import {getPeriodById} from './periodEdits';

const MAX_JOIN_QUESTION_DAYS = 7;
export const MAX_JOIN_DAYS = 14;

/** Returns the period before `period` if it is at most `maxDays` earlier and of the same or no method. */
export function findJoinablePeriod(periods, period, maxDays = MAX_JOIN_DAYS) {
  const previous = periods[periods.indexOf(period) - 1];
  if (!previous || countDaysBetween(previous.lastBleedingDate, period.startDate) > maxDays) {
    return undefined;
  }
  const isCompatible = previous.method === null || period.method === null || previous.method === period.method;
  return isCompatible ? previous : undefined;
}

export function joinPreviousPeriod(days, periodId, today) {
  const periods = groupPeriods(days, today);
  const period = getPeriodById(periods, periodId);
  const previous = findJoinablePeriod(periods, period);
  if (!previous) {
    throw new ValidationError('record_changed', `period ${periodId} has no previous period that it can join`);
  }
  const unmarkedDays = updateDay(days, previous.lastBleedingDate, {isPeriodEnd: false});
  return connectBleedingDays(unmarkedDays, previous.lastBleedingDate, period.startDate);
}

/**
 * Returns `{periodId, previousEndDate, hasGap}` if the edit from `previousDays` to `nextDays` starts a period so soon
 * after another that the user must say whether it is the same one. Otherwise returns null.
 */
export function findJoinQuestion(previousDays, nextDays, today) {
  // An existing period is identified by its first remaining bleeding day, because an edit can move its start.
  const existingDates = new Set(
    groupPeriods(previousDays, today).map((period) =>
      listBleedingDates(period).find((date) => getDay(nextDays, date).isBleeding),
    ),
  );
  const periods = groupPeriods(nextDays, today);
  for (const period of periods) {
    const isNew = !period.days.some((day) => existingDates.has(day.date));
    const previous = isNew && findJoinablePeriod(periods, period, MAX_JOIN_QUESTION_DAYS);
    if (previous) {
      const hasGap = countDaysBetween(previous.lastBleedingDate, period.startDate) > MAX_CONTINUATION_DAYS;
      return {periodId: period.id, previousEndDate: previous.lastBleedingDate, hasGap};
    }
  }
  return null;
}
