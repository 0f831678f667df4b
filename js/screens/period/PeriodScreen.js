import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {DailyChart} from '../../components/DailyChart';
import {Heading} from '../../components/Heading';
import {Paragraph} from '../../components/Paragraph';
import {Screen} from '../../components/Screen';
import {markTruncatedPeriods} from '../../domain/lostMonths';
import {findContainingPeriod} from '../../domain/periods';
import {summarizePeriod} from '../../domain/periodSummary';
import {useAppState} from '../../hooks/useApp';
import {useLocalization} from '../../hooks/useLocalization';
import {describePeriodSummary} from '../../i18n/periodDescriptions';
import {PeriodActions} from './PeriodActions';
import {PeriodFigures} from './PeriodFigures';

/** Shows the period that contains the `date` parameter. A date, unlike a period's id, survives a join. */
export function PeriodScreen({route}) {
  const localization = useLocalization();
  const {t, formatDateRange} = localization;
  const period = useAppState((state) => findContainingPeriod(state.periods, route.params.date));
  const lostMonths = useAppState((state) => state.lostMonths);

  // `period` is undefined while the screen closes after a deletion.
  if (!period) {
    return <Screen title={t('period.title')} />;
  }
  const [markedPeriod] = markTruncatedPeriods([period], lostMonths);
  const summary = summarizePeriod(markedPeriod);
  return (
    <Screen title={t('period.title')}>
      <Heading variant="headline">{formatDateRange(period.startDate, period.lastBleedingDate)}</Heading>
      <Paragraph>{describePeriodSummary(summary, localization)}</Paragraph>
      {period.isFlagged && <Banner message={t('report.flag')} />}
      {period.method && (
        <Card title={t('home.dayByDay')} caption={t('common.estimatedMl')}>
          <DailyChart dailyTotals={summary.dailyTotals} />
        </Card>
      )}
      <PeriodFigures summary={summary} />
      <PeriodActions period={period} />
    </Screen>
  );
}
