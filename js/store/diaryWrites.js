import {getLocalDate, getMonth} from '../domain/dates';
import {flattenDays, sliceMonth} from '../domain/days';
import {applyEdit} from '../domain/edits/applyEdit';
import {groupPeriods} from '../domain/periods';
import {getNow} from './clock';
import {getMonthDocumentName, loadEditRange} from './loading';
import {syncReminders} from './reminderActions';

function buildMonthDocuments(days, changes) {
  const documents = {};
  for (const month of new Set(changes.map((change) => getMonth(change.date)))) {
    const monthDays = sliceMonth(days, month);
    documents[getMonthDocumentName(month)] = monthDays.length > 0 ? flattenDays(monthDays) : null;
  }
  return documents;
}

function commitEdit(context, {dates, edit, joinAnswer}) {
  return context.enqueueWrite(async () => {
    await loadEditRange(context, dates);
    const now = getNow();
    const today = getLocalDate(now);
    const result = applyEdit(context.getState(), {dates, joinAnswer, edit: (days) => edit(days, {now, today})}, today);
    if (!result.joinQuestion) {
      await context.documents.commitDocuments(buildMonthDocuments(result.days, result.changes));
      context.setState({today, days: result.days, periods: groupPeriods(result.days, today)});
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

/**
 * Applies `edit(days, {now, today})`, which concerns `dates`, and commits it. The state changes only after the commit.
 * Resolves to the changed days, or to null if the user cancelled the "Same period" question.
 */
export async function writeDiary(context, request) {
  const {joinQuestion, changes} = await commitEdit(context, request);
  if (!joinQuestion) {
    return changes;
  }
  const joinAnswer = await askJoinQuestion(context, joinQuestion);
  return joinAnswer ? writeDiary(context, {...request, joinAnswer}) : null;
}
