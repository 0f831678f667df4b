import {addDays, getLocalDate, getLocalTime} from './dates';
import {getDay, sliceDays} from './days';
import {findOpenPeriod} from './periods';

const FULLY_SOAKED_FILL_LEVEL = 5;
const VERY_HEAVY_INTENSITY = 4;
const MIN_SOAKED_CHANGE_COUNT = 3;
const SOAKED_WINDOW_MS = 3 * 60 * 60 * 1000;

function countRecentSoakedChanges(days, now) {
  const today = getLocalDate(now);
  // An entry keeps the date of its own time zone, which can be tomorrow after travelling west.
  const entries = sliceDays(days, addDays(today, -1), addDays(today, 1)).flatMap((day) => day.entries);
  const soakedEntries = entries.filter((entry) => {
    const ageMs = Date.parse(now) - Date.parse(entry.changedAt);
    return entry.fillLevel === FULLY_SOAKED_FILL_LEVEL && ageMs >= 0 && ageMs <= SOAKED_WINDOW_MS;
  });
  return new Set(soakedEntries.map((entry) => getLocalTime(entry.changedAt))).size;
}

/** Returns why Home points to "When to get help now": 'dizziness', 'soaking', 'very_heavy' or null. */
export function findWarningSign({days, periods}, now) {
  const day = getDay(days, getLocalDate(now));
  // During a period, today's entry may simply not have been made yet.
  const isBleeding = day.isBleeding || (findOpenPeriod(periods) !== undefined && day.record.bleedingStatus !== 'none');
  if (isBleeding && day.record.isDizzy) {
    return 'dizziness';
  }
  if (countRecentSoakedChanges(days, now) >= MIN_SOAKED_CHANGE_COUNT) {
    return 'soaking';
  }
  return day.entries.some((entry) => entry.intensity === VERY_HEAVY_INTENSITY) ? 'very_heavy' : null;
}
