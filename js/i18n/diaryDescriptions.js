// Wording of entries, day records, the profile and treatments.
import {getLocalTime} from '../domain/dates';
import {SYMPTOM_FIELDS} from '../domain/vocabulary';
import {joinDetails} from './joinDetails';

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
