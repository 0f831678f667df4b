import {getLocalDate, getMonth} from '../domain/dates';
import {flattenDays, sliceMonth} from '../domain/days';
import {applyEdit} from '../domain/edits/applyEdit';
import {ValidationError} from '../domain/errors';
import {regroupPeriods} from '../domain/periods';
import {getNow, getToday} from './clock';
import {getMonthDocumentName, loadEditRange} from './loading';
import {syncReminders} from './reminderActions';

/** Returns null, which deletes the document, if the month has nothing to store. */
function buildMonthContent(monthDays, hasLostData) {
  if (hasLostData) {
    return {...flattenDays(monthDays), hasLostData};
  }
  return monthDays.length > 0 ? flattenDays(monthDays) : null;
}

function buildMonthDocuments({days, changes}, lostMonths) {
  const documents = {};
  for (const month of new Set(changes.map((change) => getMonth(change.date)))) {
    documents[getMonthDocumentName(month)] = buildMonthContent(sliceMonth(days, month), lostMonths.includes(month));
  }
  return documents;
}

/** A write that was queued behind a failed start-up or Delete all data must not reach the stored months. */
function assertDiaryOpen({status, profile}) {
  if (status !== 'ready' || profile === null) {
    throw new ValidationError('record_changed', `a write needs a profile and status 'ready'; status is '${status}'`);
  }
}

function publishDays({getState, setState}, {days, changes}) {
  // The clock is read again, because midnight can pass during a commit.
  const today = getToday();
  const [firstChangedDate = today] = changes.map((change) => change.date).sort();
  setState({today, days, periods: regroupPeriods(getState().periods, {days, firstChangedDate}, today)});
}

function commitEdit(context, {dates, edit, joinAnswer}) {
  return context.enqueueWrite(async () => {
    assertDiaryOpen(context.getState());
    await loadEditRange(context, dates);
    const now = getNow();
    const today = getLocalDate(now);
    const result = applyEdit(context.getState(), {dates, joinAnswer, edit: (days) => edit(days, {now, today})}, today);
    if (!result.joinQuestion) {
      await context.documents.commitDocuments(buildMonthDocuments(result, context.getState().lostMonths));
      publishDays(context, result);
      syncReminders(context);
    }
    return result;
  });
}

/** Publishes `question` for the dialog, and resolves to 'same', 'new', or null if the user cancels. */
async function askJoinQuestion({setState}, question) {
  const answer = await new Promise((resolve) => setState({joinQuestion: {...question, resolve}}));
  setState({joinQuestion: null});
  return answer;
}

async function commitWithJoinAnswer(context, request) {
  // The answer to an earlier question can have settled this one.
  let result = await commitEdit(context, request);
  if (result.joinQuestion) {
    const joinAnswer = await askJoinQuestion(context, result.joinQuestion);
    if (!joinAnswer) {
      return null;
    }
    result = await commitEdit(context, {...request, joinAnswer});
  }
  return result.changes;
}

/**
 * Applies `edit(days, {now, today})`, which concerns `dates`, and commits it. The state changes only after the commit.
 * Resolves to the changed days, or to null if the user cancelled the "Same period" question.
 */
export async function writeDiary(context, request) {
  const {joinQuestion, changes} = await commitEdit(context, request);
  return joinQuestion ? context.enqueueJoinQuestion(() => commitWithJoinAnswer(context, request)) : changes;
}
