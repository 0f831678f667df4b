import {describeCupReadings, describeEntry, getEntryName} from '../../i18n/diaryDescriptions';

/** Returns `{title, rows}` for one of a model's `appendixDays`. A row is `[name, details, volume]`. */
export function describeAppendixDay(day, localization) {
  const {t, formatDate, formatVolume} = localization;
  const rows = day.entries.map((entry) => [
    getEntryName(entry, localization),
    describeEntry(entry, localization),
    formatVolume(entry.totalHundredths),
  ]);
  if (day.bleedingStatus) {
    rows.push([t(`statuses.${day.bleedingStatus}`), '', '']);
  }
  if (day.cupFluidMl) {
    rows.push([t('day.cupName'), describeCupReadings(day, localization), '']);
  }
  return {title: formatDate(day.date, 'shortWithYear'), rows};
}
