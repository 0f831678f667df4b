import fc from 'fast-check';
import {
  BLEEDING_STATUSES,
  CUP_FLUID_ML_RANGE,
  CYCLE_LENGTH_RANGE,
  FILL_LEVELS,
  INTENSITIES,
  METHODS,
  PAIN_LEVELS,
  PRODUCT_SIZES,
  PROMPT_TYPES,
} from '../../js/domain/vocabulary';
import {buildSavedReport, CREATED_AT, PROFILE} from './documents';

const MONTHS = ['1999-12', '2024-02', '2026-03', '2026-10', '2027-01'];
const textArbitrary = fc.string({unit: 'binary', minLength: 1, maxLength: 100});

function createDateArbitrary(month) {
  return fc.integer({min: 1, max: 28}).map((day) => `${month}-${String(day).padStart(2, '0')}`);
}

function createEntryArbitrary(month) {
  const commonFields = {id: fc.uuid(), date: createDateArbitrary(month), clots: fc.boolean(), flooding: fc.boolean()};
  const productChange = fc
    .record({
      ...commonFields,
      size: fc.constantFrom(...PRODUCT_SIZES),
      fillLevel: fc.constantFrom(...FILL_LEVELS),
      time: fc.constantFrom('00:00:00+14:00', '06:40:00+01:00', '23:59:59-09:30'),
    })
    .map(({time, ...fields}) => ({
      ...fields,
      method: 'pictogram',
      productType: fields.size.split('_')[0],
      changedAt: `${fields.date}T${time}`,
    }));
  const rating = fc.record({...commonFields, method: fc.constant('diary'), intensity: fc.constantFrom(...INTENSITIES)});
  return fc.oneof(productChange, rating);
}

function createDayRecordArbitrary(month) {
  const flag = fc.constant(true);
  return fc.record(
    {
      date: createDateArbitrary(month),
      bleedingStatus: fc.constantFrom(...BLEEDING_STATUSES),
      isPeriodEnd: flag,
      isIntermenstrual: flag,
      cupFluidMl: fc.array(fc.integer(CUP_FLUID_ML_RANGE)),
      pain: fc.constantFrom(...PAIN_LEVELS),
      isVeryTired: flag,
      isDizzy: flag,
      hasMissedPlans: flag,
      note: textArbitrary,
      dismissedPrompts: fc.subarray(PROMPT_TYPES),
    },
    {requiredKeys: ['date']},
  );
}

function createMonthArbitrary(month) {
  return fc.record({
    entries: fc.uniqueArray(createEntryArbitrary(month), {
      comparator: (left, right) => left.id === right.id || (left.method === 'diary' && left.date === right.date),
    }),
    dayRecords: fc.uniqueArray(createDayRecordArbitrary(month), {selector: ({date}) => date}),
  });
}

const profileArbitrary = fc
  .record({cycleLengthDays: fc.option(fc.integer(CYCLE_LENGTH_RANGE)), method: fc.constantFrom(...METHODS)})
  .map((fields) => ({...PROFILE, ...fields}));

const treatmentArbitrary = fc.record({
  id: fc.uuid(),
  name: textArbitrary,
  startDate: createDateArbitrary('2026-10'),
  endDate: fc.option(createDateArbitrary('2027-01')),
});

const reportSummaryArbitrary = fc.record({
  id: fc.uuid(),
  rangeStart: createDateArbitrary('2026-10'),
  rangeEnd: createDateArbitrary('2027-01'),
  createdAt: fc.constant(CREATED_AT),
  periods: fc.array(
    fc.record({
      id: createDateArbitrary('2026-12'),
      totalHundredths: fc.option(fc.nat(100_000)),
      isLowerBound: fc.boolean(),
      isFlagged: fc.boolean(),
    }),
  ),
});

/** {[name]: content}, with a profile and any subset of the other documents that a backup holds. */
export const diaryArbitrary = fc.record(
  {
    profile: profileArbitrary,
    treatments: fc.uniqueArray(treatmentArbitrary, {selector: ({id}) => id}),
    reports: fc.uniqueArray(reportSummaryArbitrary, {selector: ({id}) => id}),
    'report/1': textArbitrary.map((html) => buildSavedReport(html)),
    ...Object.fromEntries(MONTHS.map((month) => [`month/${month}`, createMonthArbitrary(month)])),
  },
  {requiredKeys: ['profile']},
);
