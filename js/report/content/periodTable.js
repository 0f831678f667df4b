import {NO_VALUE} from '../../i18n/localization';
import {describeLostMonths, describeTotalNotes, formatPbacScore} from '../../i18n/periodDescriptions';
import {formatPeriodLabel} from './periodLabels';
import {emphasizeText, FLAG_SYMBOL} from './spans';

const PICTOGRAM_COLUMNS = ['pbac', 'products', 'nightChanges'];

/** Returns the cells of one row, by column name. */
export function describePeriod(period, model, localization) {
  const {t, formatVolume} = localization;
  const {products, method} = period;
  const total = formatVolume(period.totalHundredths, period.isLowerBound);
  const daysLogged = t('report.countOfTotal', {part: period.loggedDayCount, total: period.lengthDays});
  return {
    dates: formatPeriodLabel(period, model, localization),
    total: emphasizeText(period.isFlagged ? `${total} ${FLAG_SYMBOL}` : total),
    pbac: products ? formatPbacScore(period) : NO_VALUE,
    bleedingDays: String(period.bleedingDayCount),
    daysLogged: period.loggedDayCount < period.lengthDays ? emphasizeText(daysLogged) : daysLogged,
    peakDay: formatVolume(period.peakHundredths),
    products: products ? String(products.productCount) : NO_VALUE,
    clots: method ? String(period.clotCount) : NO_VALUE,
    leaks: method ? String(period.leakCount) : NO_VALUE,
    nightChanges: products ? String(products.nightChangeCount) : NO_VALUE,
    method: method ? t(`report.methods.${method}`) : NO_VALUE,
  };
}

/** `descriptions` has the result of `describePeriod` for each of `periods`. */
export function describePeriodTable({periods, lostMonths}, localization, descriptions) {
  const {t} = localization;
  const hasPictogram = periods.some((period) => period.products);
  const columnNames = Object.keys(descriptions[0]).filter((name) => hasPictogram || !PICTOGRAM_COLUMNS.includes(name));
  return {
    title: t('report.periods'),
    columns: columnNames.map((name) => t(`report.columns.${name}`)),
    rows: descriptions.map((description) => columnNames.map((name) => description[name])),
    note: `${describeLostMonths(lostMonths, localization)} ${describeTotalNotes(periods, localization)}`.trim(),
  };
}
