// Months load newest first, so `days` is always complete from some month onwards.

import {isRegularPeriod} from '../domain/cycles';
import {addDays, getMonth} from '../domain/dates';
import {buildDays} from '../domain/days';
import {getEditRange} from '../domain/edits/editRange';
import {groupPeriods, MAX_CONTINUATION_DAYS} from '../domain/periods';
import {yieldToEventLoop} from '../storage/yieldToEventLoop';
import {syncReminders} from './reminderActions';

const MONTH_PREFIX = 'month/';

/** Replaces a month that was damaged beyond recovery. Later writes and backups keep `hasLostData`. */
export const LOST_MONTH_CONTENT = {entries: [], dayRecords: [], hasLostData: true};

export function getMonthDocumentName(month) {
  return MONTH_PREFIX + month;
}

export function isMonthDocument(documentName) {
  return documentName.startsWith(MONTH_PREFIX);
}

function listMonths(documentNames) {
  return documentNames
    .filter(isMonthDocument)
    .map((name) => name.slice(MONTH_PREFIX.length))
    .sort();
}

/** Reads a document and publishes any damage that the read found. */
export async function readDocument({documents, setState}, documentName) {
  const content = await documents.readDocument(documentName);
  const damage = documents.listDamage();
  if (damage.length > 0) {
    setState({damage});
  }
  return content;
}

async function readMonthDays(context, month) {
  const content = (await readDocument(context, getMonthDocumentName(month))) ?? LOST_MONTH_CONTENT;
  const {lostMonths} = context.getState();
  if (content.hasLostData && !lostMonths.includes(month)) {
    context.setState({lostMonths: [...lostMonths, month].sort()});
  }
  return buildDays(content);
}

/** Adds to the state those months of `daysByMonth` that are still unloaded. */
function addLoadedMonths({getState, setState}, daysByMonth) {
  const {days: loadedDays, unloadedMonths, today} = getState();
  const days = unloadedMonths.flatMap((month) => daysByMonth.get(month) ?? []).concat(loadedDays);
  setState({
    days,
    periods: groupPeriods(days, today),
    unloadedMonths: unloadedMonths.filter((month) => !daysByMonth.has(month)),
  });
}

async function loadMonthsUntil(context, isComplete) {
  while (context.getState().unloadedMonths.length > 0 && !isComplete(context.getState())) {
    const month = context.getState().unloadedMonths.at(-1);
    addLoadedMonths(context, new Map([[month, await readMonthDays(context, month)]]));
  }
}

/** True if no unloaded month can hold part of a period that an edit of `dates` concerns. */
function isEditRangeLoaded({periods, unloadedMonths}, dates) {
  const {firstDate} = getEditRange(periods, dates);
  return unloadedMonths.at(-1) < getMonth(addDays(firstDate, -MAX_CONTINUATION_DAYS));
}

/** Loads the months that an edit of `dates` needs. Call it within a write task. */
export function loadEditRange(context, dates) {
  return loadMonthsUntil(context, (state) => isEditRangeLoaded(state, dates));
}

/** Loads what Home needs: the profile, and the months back to the latest regular period. */
export async function loadRecentData(context) {
  context.setState({
    profile: (await readDocument(context, 'profile')) ?? null,
    unloadedMonths: listMonths([
      ...context.documents.listDocumentNames(),
      ...context.documents.listLostDocumentNames(),
    ]),
  });
  await loadMonthsUntil(context, (state) => {
    const period = state.periods.findLast(
      (candidate) => isRegularPeriod(candidate) && candidate.startDate <= state.today,
    );
    return period !== undefined && isEditRangeLoaded(state, [period.startDate]);
  });
}

async function readHistory(context) {
  const {getState, setState, enqueueWrite} = context;
  const historyLoadId = Symbol('historyLoad');
  // A restore or Delete all data resets the state, which discards this load.
  const isCurrent = () => getState().historyLoadId === historyLoadId;
  setState({historyLoadId, historyError: null});

  const daysByMonth = new Map();
  for (const month of [...getState().unloadedMonths].reverse()) {
    await yieldToEventLoop();
    await enqueueWrite(async () => {
      if (isCurrent()) {
        daysByMonth.set(month, await readMonthDays(context, month));
      }
    });
  }
  await enqueueWrite(async () => {
    if (isCurrent()) {
      const treatments = (await readDocument(context, 'treatments')) ?? [];
      const reports = (await readDocument(context, 'reports')) ?? [];
      addLoadedMonths(context, daysByMonth);
      setState({treatments, reports, isHistoryLoaded: true});
      // If the latest period was deleted meanwhile, the expected start depends on a month that has just loaded.
      syncReminders(context);
    }
  });
}

/** Loads the older months, the treatments and the report list. Saves run between its reads. */
export async function loadHistory(context) {
  try {
    await readHistory(context);
  } catch (historyError) {
    context.setState({historyError});
  }
}
