import * as intermenstrual from '../domain/edits/intermenstrual';
import * as joining from '../domain/edits/joining';
import * as periodEdits from '../domain/edits/periodEdits';
import {getToday} from './clock';
import {writeDiary} from './diaryWrites';

// A period's id is its start date, so it also serves as the date that an edit concerns.

export function startPeriod(context) {
  return writeDiary(context, {dates: [getToday()], edit: (days, {today}) => periodEdits.startPeriod(days, today)});
}

export function endPeriod(context, periodId, endDate) {
  return writeDiary(context, {
    dates: [periodId, endDate],
    edit: (days, {today}) => periodEdits.endPeriod(days, {periodId, endDate}, today),
  });
}

export function continuePeriod(context, periodId) {
  return writeDiary(context, {
    dates: [periodId, getToday()],
    edit: (days, {today}) => periodEdits.continuePeriod(days, periodId, today),
  });
}

export function backdatePeriodStart(context, periodId, startDate) {
  return writeDiary(context, {
    dates: [periodId, startDate],
    edit: (days, {today}) => periodEdits.backdatePeriodStart(days, {periodId, startDate}, today),
  });
}

export function splitPeriod(context, periodId, startDate) {
  return writeDiary(context, {
    dates: [periodId],
    edit: (days, {today}) => periodEdits.splitPeriod(days, {periodId, startDate}, today),
    joinAnswer: 'new',
  });
}

export function joinPreviousPeriod(context, periodId) {
  return writeDiary(context, {
    dates: [periodId],
    edit: (days, {today}) => joining.joinPreviousPeriod(days, periodId, today),
  });
}

export function setIntermenstrual(context, periodId, isIntermenstrual) {
  return writeDiary(context, {
    dates: [periodId],
    edit: (days, {today}) => intermenstrual.setIntermenstrual(days, {periodId, isIntermenstrual}, today),
  });
}

export function deletePeriod(context, periodId) {
  return writeDiary(context, {
    dates: [periodId],
    edit: (days, {today}) => periodEdits.deletePeriod(days, periodId, today),
  });
}

export function dismissPrompt(context, periodId, promptType) {
  return writeDiary(context, {
    dates: [periodId],
    edit: (days, {today}) => periodEdits.dismissPrompt(days, {periodId, promptType}, today),
  });
}
