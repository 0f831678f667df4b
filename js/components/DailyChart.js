import {useLocalization} from '../hooks/useLocalization';
import {formatAmount} from '../i18n/localization';
import {BarChart} from './BarChart';

export function describeDayBar({date, totalHundredths}, {formatDate, describeVolume}) {
  return {
    valueLabel: formatAmount(totalHundredths),
    accessibleName: `${formatDate(date, 'weekdayLong')}: ${describeVolume(totalHundredths)}`,
  };
}

/** The `dailyTotals` of a period, labelled by day of the period. */
export function DailyChart({dailyTotals, scaleMaximum}) {
  const localization = useLocalization();
  const describeDay = (day, index) => ({...describeDayBar(day, localization), label: String(index + 1)});
  return (
    <BarChart
      items={dailyTotals}
      describeItem={describeDay}
      plotHeight={88}
      minColumnWidth={28}
      minColumnCount={7}
      scaleMaximum={scaleMaximum}
    />
  );
}
