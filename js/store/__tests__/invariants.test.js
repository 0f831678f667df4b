import fc from 'fast-check';
import {commandSequenceArbitrary, runCommand, TODAY_NUMBER} from '../../../test/store/commands';
import {buildPad} from '../../../test/store/diaries';
import {logEntries, restartApp, setUpApp} from '../../../test/store/storeHarness';
import {groupPeriods} from '../../domain/periods';
import {summarizePeriod} from '../../domain/periodSummary';

const RUN_OPTIONS = {numRuns: 30};

/** Runs random command sequences, and calls `checkStep` after each command. */
function checkEveryStep(checkStep) {
  const property = fc.asyncProperty(commandSequenceArbitrary, async (commands) => {
    const app = await setUpApp(TODAY_NUMBER);
    for (const command of commands) {
      const previousState = app.getState();
      const previousFiles = [...app.services.files.contents];
      const changes = await runCommand(app, command);
      await checkStep({app, command, changes, previousState, previousFiles});
    }
  });
  return fc.assert(property, RUN_OPTIONS);
}

function listEntryIds(days) {
  return days.flatMap((day) => day.entries.map((entry) => entry.id));
}

describe('random sequences of actions', () => {
  it('should never make periods overlap', () =>
    checkEveryStep(({app}) => {
      const {periods} = app.getState();

      expect(periods.slice(1).filter((period, index) => period.startDate <= periods[index].lastBleedingDate)).toEqual(
        [],
      );
    }));

  it('should keep the periods equal to those grouped from all days', () =>
    checkEveryStep(({app}) => {
      const {days, periods, today} = app.getState();

      expect(periods).toEqual(groupPeriods(days, today));
    }));

  it('should leave at most the latest period open', () =>
    checkEveryStep(({app}) => {
      const earlierPeriods = app.getState().periods.slice(0, -1);

      expect(earlierPeriods.filter((period) => period.state === 'open')).toEqual([]);
    }));

  it('should put each entry in exactly one period', () =>
    checkEveryStep(({app}) => {
      const {days, periods} = app.getState();

      expect(periods.flatMap((period) => listEntryIds(period.days))).toEqual([...new Set(listEntryIds(days))]);
    }));

  it('should never mix methods in a period', () =>
    checkEveryStep(({app}) => {
      for (const {days, method} of app.getState().periods) {
        expect(days.flatMap((day) => day.entries).filter((entry) => entry.method !== method)).toEqual([]);
      }
    }));

  it('should remove an entry only by a deletion', () =>
    checkEveryStep(({app, command, previousState}) => {
      if (!command.type.startsWith('delete')) {
        expect(listEntryIds(app.getState().days)).toEqual(expect.arrayContaining(listEntryIds(previousState.days)));
      }
    }));

  it('should change nothing by a rejected or cancelled write', () =>
    checkEveryStep(({app, changes, previousState, previousFiles}) => {
      if (changes === null) {
        expect(app.getState().days).toBe(previousState.days);
        expect([...app.services.files.contents]).toEqual(previousFiles);
      }
    }));

  it('should restore the previous days by Undo', () =>
    checkEveryStep(async ({app, command, changes, previousState}) => {
      if (changes?.length > 0) {
        await app.actions.undoChanges(changes);

        expect(app.getState().days).toEqual(previousState.days);
        await runCommand(app, command);
      }
    }));

  it('should have the same days and periods after a restart', async () => {
    const property = fc.asyncProperty(commandSequenceArbitrary, async (commands) => {
      const app = await setUpApp(TODAY_NUMBER);
      for (const command of commands) {
        await runCommand(app, command);
      }
      const {days, periods} = (await restartApp(app)).getState();

      expect(days).toEqual(app.getState().days);
      expect(periods).toEqual(app.getState().periods);
    });
    await fc.assert(property, RUN_OPTIONS);
  });

  it('should give the same periods for any order of adding entries', async () => {
    const entryArbitrary = fc
      .tuple(fc.integer({min: 1, max: TODAY_NUMBER}), fc.integer({min: 1, max: 5}))
      .map(([dayNumber, fillLevel]) => buildPad(dayNumber, {fillLevel}));
    const ordersArbitrary = fc
      .array(entryArbitrary, {minLength: 4, maxLength: 15})
      .chain((entries) => fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, {minLength: entries.length})));
    const property = fc.asyncProperty(ordersArbitrary, async ([entries, shuffledEntries]) => {
      const firstApp = await setUpApp(TODAY_NUMBER);
      const secondApp = await setUpApp(TODAY_NUMBER);
      await logEntries(firstApp, entries);
      await logEntries(secondApp, shuffledEntries);

      expect(secondApp.getState().periods.map(summarizePeriod)).toEqual(
        firstApp.getState().periods.map(summarizePeriod),
      );
    });
    await fc.assert(property, RUN_OPTIONS);
  });
});
