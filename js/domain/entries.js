import {createTimestamp, getLocalDate} from './dates';
import {PRODUCT_TYPES, SIZES_BY_PRODUCT_TYPE} from './vocabulary';

// Midday, so that an entry without a chosen time does not count as a night change.
const DEFAULT_PAST_TIME = '12:00';

export function getProductType(size) {
  return PRODUCT_TYPES.find((productType) => SIZES_BY_PRODUCT_TYPE[productType].includes(size));
}

/** Builds one entry, without an id, for each of `products` worn together. A clot or leak counts on the first only. */
export function buildChangeEntries({products, changedAt, clots, flooding}) {
  return products.map(({size, fillLevel}, index) => ({
    method: 'pictogram',
    date: getLocalDate(changedAt),
    changedAt,
    productType: getProductType(size),
    size,
    fillLevel,
    clots: clots && index === 0,
    flooding: flooding && index === 0,
  }));
}

/** Returns the latest product change, of `productType` if one is given. */
export function findLastChange(days, productType) {
  const isMatch = (entry) => entry.method === 'pictogram' && (!productType || entry.productType === productType);
  return days.findLast((day) => day.entries.some(isMatch))?.entries.findLast(isMatch);
}

/** Returns the size to preselect for `productType`: the last one used, otherwise Normal. */
export function getDefaultSize(days, productType) {
  return findLastChange(days, productType)?.size ?? `${productType}_normal`;
}

/** Returns the size to preselect in a new form. */
export function getInitialSize(days, profile) {
  const productType = PRODUCT_TYPES.find((type) => profile.productTypes.includes(type)) ?? PRODUCT_TYPES[0];
  return findLastChange(days)?.size ?? getDefaultSize(days, productType);
}

/**
 * Returns the timestamp for a form's `date` and `time`, each null unless chosen.
 * An `editedEntry` keeps its own timestamp, with its UTC offset, unless one of them changed.
 */
export function resolveChangedAt({date, time}, editedEntry, now) {
  if (editedEntry?.changedAt.startsWith(`${date}T${time}`)) {
    return editedEntry.changedAt;
  }
  const today = getLocalDate(now);
  if (time === null && (date ?? today) === today) {
    return now;
  }
  return createTimestamp(date ?? today, time ?? DEFAULT_PAST_TIME);
}
