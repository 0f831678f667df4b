import {Screen} from '../../components/Screen';
import {useAppState} from '../../hooks/useApp';
import {useIsLargeText} from '../../hooks/useDisplay';
import {selectLatestPeriod} from '../../store/selectors';
import {EmptyCard} from './EmptyCard';
import {HomeActions} from './HomeActions';
import {HomeHeader} from './HomeHeader';
import {HomeMenu} from './HomeMenu';
import {IntermenstrualCard} from './IntermenstrualCard';
import {OfferCard} from './OfferCard';
import {PeriodChartCard} from './PeriodChartCard';
import {PeriodPrompts} from './PeriodPrompts';
import {QuickLog} from './QuickLog';
import {SummaryCard} from './SummaryCard';
import {useReminderPress} from './useReminderPress';
import {WarningCard} from './WarningCard';

export function HomeScreen() {
  const isLargeText = useIsLargeText();
  const period = useAppState(selectLatestPeriod);
  const isBleeding = period?.state === 'open';

  useReminderPress();

  const footer = (
    <>
      {isBleeding && !isLargeText && <QuickLog />}
      <HomeActions />
    </>
  );

  return (
    <Screen isFooterRaised header={<HomeHeader />} footer={footer}>
      <SummaryCard period={period} />
      <WarningCard />
      {isBleeding && period.isIntermenstrual && <IntermenstrualCard period={period} />}
      {isBleeding && isLargeText && <QuickLog />}
      <PeriodPrompts />
      <OfferCard />
      {period?.method ? <PeriodChartCard period={period} /> : <EmptyCard period={period} />}
      <HomeMenu isBleeding={isBleeding} />
    </Screen>
  );
}
