import {BarChart} from '../../components/BarChart';
import {Card} from '../../components/Card';
import {describeDayBar} from '../../components/DailyChart';
import {addDays, findLatestDate, listDates} from '../../domain/dates';
import {getDay} from '../../domain/days';
import {getKnownDayTotal} from '../../domain/periodSummary';
import {useDiary} from '../../hooks/useDiary';
import {useLocalization} from '../../hooks/useLocalization';

const MIN_DAY_COUNT = 7;

export function PeriodChartCard({period}) {
  const localization = useLocalization();
  const {t, formatDate, formatDateRange} = localization;
  const {days, today} = useDiary();
  const isOpen = period.state === 'open';
  const lastDate =
    period.endDate ?? findLatestDate([period.lastBleedingDate, today, addDays(period.startDate, MIN_DAY_COUNT - 1)]);
  const dates = listDates(period.startDate, lastDate);
  const dailyTotals = dates.map((date) => ({date, totalHundredths: getKnownDayTotal(getDay(days, date))}));

  function describeDay(day) {
    const label = day.date === today ? t('common.today') : formatDate(day.date, 'weekdayAbbreviation');
    if (day.date > today && day.totalHundredths === null) {
      return {label, accessibleName: formatDate(day.date, 'weekdayLong')};
    }
    return {...describeDayBar(day, localization), label, isEmphasized: day.date === today};
  }

  return (
    <Card
      title={isOpen ? t('home.dayByDay') : formatDateRange(period.startDate, period.endDate, {hasYear: false})}
      caption={t('common.estimatedMl')}
    >
      <BarChart
        items={dailyTotals}
        describeItem={describeDay}
        plotHeight={68}
        minColumnWidth={36}
        minColumnCount={MIN_DAY_COUNT}
        visibleIndex={dates.indexOf(today)}
      />
    </Card>
  );
}
