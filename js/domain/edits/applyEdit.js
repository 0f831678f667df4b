import {getDay, listChangedDates, replaceDay, sliceDays} from '../days';
import {ValidationError} from '../errors';
import {getEditRange} from './editRange';
import {normalizeIntermenstrual} from './intermenstrual';
import {findJoinQuestion, joinPreviousPeriod} from './joining';

/**
 * Applies `edit`, a function from days to days that concerns `dates`, and returns `{days, changes}`.
 * Returns `{joinQuestion}` instead if the result depends on a `joinAnswer` ('same' or 'new') that was not given.
 */
export function applyEdit({days, periods}, {dates, edit, joinAnswer}, today) {
  const {firstDate, lastDate} = getEditRange(periods, dates);
  const previousDays = sliceDays(days, firstDate, lastDate);
  let nextDays = edit(previousDays);

  const joinQuestion = findJoinQuestion(previousDays, nextDays, today);
  if (joinQuestion && !joinAnswer) {
    return {joinQuestion};
  }
  if (joinQuestion && joinAnswer === 'same') {
    nextDays = joinPreviousPeriod(nextDays, joinQuestion.periodId, today);
  }
  nextDays = normalizeIntermenstrual(previousDays, nextDays, today);

  const changes = listChangedDates(previousDays, nextDays).map((date) => ({
    date,
    previousDay: getDay(previousDays, date),
    nextDay: getDay(nextDays, date),
  }));
  const editedDays = changes.reduce((currentDays, {nextDay}) => replaceDay(currentDays, nextDay), days);
  return {days: editedDays, changes};
}

/** Undoes `changes`, last first. Throws if one of their days has been edited since. */
export function revertChanges(days, changes) {
  return changes.reduceRight((currentDays, {date, previousDay, nextDay}) => {
    if (JSON.stringify(getDay(currentDays, date)) !== JSON.stringify(nextDay)) {
      throw new ValidationError('record_changed', `date ${date} was edited after the change to undo`);
    }
    return replaceDay(currentDays, previousDay);
  }, days);
}
