import {getMethodForDate} from '../domain/methods';
import {findLatestPeriod, findOpenPeriod} from '../domain/periods';

export function selectOpenPeriod({periods}) {
  return findOpenPeriod(periods);
}

export function selectLatestPeriod({periods, today}) {
  return findLatestPeriod(periods, today);
}

export function selectTodayMethod({periods, today, profile}) {
  return getMethodForDate(periods, today, profile);
}

/** The input of the calendar, the statistics and the report. */
export function selectDiary({days, periods, treatments, profile, today}) {
  return {days, periods, treatments, profile, today};
}
