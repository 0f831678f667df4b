import fc from 'fast-check';
import {buildChange, buildRating} from '../../../../test/builders';
import {buildDiary, getDate} from '../../../../test/store/diaries';
import {createDiaryArbitrary} from '../../../../test/store/diaryArbitrary';
import {createTimestamp} from '../../dates';
import {flattenDays} from '../../days';
import {ValidationError} from '../../errors';
import {applyEdit} from '../applyEdit';
import {setBleedingStatus} from '../dayEdits';
import {addEntry, deleteEntry, updateEntry} from '../entryEdits';
import {joinPreviousPeriod} from '../joining';
import {deletePeriod, endPeriod} from '../periodEdits';

const TODAY = getDate(61);
const NOW = createTimestamp(TODAY, '12:00');
const WHOLE_DIARY_DATES = [getDate(-1000), getDate(1000)];

/** Each builds the `dates` and `edit` of a request, as the store's action does. */
const REQUEST_BUILDERS = {
  addPad: ({date}) => ({dates: [date], edit: (days) => addEntry(days, buildChange(date, {id: 'new'}), NOW)}),
  addRating: ({date}) => ({dates: [date], edit: (days) => addEntry(days, buildRating(date, {id: 'new'}), NOW)}),
  moveEntry: ({entry, date}) => ({
    dates: [entry.date, date],
    edit: (days) => updateEntry(days, {entry, changes: {date}}, NOW),
  }),
  deleteEntry: ({entry}) => ({dates: [entry.date], edit: (days) => deleteEntry(days, entry, TODAY)}),
  markUnmeasured: ({date}) => ({
    dates: [date],
    edit: (days) => setBleedingStatus(days, {date, bleedingStatus: 'unmeasured'}, TODAY),
  }),
  clearStatus: ({period: {lastBleedingDate: date}}) => ({
    dates: [date],
    edit: (days) => setBleedingStatus(days, {date, bleedingStatus: null}, TODAY),
  }),
  endPeriod: ({period, date}) => ({
    dates: [period.id, date],
    edit: (days) => endPeriod(days, {periodId: period.id, endDate: date}, TODAY),
  }),
  joinPeriod: ({period}) => ({dates: [period.id], edit: (days) => joinPreviousPeriod(days, period.id, TODAY)}),
  deletePeriod: ({period}) => ({dates: [period.id], edit: (days) => deletePeriod(days, period.id, TODAY)}),
};

function getOutcome(diary, request) {
  try {
    return applyEdit(diary, request, TODAY);
  } catch (error) {
    if (error instanceof ValidationError) {
      return error.code;
    }
    throw error;
  }
}

describe('applyEdit', () => {
  it('should give the same result within the edit range as on the whole diary', () => {
    const commandArbitrary = fc.record({
      type: fc.constantFrom(...Object.keys(REQUEST_BUILDERS)),
      date: fc.integer({min: 1, max: 61}).map(getDate),
      index: fc.nat(99),
      joinAnswer: fc.constantFrom(undefined, 'same', 'new'),
    });
    const property = fc.property(
      createDiaryArbitrary(61),
      commandArbitrary,
      (content, {type, date, index, joinAnswer}) => {
        fc.pre(content.entries.length > 0);
        const diary = buildDiary(61, content);
        const {entries} = flattenDays(diary.days);
        const entry = entries[index % entries.length];
        const period = diary.periods[index % diary.periods.length];
        const request = {...REQUEST_BUILDERS[type]({date, entry, period}), joinAnswer};

        expect(getOutcome(diary, request)).toEqual(getOutcome(diary, {...request, dates: WHOLE_DIARY_DATES}));
      },
    );
    fc.assert(property, {numRuns: 500});
  });
});
