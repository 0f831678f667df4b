import uuid from 'react-native-uuid';
import {revertChanges} from '../domain/edits/applyEdit';
import * as dayEdits from '../domain/edits/dayEdits';
import * as entryEdits from '../domain/edits/entryEdits';
import {writeDiary} from './diaryWrites';

/** Saves new entries, given without ids, in one commit. */
export function addEntries(context, entries) {
  const newEntries = entries.map((entry) => ({id: uuid.v4(), ...entry}));
  return writeDiary(context, {
    dates: entries.map((entry) => entry.date),
    edit: (days, {now}) => newEntries.reduce((nextDays, entry) => entryEdits.addEntry(nextDays, entry, now), days),
  });
}

export function updateEntry(context, entry, changes) {
  return writeDiary(context, {
    dates: [entry.date, changes.date ?? entry.date],
    edit: (days, {now}) => entryEdits.updateEntry(days, {entry, changes}, now),
  });
}

export function deleteEntry(context, entry) {
  return writeDiary(context, {
    dates: [entry.date],
    edit: (days, {today}) => entryEdits.deleteEntry(days, entry, today),
  });
}

/** Reverts `changes`, which are the result of one or more earlier actions. */
export function undoChanges(context, changes) {
  return writeDiary(context, {
    dates: changes.map((change) => change.date),
    edit: (days) => revertChanges(days, changes),
    joinAnswer: 'new',
  });
}

export function setBleedingStatus(context, date, bleedingStatus) {
  return writeDiary(context, {
    dates: [date],
    edit: (days, {today}) => dayEdits.setBleedingStatus(days, {date, bleedingStatus}, today),
  });
}

export function setDayDetails(context, date, details) {
  return writeDiary(context, {
    dates: [date],
    edit: (days, {today}) => dayEdits.setDayDetails(days, {date, details}, today),
  });
}

export function markProductWarningShown({setState}) {
  setState({hasShownProductWarning: true});
}
