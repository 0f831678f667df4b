import {getDay, hasMeasurement, updateDay, updateDays} from '../days';
import {ValidationError} from '../errors';
import {findContainingPeriod, findNextPeriod, groupPeriods, listBleedingDates} from '../periods';
import {validatePastDate} from '../validation';
import {connectBleedingDays, fillUnknownDays, markBleedingDay} from './bleedingGaps';
import {NO_PERIOD_MARKERS} from './dayContent';

export function getPeriodById(periods, periodId) {
  const period = periods.findLast((candidate) => candidate.id === periodId);
  if (!period) {
    throw new ValidationError('record_changed', `no period has periodId ${periodId}`);
  }
  return period;
}

/** Removes the end marker of the period that contains today. */
export function reopenCurrentPeriod(days, today) {
  const period = findContainingPeriod(groupPeriods(days, today), today);
  return period?.isEnded ? updateDay(days, period.lastBleedingDate, {isPeriodEnd: false}) : days;
}

export function startPeriod(days, today) {
  return reopenCurrentPeriod(markBleedingDay(days, today), today);
}

/** "Still bleeding": extends the period to today. */
export function continuePeriod(days, periodId, today) {
  const period = getPeriodById(groupPeriods(days, today), periodId);
  return fillUnknownDays(markBleedingDay(days, today), period.lastBleedingDate, today);
}

/** "It began then": extends the period back to `startDate`. */
export function backdatePeriodStart(days, {periodId, startDate}, today) {
  const period = getPeriodById(groupPeriods(days, today), periodId);
  const markedDays = fillUnknownDays(markBleedingDay(days, startDate), startDate, period.startDate);
  return connectBleedingDays(markedDays, startDate, period.startDate);
}

function validateEndDate(periods, period, endDate, today) {
  if (endDate === period.lastBleedingDate) {
    return;
  }
  validatePastDate(endDate, today);
  if (endDate < period.startDate) {
    throw new ValidationError('end_before_start', `endDate ${endDate} is before startDate ${period.startDate}`);
  }
  if (period.days.some((day) => day.date > endDate && hasMeasurement(day))) {
    throw new ValidationError('end_before_entry', `period ${period.id} has an entry after endDate ${endDate}`);
  }
  const nextPeriod = findNextPeriod(periods, period.startDate);
  if (nextPeriod && endDate >= nextPeriod.startDate) {
    throw new ValidationError('end_in_later_period', `endDate ${endDate} is not before period ${nextPeriod.id}`);
  }
}

/** Sets or changes the last day of a period. */
export function endPeriod(days, {periodId, endDate}, today) {
  const periods = groupPeriods(days, today);
  const period = getPeriodById(periods, periodId);
  validateEndDate(periods, period, endDate, today);

  const datesAfterEnd = listBleedingDates(period).filter((date) => date > endDate);
  let nextDays = updateDay(days, period.lastBleedingDate, {isPeriodEnd: false});
  nextDays = updateDays(nextDays, datesAfterEnd, {bleedingStatus: null, ...NO_PERIOD_MARKERS});
  nextDays = fillUnknownDays(markBleedingDay(nextDays, endDate), period.lastBleedingDate, endDate);
  return updateDay(nextDays, endDate, {isPeriodEnd: true});
}

/** Makes `startDate`, a bleeding day after the period's first, the first day of a new period. */
export function splitPeriod(days, {periodId, startDate}, today) {
  const bleedingDates = listBleedingDates(getPeriodById(groupPeriods(days, today), periodId));
  const index = bleedingDates.indexOf(startDate);
  if (index < 1) {
    throw new ValidationError('record_changed', `startDate ${startDate} is not a later bleeding day of ${periodId}`);
  }
  return updateDay(days, bleedingDates[index - 1], {isPeriodEnd: true});
}

/** Deletes the entries, cup readings and statuses of a period. Symptoms and notes stay. */
export function deletePeriod(days, periodId, today) {
  const dates = getPeriodById(groupPeriods(days, today), periodId).days.map((day) => day.date);
  return updateDays(days, dates, {entries: [], bleedingStatus: null, cupFluidMl: [], ...NO_PERIOD_MARKERS});
}

/** Stores the dismissal on every bleeding day, so that it outlives the deletion of any one of them. */
export function dismissPrompt(days, {periodId, promptType}, today) {
  let nextDays = days;
  for (const date of listBleedingDates(getPeriodById(groupPeriods(days, today), periodId))) {
    const promptTypes = new Set(getDay(days, date).record.dismissedPrompts).add(promptType);
    nextDays = updateDay(nextDays, date, {dismissedPrompts: [...promptTypes]});
  }
  return nextDays;
}
