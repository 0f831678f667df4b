import {ValidationError} from './errors';
import {calculateMean, isCompletedPeriod} from './statistics';
import {validatePastDate, validateTextLength} from './validation';
import {MAX_NAME_LENGTH} from './vocabulary';

const MAX_PERIODS_BEFORE = 3;

export function validateTreatment({name, startDate, endDate}, today) {
  if (name === '') {
    throw new ValidationError('treatment_name_missing', 'name is empty');
  }
  validateTextLength(name, MAX_NAME_LENGTH);
  validatePastDate(startDate, today);
  if (endDate !== null && endDate < startDate) {
    throw new ValidationError('end_before_start', `endDate ${endDate} is before startDate ${startDate}`);
  }
}

/**
 * Lists `{method, before, during}` with the mean totals, one item for each method used during `treatment`.
 * Until a period has been completed during it, the one item has the latest method before it and `during` is null.
 * A period that was already under way when the treatment started is in neither mean.
 */
export function compareTreatment({startDate, endDate}, periods) {
  const completedPeriods = periods.filter(isCompletedPeriod);
  const periodsBefore = completedPeriods.filter((period) => period.lastBleedingDate < startDate);
  const periodsDuring = completedPeriods.filter(
    (period) => period.startDate >= startDate && (endDate === null || period.startDate <= endDate),
  );
  const referencePeriods = periodsDuring.length > 0 ? periodsDuring : periodsBefore.slice(-1);
  const methods = [...new Set(referencePeriods.map((period) => period.method))];
  return methods.map((method) => ({
    method,
    before: calculateMean(periodsBefore.filter((period) => period.method === method).slice(-MAX_PERIODS_BEFORE)),
    during: calculateMean(periodsDuring.filter((period) => period.method === method)),
  }));
}
