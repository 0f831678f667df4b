// Wording of diary data that the screens and the report share.

import {getLocalDate, getLocalTime} from '../domain/dates';
import {COEFFICIENT_TABLE} from '../domain/estimates';

export const SYMPTOM_FIELDS = ['isVeryTired', 'isDizzy', 'hasMissedPlans'];

export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

/** Returns the i18next options that select the "provisional" variant of a string while the table is not validated. */
export function getCoefficientContext({isProvisional} = COEFFICIENT_TABLE) {
  return {context: isProvisional ? 'provisional' : undefined};
}

export function getEntryName(entry, {t}) {
  return entry.method === 'diary' ? t(`intensities.${entry.intensity}`) : t(`products.${entry.size}`);
}

export function describeEntry(entry, {t, formatTime}) {
  const isChange = entry.method === 'pictogram';
  return joinDetails([
    isChange ? formatTime(getLocalTime(entry.changedAt)) : t('methods.diary'),
    isChange && t(`fillLevels.${entry.fillLevel}`),
    entry.clots && t('common.clot'),
    entry.flooding && t('common.leak'),
  ]);
}

export function describeSymptoms(record, {t}) {
  return joinDetails([
    record.pain && t(`day.painSummary.${record.pain}`),
    ...SYMPTOM_FIELDS.map((field) => record[field] && t(`day.${field}`)),
  ]);
}

export function describeCupReadings({cupFluidMl}, {t}) {
  return cupFluidMl ? t('day.cupSummary', {readings: cupFluidMl.join(' + ')}) : '';
}

export function describeProductTypes(productTypes, {t, formatList}) {
  return formatList(productTypes.map((productType) => t(`profile.productsInSentence.${productType}`)));
}

export function describeTreatmentDates({startDate, endDate}, {t, formatDate, formatDateRange}) {
  return endDate
    ? formatDateRange(startDate, endDate)
    : t('treatment.since', {date: formatDate(startDate, 'shortWithYear')});
}

export function describeError(error, {t}) {
  return t([`errors.${error.code}`, 'errors.unexpected']);
}

/** Names the content of a stored document, such as 'month/2027-01'. `documentName` is null if it is unknown. */
export function describeDocument(documentName, {t, formatDate}) {
  const [type, key] = (documentName ?? 'unknown').split('/');
  return type === 'month'
    ? t('documents.month', {month: formatDate(`${key}-01`, 'monthWithYear')})
    : t(`documents.${type}`);
}

export function formatPbacScore({products, isLowerBound}) {
  return `${isLowerBound ? '≥' : ''}${products.pbacScore}`;
}

/** Explains how to read the totals of `periodSummaries`. */
export function describeTotalNotes(periodSummaries, {t}) {
  const hasMissingDays = periodSummaries.some((period) => period.method && period.loggedDayCount < period.lengthDays);
  const hasUncountedCup = periodSummaries.some((period) => period.products && period.cup);
  const notes = [
    hasMissingDays && t('report.lowerBoundNote'),
    hasUncountedCup && t('report.cupLowerBoundNote'),
    t('report.thresholdNote'),
  ];
  return notes.filter(Boolean).join(' ');
}

export function describePeriodSummary({lengthDays, method, isOngoing, isIntermenstrual}, {t}) {
  return joinDetails([
    t('common.dayCount', {count: lengthDays}),
    method && t(`methods.${method}`),
    isOngoing && t('report.ongoing'),
    isIntermenstrual && t('report.intermenstrual'),
  ]);
}

export function describeLastBackup(lastBackupAt, {t, formatDate}) {
  return lastBackupAt
    ? t('backup.last', {date: formatDate(getLocalDate(lastBackupAt), 'longWithYear')})
    : t('backup.never');
}

export function describeLostMonths(lostMonths, {t, formatDate, formatList}) {
  const months = formatList(lostMonths.map((month) => formatDate(`${month}-01`, 'monthWithYear')));
  return months && t('report.lostMonthsNote', {months});
}
