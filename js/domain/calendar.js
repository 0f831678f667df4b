import dayjs from 'dayjs';
import {splitIntoChunks} from './collections';
import {getExpectedStartDate} from './cycles';
import {getMonth} from './dates';
import {getDay, sliceMonth} from './days';
import {roundToMl} from './estimates';
import {findContainingPeriod} from './periods';

export const DAYS_PER_WEEK = 7;

/** The displayed mL at which each shading band starts. */
const BAND_START_ML = [0, 10, 25, 40];

export function getBandIndex(totalHundredths) {
  return BAND_START_ML.findLastIndex((startMl) => roundToMl(totalHundredths) >= startMl);
}

function classifyDay(day, periods, expectedStartDate) {
  if (day.entries.length > 0) {
    return 'measured';
  }
  if (day.record.bleedingStatus) {
    return day.record.bleedingStatus;
  }
  if (findContainingPeriod(periods, day.date)) {
    return 'unmeasured';
  }
  return day.date === expectedStartDate ? 'expected' : 'empty';
}

/**
 * Returns the weeks of `month`, each with seven cells: null outside the month, otherwise `{date, type,
 * totalHundredths}`. `type` is 'measured', 'unmeasured', 'spotting', 'none', 'expected' or 'empty'.
 * `firstWeekday` is 0 for Sunday.
 */
export function buildMonthGrid({days, periods, profile}, month, firstWeekday) {
  const firstDay = dayjs(`${month}-01`);
  const expectedStartDate = getExpectedStartDate(periods, profile);
  const cells = Array((firstDay.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK).fill(null);
  const dayCount = firstDay.daysInMonth();
  for (let dayOfMonth = 1; dayOfMonth <= dayCount; dayOfMonth++) {
    const day = getDay(days, `${month}-${String(dayOfMonth).padStart(2, '0')}`);
    cells.push({
      date: day.date,
      type: classifyDay(day, periods, expectedStartDate),
      totalHundredths: day.totalHundredths,
    });
  }
  return splitIntoChunks(cells, DAYS_PER_WEEK).map((week) =>
    week.concat(Array(DAYS_PER_WEEK - week.length).fill(null)),
  );
}

/** Returns the date to select when `month` opens: today, otherwise its first bleeding day, otherwise its first day. */
export function getDefaultDate({days, today}, month) {
  if (getMonth(today) === month) {
    return today;
  }
  return sliceMonth(days, month).find((day) => day.isBleeding)?.date ?? `${month}-01`;
}
