import {addDays} from '../../js/domain/dates';
import {buildChanges, buildRatings, buildRecords} from './sampleBuilders';

const END = {isPeriodEnd: true};
const SPOTTING = {bleedingStatus: 'spotting'};
const TIRED = {isVeryTired: true};
const SEVERE = {pain: 'severe', isVeryTired: true, hasMissedPlans: true};

function buildTreatmentSample(today) {
  const [first, second, third, current] = [-87, -59, -30, -2].map((offset) => addDays(today, offset));
  return {
    profile: {periodLengthDays: 7},
    treatments: [{name: 'Tranexamic acid', startDate: third, endDate: null}],
    reportCount: 2,
    entries: [
      ...buildChanges(first, '333 54433 43333 432 32 22 2'),
      ...buildChanges(second, '433 55433 54333 443 33 - 22 2'),
      ...buildChanges(third, '32 4322 333 32 22 2'),
      ...buildChanges(current, '333 43333 35'),
    ],
    dayRecords: [
      ...buildRecords(first, {1: SEVERE, 2: {...TIRED, pain: 'severe'}, 3: TIRED, 4: TIRED, 6: END}),
      ...buildRecords(second, {1: {...SEVERE, isDizzy: true, note: 'Left work at noon.'}, 2: SEVERE, 3: TIRED, 7: END}),
      ...buildRecords(third, {1: {...TIRED, pain: 'severe'}, 2: TIRED, 5: END}),
      ...buildRecords(current, {2: {...TIRED, pain: 'moderate'}}),
    ],
  };
}

function buildIrregularSample(today) {
  const [first, second, intermenstrual, third, current] = [-190, -77, -52, -24, -1].map((offset) =>
    addDays(today, offset),
  );
  return {
    profile: {cycleLengthDays: null, periodLengthDays: null, productTypes: ['pad'], method: 'diary'},
    entries: [
      ...buildRatings(first, '1221'),
      ...buildRatings(second, '23432-2111'),
      ...buildRatings(intermenstrual, '11'),
      ...buildRatings(third, '23211'),
      ...buildRatings(current, '2'),
    ],
    dayRecords: [
      ...buildRecords(second, {2: SEVERE, 3: TIRED, 9: END, 16: SPOTTING}),
      ...buildRecords(intermenstrual, {0: {isIntermenstrual: true}, 1: {isIntermenstrual: true}}),
      ...buildRecords(third, {1: {pain: 'moderate'}, 4: END, 12: {...SPOTTING, pain: 'moderate'}, 13: SPOTTING}),
    ],
  };
}

function buildCupSample(today) {
  const startDates = [-64, -36, -8].map((offset) => addDays(today, offset));
  const records = {
    0: {cupFluidMl: [15]},
    1: {cupFluidMl: [30, 25, 20], pain: 'moderate'},
    2: {cupFluidMl: [20, 15]},
    4: END,
  };
  return {
    profile: {productTypes: ['pad', 'other']},
    entries: startDates.flatMap((date) => buildChanges(date, '3 54 4 32 1', ['pad_night', 'pad_normal'])),
    dayRecords: startDates.flatMap((date) => buildRecords(date, records)),
  };
}

function buildSinglePeriodSample(today) {
  const startDate = addDays(today, -6);
  return {entries: buildChanges(startDate, '32 443 33 2'), dayRecords: buildRecords(startDate, {3: END})};
}

/** Thirteen periods, the open one of 19 days with 28 entries yesterday, and 40 reports. */
function buildCrowdedSample(today) {
  const patterns = ['333 54433 43333 432 32 2', '32 4322 333 32 22', '433 55433 54333 443 33 - 22 2'];
  const startDates = Array.from({length: 12}, (_, index) => addDays(today, -47 - index * 29));
  const longPattern = `33 443 54433 443 333 33 - 32 33 443 33 32 22 2 22 33 443 ${'3454'.repeat(7)} 45`;
  return {
    profile: {periodLengthDays: null},
    reportCount: 40,
    entries: [
      ...startDates.flatMap((date, index) => buildChanges(date, patterns[index % patterns.length])),
      ...buildChanges(addDays(today, -18), longPattern, ['pad_night', 'tampon_superplus']),
    ],
    dayRecords: startDates.flatMap((date) => buildRecords(date, {1: SEVERE, 2: TIRED})),
  };
}

export const SAMPLES = [
  {
    id: 'empty',
    label: 'Set up, no entries',
    buildSample: (today) => ({profile: {lastPeriodStart: addDays(today, -16)}}),
  },
  {id: 'single', label: 'One period', buildSample: buildSinglePeriodSample},
  {id: 'treatment', label: 'Heavy, starts treatment', buildSample: buildTreatmentSample},
  {id: 'irregular', label: 'Irregular, daily rating', buildSample: buildIrregularSample},
  {id: 'cup', label: 'Cup and pads', buildSample: buildCupSample},
  {id: 'crowded', label: 'Crowded', buildSample: buildCrowdedSample},
];
