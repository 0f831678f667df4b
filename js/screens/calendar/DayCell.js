import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {getBandIndex} from '../../domain/calendar';
import {useIsNarrow} from '../../hooks/useDisplay';
import {useLocalization} from '../../hooks/useLocalization';
import {formatAmount} from '../../i18n/localization';
import {FONTS} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {getMarkStyle, getOutlineStyle} from './dayMarks';

const FIRST_UPPER_BAND_INDEX = 2;
// The largest at which two digits fit a seventh of the screen.
const MAX_CELL_TEXT_SCALE = 2;

function describeCell({date, type, totalHundredths}, {isToday, isSelected}, {t, formatDate, describeVolume}) {
  const parts = [
    formatDate(date, 'weekdayLong'),
    type === 'measured' && describeVolume(totalHundredths),
    type !== 'measured' && type !== 'empty' && t(`statuses.${type}`),
    isToday && t('common.today'),
    isSelected && t('calendar.selected'),
  ];
  return parts.filter(Boolean).join(', ');
}

export const DayCell = memo(function DayCellView({cell, today, isSelected, onSelect}) {
  const localization = useLocalization();
  const {colors} = useAppTheme();
  const isNarrow = useIsNarrow();
  const {date, type, totalHundredths} = cell;
  const isMeasured = type === 'measured';
  const isToday = date === today;
  const isFuture = date > today && !isMeasured;
  const bandIndex = getBandIndex(totalHundredths);
  const color = bandIndex >= FIRST_UPPER_BAND_INDEX ? 'onUpperBands' : 'text';
  const amount = formatAmount(totalHundredths);

  return (
    <Touchable
      aria-label={describeCell(cell, {isToday, isSelected}, localization)}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.fill,
          isToday && {backgroundColor: colors.selected},
          isMeasured && {backgroundColor: colors.bands[bandIndex]},
          getOutlineStyle(type, colors),
        ]}
      />
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.ring, {borderColor: colors.primary}]} />}
      <Text
        maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE}
        variant="label"
        color={isFuture ? 'mutedText' : color}
        style={[styles.number, isFuture && styles.futureNumber]}
      >
        {Number(date.slice(-2))}
      </Text>
      {isMeasured ? (
        <Text maxFontSizeMultiplier={MAX_CELL_TEXT_SCALE} variant="microLabel" color={color} style={styles.amount}>
          {isNarrow || amount.length > 2 ? amount : `${amount}\u202FmL`}
        </Text>
      ) : (
        <View style={getMarkStyle(type, colors)} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {minHeight: 52, alignItems: 'center', justifyContent: 'center', paddingVertical: 6, borderRadius: 15},
  fill: {position: 'absolute', top: 3, bottom: 3, left: 3, right: 3, borderRadius: 12},
  ring: {borderRadius: 15, borderWidth: 2},
  number: {fontSize: 15, lineHeight: 19},
  futureNumber: {fontFamily: FONTS.regular},
  amount: {fontSize: 11, lineHeight: 13},
});
