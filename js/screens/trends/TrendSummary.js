import {Banner} from '../../components/Banner';
import {BarChart} from '../../components/BarChart';
import {Card} from '../../components/Card';
import {DailyChart} from '../../components/DailyChart';
import {Figure} from '../../components/Figure';
import {FigureRow} from '../../components/FigureRow';
import {StateMessage} from '../../components/StateMessage';
import {Text} from '../../components/Text';
import {VolumeFigure} from '../../components/VolumeFigure';
import {isRegularPeriod} from '../../domain/cycles';
import {HEAVY_THRESHOLD_ML, HUNDREDTHS_PER_ML} from '../../domain/estimates';
import {useLocalization} from '../../hooks/useLocalization';
import {formatAmount, formatValueRange} from '../../i18n/localization';
import {describeLostMonths, describePeriodSummary} from '../../i18n/periodDescriptions';

const THRESHOLD = {value: HEAVY_THRESHOLD_ML * HUNDREDTHS_PER_ML, label: `${HEAVY_THRESHOLD_ML} mL`};

function describePeriodBar(period, localization) {
  const {t, formatDate, describeVolume} = localization;
  const {startDate, totalHundredths, isLowerBound, isOngoing} = period;
  const volume = describeVolume(totalHundredths, isLowerBound);
  return {
    valueLabel: formatAmount(totalHundredths, isLowerBound),
    label: isOngoing ? t('report.ongoing') : formatDate(startDate, 'short'),
    accessibleName: `${formatDate(startDate, 'longWithYear')}: ${volume}, ${describePeriodSummary(period, localization)}`,
  };
}

/** `figures` is the result of `analyzeRange`. */
export function TrendSummary({figures}) {
  const localization = useLocalization();
  const {t, formatDateRange} = localization;
  const {highest, flaggedCount, estimatedCount, durationDays, cycleDays} = figures.pattern;
  const periods = figures.periods.filter(isRegularPeriod);
  const isSingle = periods.length === 1;
  const hasBothMethods = new Set(periods.map((period) => period.method).filter(Boolean)).size > 1;
  const notes = [
    isSingle && t('trends.singleNote'),
    hasBothMethods && t('trends.mixedNote'),
    describeLostMonths(figures.lostMonths, localization),
    t('trends.thresholdNote'),
  ];

  if (estimatedCount === 0) {
    return <StateMessage icon="chart-bar" title={t('trends.emptyTitle')} message={t('trends.emptyMessage')} />;
  }
  return (
    <>
      <Card
        title={isSingle ? formatDateRange(periods[0].startDate, periods[0].lastBleedingDate) : t('trends.chartTitle')}
        caption={t('common.estimatedMl')}
      >
        {isSingle ? (
          <DailyChart dailyTotals={periods[0].dailyTotals} />
        ) : (
          <BarChart
            items={periods}
            describeItem={(period) => describePeriodBar(period, localization)}
            plotHeight={124}
            minColumnWidth={50}
            threshold={THRESHOLD}
            visibleIndex={periods.length - 1}
          />
        )}
        <Text variant="caption" color="mutedText">
          {notes.filter(Boolean).join(' ')}
        </Text>
      </Card>
      {figures.periods.some((period) => period.isFlagged) && (
        <Banner
          title={
            flaggedCount > 0
              ? t('trends.flaggedCount', {flaggedCount, count: estimatedCount})
              : t('report.betweenPeriods')
          }
          message={t('report.flag')}
        />
      )}
      <Card>
        <FigureRow columnCount={3}>
          <VolumeFigure label={t('trends.highest')} {...highest} />
          <Figure label={t('trends.periodDays')} value={formatValueRange(durationDays)} />
          <Figure label={t('trends.cycleDays')} value={formatValueRange(cycleDays)} />
        </FigureRow>
      </Card>
    </>
  );
}
