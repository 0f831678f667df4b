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

export function selectDiary({days, periods, profile, today}) {
  return {days, periods, profile, today};
}
