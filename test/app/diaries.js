import {buildChange, buildRating, buildSoakedChanges} from '../builders';
import {TODAY} from './launchApp';

// TODAY is Saturday 9 January 2027.

/** Builds a diary with one change of 6 mL on each of `dates`. */
export function buildDiary(...dates) {
  return {entries: dates.map((date) => buildChange(date))};
}

export const OPEN_PERIOD = buildDiary(TODAY);

/** 15 mL today. */
export const RATED_PERIOD = {profile: {method: 'diary'}, entries: [buildRating(TODAY)]};

/** 5–6 November with 12 mL, and 3–5 December with 48 mL, a missing day and 37 mL. */
export const TWO_PERIODS = {
  entries: [
    ...buildDiary('2026-11-05', '2026-11-06').entries,
    ...buildSoakedChanges('2026-12-03', ['03:00', '09:00', '14:00', '20:00']),
    ...buildSoakedChanges('2026-12-05', ['09:00', '14:00']),
    buildChange('2026-12-05', {time: '20:00', fillLevel: 5, clots: true}),
  ],
  dayRecords: [{date: '2026-12-05', isPeriodEnd: true}],
};
