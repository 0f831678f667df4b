// A command is one random user action. It selects its entry or period from the state in which it runs.

import fc from 'fast-check';
import {addDays} from '../../js/domain/dates';
import {ValidationError} from '../../js/domain/errors';
import {buildChange, buildRating} from '../builders';
import {getDate} from './diaries';
import {runWithAnswer} from './storeHarness';

export const TODAY_NUMBER = 45;

function moveEntry(actions, {entry, date}) {
  const changes = entry.method === 'diary' ? {date} : {date, changedAt: buildChange(date).changedAt};
  return actions.updateEntry(entry, changes);
}

const ADD_COMMANDS = {
  addPad: (actions, {id, date, index}) => actions.addEntries([buildChange(date, {id, fillLevel: (index % 5) + 1})]),
  addRating: (actions, {id, date, index}) => actions.addEntries([buildRating(date, {id, intensity: (index % 4) + 1})]),
};

const DAY_COMMANDS = {
  setStatus: (actions, {date, index}) =>
    actions.setBleedingStatus(date, ['unmeasured', 'none', 'spotting', null][index % 4]),
  setDetails: (actions, {date, index}) =>
    actions.setDayDetails(date, {note: 'Note', cupFluidMl: index % 2 ? [20] : []}),
  startPeriod: (actions) => actions.startPeriod(),
};

const ENTRY_COMMANDS = {
  moveEntry,
  toggleClots: (actions, {entry}) => actions.updateEntry(entry, {clots: !entry.clots}),
  deleteEntry: (actions, {entry}) => actions.deleteEntry(entry),
};

const PERIOD_COMMANDS = {
  endPeriod: (actions, {period, index}) =>
    actions.endPeriod(period.id, addDays(period.lastBleedingDate, (index % 8) - 2)),
  continuePeriod: (actions, {latestPeriod}) => actions.continuePeriod(latestPeriod.id),
  splitPeriod: (actions, {period}) => actions.splitPeriod(period.id, period.lastBleedingDate),
  joinPeriod: (actions, {period}) => actions.joinPreviousPeriod(period.id),
  toggleIntermenstrual: (actions, {period}) => actions.setIntermenstrual(period.id, !period.isIntermenstrual),
  dismissPrompt: (actions, {period}) => actions.dismissPrompt(period.id, 'auto_close'),
  deletePeriod: (actions, {period}) => actions.deletePeriod(period.id),
};

const COMMANDS = {...ADD_COMMANDS, ...DAY_COMMANDS, ...ENTRY_COMMANDS, ...PERIOD_COMMANDS};

function createSequenceArbitrary(commands) {
  const commandArbitrary = fc.record({
    type: fc.oneof(fc.constantFrom(...Object.keys(ADD_COMMANDS)), fc.constantFrom(...Object.keys(commands))),
    // Half of the dates are recent, so that periods meet. The others include dates that are too old.
    date: fc.oneof(fc.integer({min: 28, max: TODAY_NUMBER + 1}), fc.integer({min: -20, max: 27})).map(getDate),
    index: fc.nat(39),
    joinAnswer: fc.constantFrom('new', 'same', null),
  });
  return fc
    .array(commandArbitrary, {minLength: 1, maxLength: 30, size: 'max'})
    .map((sequence) => sequence.map((command, index) => ({...command, id: `command-${index}`})));
}

export const commandSequenceArbitrary = createSequenceArbitrary(COMMANDS);

/** Commands that select nothing from the state, so they mean the same however much history has loaded. */
export const dateCommandSequenceArbitrary = createSequenceArbitrary(DAY_COMMANDS);

/** Resolves to the changes, or to null if `command` was rejected, cancelled or had nothing to act on. */
export async function runCommand(app, command) {
  const {days, periods} = app.getState();
  const entries = days.flatMap((day) => day.entries);
  const entry = entries[command.index % entries.length];
  const period = periods[command.index % periods.length];
  if ((command.type in ENTRY_COMMANDS && !entry) || (command.type in PERIOD_COMMANDS && !period)) {
    return null;
  }
  const parameters = {...command, entry, period, latestPeriod: periods.at(-1)};
  try {
    return await runWithAnswer(app, command.joinAnswer, () => COMMANDS[command.type](app.actions, parameters));
  } catch (error) {
    if (error instanceof ValidationError) {
      return null;
    }
    throw error;
  }
}
