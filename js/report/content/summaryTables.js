import {sumValues} from '../../domain/numbers';
import {IMPACT_TYPES} from '../../domain/periodSummary';
import {INTENSITIES} from '../../domain/vocabulary';
import {formatValueRange, NO_VALUE} from '../../i18n/localization';
import {formatPeriodDates, formatReportDate} from './periodLabels';

const MAX_IMPACT_COLUMN_COUNT = 4;

function formatDayRange(range, t) {
  return range ? t('report.dayRange', {range: formatValueRange(range), count: range.max}) : NO_VALUE;
}

function describePatternTable(model, localization) {
  const {t} = localization;
  const {cycleDays, durationDays, cycleVariationDays, excludedIntervals} = model.pattern;
  const intermenstrualPeriods = model.periods.filter((period) => period.isIntermenstrual);
  const intermenstrualDayCount =
    model.spottingDates.length + sumValues(intermenstrualPeriods.map((period) => period.bleedingDayCount));
  const recordedValues = {
    frequency: formatDayRange(cycleDays, t),
    duration: formatDayRange(durationDays, t),
    variation: cycleVariationDays === null ? NO_VALUE : t('common.dayCount', {count: cycleVariationDays}),
    between:
      intermenstrualDayCount === 0 ? t('report.noneLogged') : t('common.dayCount', {count: intermenstrualDayCount}),
  };
  const notes = excludedIntervals.map(({type, fromDate, toDate, lengthDays}) =>
    t(`report.intervals.${type}`, {
      from: formatReportDate(fromDate, model, localization),
      to: formatReportDate(toDate, model, localization),
      lengthDays,
    }),
  );
  return {
    title: t('report.pattern'),
    columns: ['', t('report.recorded'), t('report.reference')],
    rows: Object.entries(recordedValues).map(([name, value]) => [
      t(`report.patternRows.${name}`),
      value,
      t(`report.figoLimits.${name}`),
    ]),
    note: notes.join(' '),
  };
}

/** A few periods are columns. More become rows, so that the table fits the page. */
function describeImpactTable(model, localization) {
  const {t, formatDate} = localization;
  const groups = model.periods.map((period) => ({
    shortLabel: formatDate(period.startDate, 'short'),
    label: formatPeriodDates(period, model, localization),
    impact: period.impact,
  }));
  if (Object.values(model.otherDaysImpact).some(Boolean)) {
    groups.push({shortLabel: t('report.otherDays'), label: t('report.otherDays'), impact: model.otherDaysImpact});
  }
  const types = IMPACT_TYPES.filter((type) => groups.some((group) => group.impact[type] > 0));
  if (types.length === 0) {
    return null;
  }
  if (groups.length <= MAX_IMPACT_COLUMN_COUNT) {
    return {
      title: t('report.impact'),
      columns: ['', ...groups.map((group) => group.shortLabel)],
      rows: types.map((type) => [t(`report.impactRows.${type}`), ...groups.map((group) => String(group.impact[type]))]),
    };
  }
  return {
    title: t('report.impact'),
    columns: ['', ...types.map((type) => t(`report.impactRows.${type}`))],
    rows: groups.map((group) => [group.label, ...types.map((type) => String(group.impact[type]))]),
    isWide: true,
  };
}

function describeRatingTable(model, localization) {
  const {t} = localization;
  return {
    title: t('report.ratings'),
    columns: ['', ...INTENSITIES.map((intensity) => t(`intensities.${intensity}`))],
    rows: model.periods
      .filter((period) => period.ratings)
      .map((period) => [
        formatPeriodDates(period, model, localization),
        ...period.ratings.map((rating) => String(rating.dayCount)),
      ]),
  };
}

function describeCupTable(model, localization) {
  const {t} = localization;
  return {
    title: t('report.cup'),
    columns: ['', t('report.cupReadings'), t('report.cupFluid')],
    rows: model.periods
      .filter((period) => period.cup)
      .map((period) => [
        formatPeriodDates(period, model, localization),
        String(period.cup.readingCount),
        `${period.cup.fluidMl} mL`,
      ]),
    note: t('report.cupNote'),
  };
}

/** Lists the tables that have content, each as `{title, columns, rows, note, isWide}`. */
export function describeSummaryTables(model, localization) {
  return [describePatternTable, describeRatingTable, describeCupTable, describeImpactTable]
    .map((describeTable) => describeTable(model, localization))
    .filter((table) => table?.rows.length > 0);
}
