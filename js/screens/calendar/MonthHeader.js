import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DatePicker} from '../../components/DatePicker';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getDefaultDate} from '../../domain/calendar';
import {addMonths, getMonth} from '../../domain/dates';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useDiary} from '../../hooks/useDiary';
import {useLocalization} from '../../hooks/useLocalization';
import {MIN_TARGET_SIZE, RADIUS} from '../../theme/tokens';

export function MonthHeader({selectedDate, onSelectDate}) {
  const {t, formatDate} = useLocalization();
  const diary = useDiary();
  const [isPicking, setIsPicking] = useState(false);
  const title = formatDate(selectedDate, 'monthWithYear');

  useAnnouncement(title);

  function changeMonth(monthCount) {
    onSelectDate(getDefaultDate(diary, addMonths(getMonth(selectedDate), monthCount)));
  }

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label={t('calendar.previousMonth')} onPress={() => changeMonth(-1)} />
      <Touchable
        aria-label={`${title}, ${t('calendar.goToDate')}`}
        onPress={() => setIsPicking(true)}
        style={styles.titleButton}
      >
        <Text variant="title" align="center" style={styles.title}>
          {title}
        </Text>
        <Icon name="menu-down" color="mutedText" size={20} />
      </Touchable>
      <IconButton icon="chevron-right" label={t('calendar.nextMonth')} onPress={() => changeMonth(1)} />
      {isPicking && (
        <DatePicker
          mode="date"
          title={t('calendar.goToDate')}
          value={selectedDate}
          onConfirm={onSelectDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center'},
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
  },
  title: {flexShrink: 1},
});
