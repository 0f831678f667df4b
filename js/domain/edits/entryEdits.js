import {getLocalDate} from '../dates';
import {getDay, updateDay} from '../days';
import {ValidationError} from '../errors';
import {findJoinedMethod} from '../methods';
import {findContainingPeriod, groupPeriods} from '../periods';
import {validateEntryTime} from '../validation';
import {changeDayContent} from './dayContent';
import {reopenCurrentPeriod} from './periodEdits';

function getStoredEntry(days, {id, date}) {
  const entry = getDay(days, date).entries.find((candidate) => candidate.id === id);
  if (!entry) {
    throw new ValidationError('record_changed', `date ${date} has no entry with id ${id}`);
  }
  return entry;
}

function validateMethod(days, entry, today) {
  const joinedMethod = findJoinedMethod(groupPeriods(days, today), entry.date);
  if (joinedMethod && joinedMethod !== entry.method) {
    throw new ValidationError('method_mismatch', `date ${entry.date} joins a period of method ${joinedMethod}`);
  }
}

function insertEntry(days, entry) {
  return updateDay(days, entry.date, {entries: [...getDay(days, entry.date).entries, entry], bleedingStatus: null});
}

function replaceEntry(days, entry) {
  const entries = getDay(days, entry.date).entries.map((stored) => (stored.id === entry.id ? entry : stored));
  return updateDay(days, entry.date, {entries});
}

/** A period that moves with its only entry would otherwise lose its mark and its dismissals. */
function copyPeriodMarkers(days, fromDate, toDate, today) {
  const periods = groupPeriods(days, today);
  if (findContainingPeriod(periods, fromDate) !== findContainingPeriod(periods, toDate)) {
    return days;
  }
  const {isIntermenstrual, dismissedPrompts} = getDay(days, fromDate).record;
  return updateDay(days, toDate, {isIntermenstrual, dismissedPrompts});
}

export function findRating(days, date) {
  return getDay(days, date).entries.find((entry) => entry.method === 'diary');
}

/** Adds `entry`. A rating for a date that already has one edits the first. */
export function addEntry(days, entry, now) {
  const today = getLocalDate(now);
  const storedRating = findRating(days, entry.date);
  if (entry.method === 'diary' && storedRating) {
    return replaceEntry(days, {...entry, id: storedRating.id});
  }
  validateEntryTime(entry, now);
  validateMethod(days, entry, today);
  const nextDays = insertEntry(days, entry);
  return entry.date === today ? reopenCurrentPeriod(nextDays, today) : nextDays;
}

export function deleteEntry(days, entry, today) {
  const storedEntry = getStoredEntry(days, entry);
  const entries = getDay(days, entry.date).entries.filter((candidate) => candidate !== storedEntry);
  return changeDayContent(days, entry.date, {entries}, today);
}

/** Merges `changes` into `entry`. Only a changed date or time is subject to the age limit. */
export function updateEntry(days, {entry, changes}, now) {
  const today = getLocalDate(now);
  const storedEntry = getStoredEntry(days, entry);
  const nextEntry = {...storedEntry, ...changes};
  if (nextEntry.date !== storedEntry.date || nextEntry.changedAt !== storedEntry.changedAt) {
    validateEntryTime(nextEntry, now);
  }
  if (nextEntry.date === storedEntry.date) {
    return replaceEntry(days, nextEntry);
  }
  validateMethod(deleteEntry(days, storedEntry, today), nextEntry, today);
  if (findRating(days, nextEntry.date)) {
    throw new ValidationError('duplicate_rating', `date ${nextEntry.date} already has a rating`);
  }
  // Inserting first lets the end marker follow an entry that moves to an earlier day of its period.
  let nextDays = insertEntry(days, nextEntry);
  if (!getDay(days, nextEntry.date).isBleeding) {
    nextDays = copyPeriodMarkers(nextDays, storedEntry.date, nextEntry.date, today);
  }
  return deleteEntry(nextDays, storedEntry, today);
}
