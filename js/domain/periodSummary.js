import {addDays, getLocalTime} from './dates';
import {sumValues} from './numbers';
import {calculatePbacScore} from './pbac';
import {isDayLogged} from './periods';
import {INTENSITIES} from './vocabulary';

const NIGHT_END_TIME = '06:00';

const IMPACT_PREDICATES = {
  missedPlans: (record) => record.hasMissedPlans,
  severePain: (record) => record.pain === 'severe',
  moderatePain: (record) => record.pain === 'moderate',
  mildPain: (record) => record.pain === 'mild',
  veryTired: (record) => record.isVeryTired,
  dizzy: (record) => record.isDizzy,
};
export const IMPACT_TYPES = Object.keys(IMPACT_PREDICATES);

/** Returns the amount of `day`, or null if it is unknown. An unknown amount is never shown as zero. */
export function getKnownDayTotal(day) {
  return isDayLogged(day) ? day.totalHundredths : null;
}

export function getKnownPeriodTotal(period) {
  return period.method === null ? null : period.totalHundredths;
}

/** Lists `{date, totalHundredths}` for every day of `period`. The total of a missing day is null. */
function listDailyTotals(period) {
  const firstDayNumber = period.days[0].dayNumber;
  const daysByIndex = new Map(period.days.map((day) => [day.dayNumber - firstDayNumber, day]));
  return Array.from({length: period.lengthDays}, (_, index) => {
    const day = daysByIndex.get(index);
    return day
      ? {date: day.date, totalHundredths: getKnownDayTotal(day)}
      : {date: addDays(period.startDate, index), totalHundredths: null};
  });
}

/** Returns the number of `days` with each of IMPACT_TYPES. */
export function countImpactDays(days) {
  const records = days.map((day) => day.record);
  return Object.fromEntries(IMPACT_TYPES.map((type) => [type, records.filter(IMPACT_PREDICATES[type]).length]));
}

function summarizeProducts(entries) {
  const nightEntries = entries.filter((entry) => getLocalTime(entry.changedAt) < NIGHT_END_TIME);
  return {
    pbacScore: calculatePbacScore(entries),
    productCount: entries.length,
    // Products worn together share a timestamp and are one change.
    nightChangeCount: new Set(nightEntries.map((entry) => entry.changedAt)).size,
  };
}

function countRatingDays(entries) {
  return INTENSITIES.map((intensity) => ({
    intensity,
    dayCount: entries.filter((entry) => entry.intensity === intensity).length,
  }));
}

function summarizeCupReadings(days) {
  const readings = days.flatMap((day) => day.record.cupFluidMl ?? []);
  return readings.length === 0 ? null : {readingCount: readings.length, fluidMl: sumValues(readings)};
}

/** Returns the figures of one period as plain JSON. A figure that does not apply is null. */
export function summarizePeriod(period) {
  const entries = period.days.flatMap((day) => day.entries);
  const hasEntries = entries.length > 0;
  return {
    id: period.id,
    startDate: period.startDate,
    lastBleedingDate: period.lastBleedingDate,
    lengthDays: period.lengthDays,
    bleedingDayCount: period.lengthDays - period.days.filter((day) => day.record.bleedingStatus === 'none').length,
    loggedDayCount: period.lengthDays - period.missingDayCount,
    method: period.method,
    isOngoing: period.state === 'open',
    isIntermenstrual: period.isIntermenstrual,
    isLowerBound: period.isLowerBound,
    isFlagged: period.isFlagged,
    totalHundredths: getKnownPeriodTotal(period),
    peakHundredths: hasEntries ? Math.max(...period.days.map((day) => day.totalHundredths)) : null,
    dailyTotals: listDailyTotals(period),
    clotCount: entries.filter((entry) => entry.clots).length,
    leakCount: entries.filter((entry) => entry.flooding).length,
    products: period.method === 'pictogram' ? summarizeProducts(entries) : null,
    ratings: period.method === 'diary' ? countRatingDays(entries) : null,
    cup: summarizeCupReadings(period.days),
  };
}
