import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {VolumeFigure} from '../../components/VolumeFigure';
import {findLatestPeriod, getLastCoveredDate, getPeriodDayNumber} from '../../domain/periods';
import {useDiary} from '../../hooks/useDiary';
import {useLocalization} from '../../hooks/useLocalization';
import {MIN_TARGET_SIZE, RADIUS, SPACING} from '../../theme/tokens';

export function DayHeader({day}) {
  const {t, formatDate} = useLocalization();
  const navigation = useNavigation();
  const {periods, today} = useDiary();
  const period = findLatestPeriod(periods, day.date);
  const isPeriodDay = period !== undefined && day.date <= getLastCoveredDate(period, today);
  const title = formatDate(day.date, 'weekdayLong');

  if (!isPeriodDay) {
    return (
      <View style={styles.titles}>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
      </View>
    );
  }
  const dayNumber = t('common.dayNumber', {number: getPeriodDayNumber(period, day.date)});
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${t('calendar.viewPeriod')}, ${title}, ${dayNumber}`}
        onPress={() => navigation.navigate('Period', {date: period.startDate})}
        style={styles.titles}
      >
        <Text variant="title">{title}</Text>
        <Text variant="smallBody" color="mutedText">
          {`${dayNumber} · `}
          <Text variant="smallLabel" color="primary">
            {t('calendar.viewPeriod')}
          </Text>
        </Text>
      </Touchable>
      {day.entries.length > 0 && <VolumeFigure totalHundredths={day.totalHundredths} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACING.xs,
  },
  titles: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
});
