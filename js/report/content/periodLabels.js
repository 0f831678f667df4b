import {getYear} from '../../domain/dates';

function isMultiYear({rangeStart, rangeEnd}) {
  return getYear(rangeStart) !== getYear(rangeEnd);
}

/** Formats `date`, with its year only if the report spans several. */
export function formatReportDate(date, model, {formatDate}) {
  return formatDate(date, isMultiYear(model) ? 'shortWithYear' : 'short');
}

export function formatPeriodDates(period, model, {formatDateRange}) {
  return formatDateRange(period.startDate, period.lastBleedingDate, {hasYear: isMultiYear(model)});
}

export function formatPeriodLabel(period, model, localization) {
  const {t} = localization;
  const dates = formatPeriodDates(period, model, localization);
  const remarks = [period.isOngoing && t('report.ongoing'), period.isIntermenstrual && t('report.intermenstrual')];
  return remarks.some(Boolean) ? `${dates} (${remarks.filter(Boolean).join(', ')})` : dates;
}
