import {getExpectedStartDate} from './cycles';
import {addDays, createTimestamp, getLocalDate, listDates} from './dates';
import {findOpenPeriod, MAX_CONTINUATION_DAYS} from './periods';

const MAX_DAILY_REMINDER_COUNT = MAX_CONTINUATION_DAYS + 1;
export const MAX_REMINDER_COUNT = MAX_DAILY_REMINDER_COUNT + 1;

/** Lists the dates of all future reminders: each day that the open period would stay open, and the expected start. */
export function planReminderDates({periods, profile, settings}, now) {
  const dates = [];
  const openPeriod = settings.isReminderEnabled && findOpenPeriod(periods);
  if (openPeriod) {
    const lastOpenDate = addDays(openPeriod.lastBleedingDate, MAX_CONTINUATION_DAYS);
    dates.push(...listDates(getLocalDate(now), lastOpenDate).slice(0, MAX_DAILY_REMINDER_COUNT));
  }
  const expectedStartDate = settings.isExpectedStartReminderEnabled && getExpectedStartDate(periods, profile);
  if (expectedStartDate && !dates.includes(expectedStartDate)) {
    dates.push(expectedStartDate);
  }
  return dates.filter((date) => Date.parse(createTimestamp(date, settings.reminderTime)) > Date.parse(now));
}
