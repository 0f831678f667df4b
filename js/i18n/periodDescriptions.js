// Wording of period figures, shared by the screens and the report.
import {joinDetails} from './joinDetails';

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

export function describeLostMonths(lostMonths, {t, formatDate, formatList}) {
  const months = formatList(lostMonths.map((month) => formatDate(`${month}-01`, 'monthWithYear')));
  return months && t('report.lostMonthsNote', {months});
}
