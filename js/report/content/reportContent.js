import {getScaleMaximum} from '../../domain/chartGeometry';
import {isRegularPeriod} from '../../domain/cycles';
import {getLocalDate} from '../../domain/dates';
import {formatAmount, formatValueRange} from '../../i18n/localization';
import {formatReportDate} from './periodLabels';
import {describePeriod, describePeriodTable} from './periodTable';
import {describeSummaryTables} from './summaryTables';
import {describeMethod, describeTextSections} from './textSections';

function describeDayRange(label, range, t) {
  return range && {label, value: formatValueRange(range), unit: t('common.dayUnit', {count: range.max})};
}

function describeFigures({pattern}, {t}) {
  const {highest, flaggedCount, estimatedCount, durationDays, cycleDays} = pattern;
  return [
    highest && {
      label: t('report.highest'),
      value: formatAmount(highest.totalHundredths, highest.isLowerBound),
      unit: 'mL',
    },
    highest && {
      label: t('report.flaggedPeriods'),
      value: String(flaggedCount),
      unit: t('report.ofTotal', {total: estimatedCount}),
    },
    describeDayRange(t('report.patternRows.duration'), durationDays, t),
    describeDayRange(t('report.cycleLength'), cycleDays, t),
  ].filter(Boolean);
}

function describeStarts(stringKey, periods, model, localization) {
  const dates = periods.map((period) => formatReportDate(period.startDate, model, localization));
  return dates.length > 0 && localization.t(stringKey, {count: dates.length, dates: localization.formatList(dates)});
}

function describeFlag(model, localization) {
  const {t} = localization;
  const flaggedPeriods = model.periods.filter((period) => period.isFlagged);
  if (flaggedPeriods.length === 0) {
    return null;
  }
  const intermenstrualPeriods = flaggedPeriods.filter((period) => period.isIntermenstrual);
  const sentences = [
    describeStarts('report.flaggedStarts', flaggedPeriods.filter(isRegularPeriod), model, localization),
    describeStarts('report.flaggedIntermenstrual', intermenstrualPeriods, model, localization),
    model.coefficients.isProvisional && t('report.provisionalNote'),
  ];
  return {title: t('report.flag'), text: sentences.filter(Boolean).join(' ')};
}

function describeCharts(model, localization, periodDescriptions) {
  const periods = model.periods
    .map((period, index) => ({...period, title: periodDescriptions[index].dates}))
    .filter((period) => period.method !== null);
  return {
    title: localization.t('report.charts'),
    hint: localization.t('report.chartsHint'),
    scaleMaximum: getScaleMaximum(periods.map((period) => period.peakHundredths)),
    items: periods.map(({title, dailyTotals}) => ({title, dailyTotals})),
  };
}

/**
 * Turns a report model into the text that both the PDF and the preview lay out.
 * `periodDescriptions` takes most of the time, so an asynchronous caller computes it in chunks and passes it in.
 */
export function describeReport(
  model,
  localization,
  periodDescriptions = model.periods.map((period) => describePeriod(period, model, localization)),
) {
  const {t, formatDate, formatDateRange} = localization;
  const {name, birthDate} = model.patient;
  return {
    title: t('report.title'),
    subtitle: t('report.subtitle', {
      range: formatDateRange(model.rangeStart, model.rangeEnd),
      date: formatDate(getLocalDate(model.createdAt), 'shortWithYear'),
    }),
    patientFields: [
      {label: t('report.name'), value: name},
      {label: t('report.birthDate'), value: birthDate ? formatDate(birthDate, 'shortWithYear') : ''},
    ],
    figures: describeFigures(model, localization),
    flag: describeFlag(model, localization),
    periodTable: describePeriodTable(model, localization, periodDescriptions),
    charts: describeCharts(model, localization, periodDescriptions),
    tables: describeSummaryTables(model, localization),
    sections: describeTextSections(model, localization),
    method: describeMethod(model, localization),
  };
}
