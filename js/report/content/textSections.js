import {describeProductTypes} from '../../i18n/diaryDescriptions';
import {getCoefficientContext} from '../../i18n/getCoefficientContext';
import {formatPeriodDates, formatReportDate} from './periodLabels';
import {emphasizeText} from './spans';

function describeProfile({profile}, localization) {
  const {t} = localization;
  const {cycleLengthDays, periodLengthDays, productTypes} = profile;
  const sentences = [
    cycleLengthDays === null ? t('report.cycleUnknown') : t('report.usualCycle', {count: cycleLengthDays}),
    periodLengthDays === null ? t('report.periodUnknown') : t('report.usualPeriod', {count: periodLengthDays}),
    t('report.usesProducts', {products: describeProductTypes(productTypes, localization)}),
  ];
  return {title: t('report.profile'), paragraphs: [[sentences.join(' ')]]};
}

function describeIntermenstrualBleeding(model, localization) {
  const {t} = localization;
  const spottingDates = model.spottingDates.map((date) => formatReportDate(date, model, localization));
  const bleedingDates = model.periods
    .filter((period) => period.isIntermenstrual)
    .map((period) => formatPeriodDates(period, model, localization));
  const paragraphs = [
    spottingDates.length > 0 && [t('report.spottingOn', {dates: spottingDates.join(', ')})],
    bleedingDates.length > 0 && [t('report.bleedingOn', {dates: bleedingDates.join(', ')})],
  ];
  return {title: t('report.betweenPeriods'), paragraphs: paragraphs.filter(Boolean)};
}

function describeMean(label, mean, {t, formatVolume}) {
  if (mean === null) {
    return [` ${label}: ${t('report.noCompletedPeriod')}.`];
  }
  const volume = emphasizeText(formatVolume(mean.totalHundredths, mean.isLowerBound));
  return [` ${label}: `, volume, ` (${t('common.periodCount', {count: mean.periodCount})}).`];
}

function describeTreatment({name, startDate, endDate, comparisons}, localization) {
  const {t, formatDate, formatDateRange} = localization;
  const introduction = endDate
    ? `${name}, ${formatDateRange(startDate, endDate)}.`
    : `${name} ${t('report.treatmentSince', {date: formatDate(startDate, 'shortWithYear')})}`;
  const means = comparisons.flatMap(({method, before, during}) => [
    comparisons.length > 1 ? ` ${t(`report.methods.${method}`)} –` : '',
    ...describeMean(t('report.meanBefore'), before, localization),
    ...describeMean(t('report.meanDuring'), during, localization),
  ]);
  return [introduction, ...means];
}

/** Lists the sections that have content, each as `{title, paragraphs}`. */
export function describeTextSections(model, localization) {
  const {t} = localization;
  const {treatments, patient, dayNotes} = model;
  const describeDayNote = ({date, note}) => [emphasizeText(`${formatReportDate(date, model, localization)}: `), note];
  return [
    describeProfile(model, localization),
    describeIntermenstrualBleeding(model, localization),
    {
      title: t('report.treatment'),
      paragraphs: treatments.map((treatment) => describeTreatment(treatment, localization)),
    },
    {title: t('report.note'), paragraphs: patient.note ? [[patient.note]] : []},
    {title: t('report.dayNotes'), paragraphs: dayNotes.map(describeDayNote)},
  ].filter((section) => section.paragraphs.length > 0);
}

export function describeMethod({periods, profile, coefficients}, {t}) {
  const hasPictogram = periods.some((period) => period.method === 'pictogram');
  const hasDiary = periods.some((period) => period.method === 'diary');
  const sentences = [
    hasPictogram && t('report.pictogramMethod'),
    hasPictogram && profile.productTypes.includes('other') && t('report.otherProducts'),
    hasDiary && t('report.diaryMethod'),
    hasPictogram && hasDiary && t('report.mixedMethods'),
    t('report.coefficients', {version: coefficients.version, ...getCoefficientContext(coefficients)}),
    t('report.disclaimer'),
  ];
  return {title: t('report.columns.method'), text: sentences.filter(Boolean).join(' ')};
}
