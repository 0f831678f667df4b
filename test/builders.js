import {assignIds, DEFAULT_PROFILE} from '../dev/samples/sampleBuilders';
import {createTimestamp} from '../js/domain/dates';
import {buildDays} from '../js/domain/days';
import {getProductType} from '../js/domain/entries';
import {groupPeriods} from '../js/domain/periods';

/** Builds a product change without an id. The default, a half-soaked night pad, is 6 mL. */
export function buildChange(date, {time = '09:00', size = 'pad_night', fillLevel = 3, ...fields} = {}) {
  const changedAt = createTimestamp(date, time);
  const productType = getProductType(size);
  return {method: 'pictogram', date, changedAt, productType, size, fillLevel, clots: false, flooding: false, ...fields};
}

/** Builds a rating without an id. The default, moderate, is 15 mL. */
export function buildRating(date, fields = {}) {
  return {method: 'diary', date, intensity: 2, clots: false, flooding: false, ...fields};
}

/** Builds one fully soaked night pad of 12 mL for each of `times`. */
export function buildSoakedChanges(date, times) {
  return times.map((time) => buildChange(date, {time, fillLevel: 5}));
}

/** Builds the part of the state that the rules and the report read, as it is on `today`. */
export function buildDiaryState(today, {entries = [], dayRecords = [], treatments = [], profile} = {}) {
  const days = buildDays({entries: assignIds(entries, 'entry'), dayRecords});
  return {today, days, periods: groupPeriods(days, today), treatments, profile: {...DEFAULT_PROFILE, ...profile}};
}
