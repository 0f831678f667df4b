import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {buildMonthGrid} from '../../domain/calendar';
import {getMonth} from '../../domain/dates';
import {useDiary} from '../../hooks/useDiary';
import {useLocalization} from '../../hooks/useLocalization';
import {SPACING} from '../../theme/tokens';
import {DayCell} from './DayCell';
import {Legend} from './Legend';
import {MonthHeader} from './MonthHeader';

export function MonthCard({selectedDate, onSelectDate}) {
  const {formatDate, firstWeekday} = useLocalization();
  const diary = useDiary();
  const month = getMonth(selectedDate);
  const weeks = useMemo(() => buildMonthGrid(diary, month, firstWeekday), [diary, month, firstWeekday]);
  // The second week of a month is always complete.
  const weekdayInitials = weeks[1].map((cell) => formatDate(cell.date, 'weekday')[0]);

  function renderCell(cell, columnIndex) {
    return (
      <View key={columnIndex} style={styles.column}>
        {cell && (
          <DayCell cell={cell} today={diary.today} isSelected={cell.date === selectedDate} onSelect={onSelectDate} />
        )}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <MonthHeader selectedDate={selectedDate} onSelectDate={onSelectDate} />
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weekdayInitials.map((initial, columnIndex) => (
          <Text key={columnIndex} variant="caption" color="mutedText" align="center" style={styles.column}>
            {initial}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map(renderCell)}
        </View>
      ))}
      <Legend cellTypes={weeks.flat().map((cell) => cell?.type)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingHorizontal: 6, paddingTop: SPACING.xs, paddingBottom: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center'},
  weekdays: {marginBottom: SPACING.xs},
  column: {flex: 1},
});
