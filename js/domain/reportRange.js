import {findLatestDate} from './dates';
import {sliceDays} from './days';
import {ValidationError} from './errors';
import {findOpenPeriod, getLastCoveredDate} from './periods';
import {isCompletedPeriod} from './statistics';

function findPresetStart({days, periods, today}, periodCount) {
  const estimatedPeriods = periods.filter((period) => period.method !== null && period.startDate <= today);
  if (periodCount === Infinity && estimatedPeriods.length > 0) {
    return days[0].date;
  }
  const firstPeriod =
    estimatedPeriods.filter(isCompletedPeriod).slice(-periodCount)[0] ?? findOpenPeriod(estimatedPeriods);
  return firstPeriod?.startDate;
}

/**
 * Returns `{rangeStart, rangeEnd}` for the last `periodCount` completed periods and the open one, or null if they have
 * no entries. Infinity selects the whole diary. The range ends with the latest record up to today, so that it includes
 * spotting or a treatment since the last period.
 */
export function getPresetRange(diary, periodCount) {
  const rangeStart = findPresetStart(diary, periodCount);
  if (!rangeStart) {
    return null;
  }
  const lastDay = diary.days.findLast((day) => day.date <= diary.today);
  return {rangeStart, rangeEnd: findLatestDate([lastDay.date, ...diary.treatments.map(({startDate}) => startDate)])};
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
