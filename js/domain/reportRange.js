import {findLatestDate} from './dates';
import {sliceDays} from './days';
import {ValidationError} from './errors';
import {findOpenPeriod, getLastCoveredDate} from './periods';
import {isCompletedPeriod} from './statistics';

/**
 * Returns `{rangeStart, rangeEnd}` for the last `periodCount` completed periods and the open one, or null if they have
 * no entries. It ends with the latest record, so that spotting or a treatment since the last period is included.
 */
export function getPresetRange({days, periods, treatments}, periodCount) {
  const firstPeriod = periods.filter(isCompletedPeriod).slice(-periodCount)[0] ?? findOpenPeriod(periods);
  if (!firstPeriod?.method) {
    return null;
  }
  const rangeEnd = findLatestDate([days.at(-1).date, ...treatments.map((treatment) => treatment.startDate)]);
  return {rangeStart: firstPeriod.startDate, rangeEnd};
}

/** Returns the periods that `range` touches, and the range widened to hold each of them whole. */
export function resolveReportRange({days, periods, today}, range) {
  if (range && range.rangeEnd < range.rangeStart) {
    throw new ValidationError('end_before_start', `rangeEnd ${range.rangeEnd} is before ${range.rangeStart}`);
  }
  if (!range || !sliceDays(days, range.rangeStart, range.rangeEnd).some((day) => day.entries.length > 0)) {
    throw new ValidationError('no_data_in_range', `range ${JSON.stringify(range)} has no entry`);
  }
  const touchedPeriods = periods.filter(
    (period) => period.startDate <= range.rangeEnd && getLastCoveredDate(period, today) >= range.rangeStart,
  );
  const firstStartDate = touchedPeriods[0].startDate;
  return {
    rangeStart: firstStartDate < range.rangeStart ? firstStartDate : range.rangeStart,
    rangeEnd: findLatestDate([range.rangeEnd, touchedPeriods.at(-1).lastBleedingDate]),
    periods: touchedPeriods,
  };
}
