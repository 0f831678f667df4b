import {addDays, getLocalDate} from '../domain/dates';
import {sliceDays} from '../domain/days';
import {COEFFICIENT_TABLE, estimateEntryHundredths} from '../domain/estimates';
import {filterLostMonths, markTruncatedPeriods} from '../domain/lostMonths';
import {getLastCoveredDate, MAX_CONTINUATION_DAYS} from '../domain/periods';
import {countImpactDays, summarizePeriod} from '../domain/periodSummary';
import {resolveReportRange} from '../domain/reportRange';
import {summarizePattern} from '../domain/statistics';
import {compareTreatment} from '../domain/treatments';
import {validatePastDate, validateTextLength} from '../domain/validation';
import {MAX_NAME_LENGTH, MAX_TEXT_LENGTH} from '../domain/vocabulary';

/** The "before" mean can use periods from before the range. Nothing after the range is used. */
function listTreatments({treatments, periods}, rangeStart, rangeEnd) {
  const periodsUntilEnd = periods.filter((period) => period.startDate <= rangeEnd);
  return treatments
    .filter(({startDate, endDate}) => startDate <= rangeEnd && (endDate === null || endDate >= rangeStart))
    .map((treatment) => ({...treatment, comparisons: compareTreatment(treatment, periodsUntilEnd)}));
}

/** Returns the figures of `range`. Trends, the report preview and the PDF all show these. */
export function analyzeRange({days, periods: storedPeriods, treatments, today, lostMonths = []}, range) {
  const allPeriods = markTruncatedPeriods(storedPeriods, lostMonths);
  const {rangeStart, rangeEnd, periods} = resolveReportRange({days, periods: allPeriods, today}, range);
  const rangeDays = sliceDays(days, rangeStart, rangeEnd);
  // Spotting and symptoms since the last entry of an open period belong to that period.
  const coveredDays = periods.map((period) =>
    sliceDays(rangeDays, period.startDate, getLastCoveredDate(period, today)),
  );
  const periodDays = new Set(coveredDays.flat());
  const otherDays = rangeDays.filter((day) => !periodDays.has(day));
  return {
    rangeStart,
    rangeEnd,
    lostMonths: filterLostMonths(
      lostMonths,
      addDays(rangeStart, -MAX_CONTINUATION_DAYS),
      addDays(rangeEnd, MAX_CONTINUATION_DAYS),
    ),
    periods: periods.map((period, index) => ({
      ...summarizePeriod(period),
      impact: countImpactDays(coveredDays[index]),
    })),
    pattern: summarizePattern(periods, lostMonths),
    spottingDates: otherDays.filter((day) => day.record.bleedingStatus === 'spotting').map((day) => day.date),
    otherDaysImpact: countImpactDays(otherDays),
    treatments: listTreatments({treatments, periods: allPeriods}, rangeStart, rangeEnd),
  };
}

/** Copies named fields only, so that a day's note cannot reach the appendix. */
function createAppendixDay({date, entries, record}) {
  const {bleedingStatus, cupFluidMl} = record;
  const estimatedEntries = entries.map((entry) => ({...entry, totalHundredths: estimateEntryHundredths(entry)}));
  return {date, entries: estimatedEntries, bleedingStatus: bleedingStatus ?? null, cupFluidMl: cupFluidMl ?? null};
}

/** Returns the content of a report as plain JSON. A saved report stores it, so its shape is part of the data format. */
export function buildReportModel(diary, options) {
  const {range, createdAt, name = '', birthDate = null, note = '', hasAppendix, hasDayNotes} = options;
  validateTextLength(name.trim(), MAX_NAME_LENGTH);
  validateTextLength(note.trim(), MAX_TEXT_LENGTH);
  if (birthDate) {
    validatePastDate(birthDate, getLocalDate(createdAt));
  }
  const figures = analyzeRange(diary, range);
  const days = sliceDays(diary.days, figures.rangeStart, figures.rangeEnd);
  const appendixDays = hasAppendix ? days.filter((day) => day.isBleeding || day.record.bleedingStatus) : [];
  const noteDays = hasDayNotes ? days.filter((day) => day.record.note) : [];
  const {cycleLengthDays, periodLengthDays, productTypes} = diary.profile;
  return {
    ...figures,
    createdAt,
    coefficients: COEFFICIENT_TABLE,
    profile: {cycleLengthDays, periodLengthDays, productTypes},
    patient: {name: name.trim(), birthDate, note: note.trim()},
    appendixDays: appendixDays.map(createAppendixDay),
    dayNotes: noteDays.map((day) => ({date: day.date, note: day.record.note})),
  };
}

/** Returns what the list of saved reports shows. */
export function summarizeReport({rangeStart, rangeEnd, createdAt, periods}) {
  return {
    rangeStart,
    rangeEnd,
    createdAt,
    periods: periods.map(({id, totalHundredths, isLowerBound, isFlagged}) => ({
      id,
      totalHundredths,
      isLowerBound,
      isFlagged,
    })),
  };
}
