import {countDaysBetween, getYear} from '../domain/dates';
import {useAppState} from './useApp';
import {useLocalization} from './useLocalization';

/** Returns a function that names a date: "Today", "Yesterday", or the date, with its year if that is not this one. */
export function useDayName() {
  const {t, formatDate} = useLocalization();
  const today = useAppState((state) => state.today);

  return function getDayName(date) {
    if (date === today) {
      return t('common.today');
    }
    if (countDaysBetween(date, today) === 1) {
      return t('common.yesterday');
    }
    return formatDate(date, getYear(date) === getYear(today) ? 'weekdayShort' : 'shortWithYear');
  };
}
