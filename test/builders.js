import {createTimestamp} from '../js/domain/dates';
import {getProductType} from '../js/domain/entries';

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
