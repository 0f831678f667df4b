import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {useLocalization} from '../../hooks/useLocalization';
import {SPACING} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {getMarkStyle, getOutlineStyle} from './dayMarks';

const MARKED_TYPES = ['unmeasured', 'spotting', 'none', 'expected'];

/** Explains the bands, and those marks that occur in `cellTypes`. */
export function Legend({cellTypes}) {
  const {t} = useLocalization();
  const {colors} = useAppTheme();
  const bands = colors.bands.map((backgroundColor, index) => ({
    label: t(`calendar.bands.${index}`),
    style: [styles.swatch, {backgroundColor}],
  }));
  const marks = MARKED_TYPES.filter((type) => cellTypes.includes(type)).map((type) => ({
    label: t(`statuses.${type}`),
    style: getMarkStyle(type, colors) ?? [styles.swatch, getOutlineStyle(type, colors)],
  }));

  return (
    <View aria-hidden style={styles.legend}>
      {[...bands, ...marks].map(({label, style}) => (
        <View key={label} style={styles.item}>
          <View style={style} />
          <Text variant="caption" color="mutedText" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 10,
    rowGap: SPACING.xs,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  item: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%'},
  swatch: {width: 13, height: 13, borderRadius: 4},
  label: {flexShrink: 1},
});
