import {StyleSheet, View} from 'react-native';
import {FigureRow} from '../../components/FigureRow';
import {Text} from '../../components/Text';
import {VolumeFigure} from '../../components/VolumeFigure';
import {getExpectedStartDate, isRegularPeriod} from '../../domain/cycles';
import {getDay} from '../../domain/days';
import {markTruncatedPeriods} from '../../domain/lostMonths';
import {findLatestPeriod, getPeriodDayNumber} from '../../domain/periods';
import {getKnownDayTotal, getKnownPeriodTotal} from '../../domain/periodSummary';
import {useAppState} from '../../hooks/useApp';
import {useDiary} from '../../hooks/useDiary';
import {useIsLargeText, useIsNarrow} from '../../hooks/useDisplay';
import {useLocalization} from '../../hooks/useLocalization';
import {RADIUS, SPACING} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {TotalDrop} from './TotalDrop';

const FIGURE_COLORS = {color: 'onSummary', labelColor: 'summaryCaption'};

function describeStatus(period, {periods, profile, today}, {t, formatDate}) {
  if (period?.state === 'open') {
    return t('home.started', {date: formatDate(period.startDate, 'weekdayLong')});
  }
  const expectedDate = getExpectedStartDate(periods, profile);
  if (expectedDate && expectedDate >= today) {
    return t('home.nextPeriod', {date: formatDate(expectedDate, 'short')});
  }
  const lastPeriod = findLatestPeriod(periods.filter(isRegularPeriod), today);
  return lastPeriod ? t('home.lastEnded', {date: formatDate(lastPeriod.endDate, 'short')}) : t('home.startAnyTime');
}

function getTotalLabelKey(period) {
  if (period?.isIntermenstrual) {
    return 'home.betweenPeriods';
  }
  return period?.state === 'closed' ? 'home.lastPeriod' : 'home.thisPeriod';
}

/** `period` is the latest one, if there is any. */
export function SummaryCard({period}) {
  const localization = useLocalization();
  const {t} = localization;
  const {colors} = useAppTheme();
  const isLargeText = useIsLargeText();
  const idleVariant = useIsNarrow() ? 'headline' : 'hero';
  const diary = useDiary();
  const lostMonths = useAppState((state) => state.lostMonths);
  const markedPeriod = period && markTruncatedPeriods([period], lostMonths)[0];
  const isBleeding = period?.state === 'open';
  const day = getDay(diary.days, diary.today);

  return (
    <View style={[styles.card, {backgroundColor: colors.summary}]}>
      <View style={styles.texts}>
        <View>
          <Text role="heading" aria-level={2} variant={isBleeding ? 'display' : idleVariant} color="onSummary">
            {isBleeding
              ? t('common.dayNumber', {number: getPeriodDayNumber(period, diary.today)})
              : t('home.notBleeding')}
          </Text>
          <Text variant="caption" color="summaryCaption">
            {describeStatus(period, diary, localization)}
          </Text>
        </View>
        <FigureRow>
          <VolumeFigure
            label={t('common.today')}
            totalHundredths={isBleeding || day.isBleeding ? getKnownDayTotal(day) : 0}
            {...FIGURE_COLORS}
          />
          <VolumeFigure
            label={t(getTotalLabelKey(period))}
            totalHundredths={period ? getKnownPeriodTotal(period) : 0}
            isLowerBound={markedPeriod?.isLowerBound}
            {...FIGURE_COLORS}
          />
        </FigureRow>
      </View>
      {!isLargeText && <TotalDrop totalMl={isBleeding ? period.totalMl : 0} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: 20, borderRadius: RADIUS.card},
  texts: {flex: 1, gap: SPACING.md},
});
