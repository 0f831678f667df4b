import {StyleSheet, View} from 'react-native';
import {useIsNarrow} from '../hooks/useDisplay';
import {GRID_WIDTH_PERCENT, SPACING} from '../theme/tokens';
import {Text} from './Text';
import {Tile} from './Tile';

const MAX_NARROW_COLUMN_COUNT = 3;

/** A radio group of text tiles. `options` are `{value, label}`. Tiles wrap when their labels do not fit in a row. */
export function ChoiceGroup({label, options, value, onChange, columnCount = options.length}) {
  const isNarrow = useIsNarrow();
  const effectiveColumnCount = isNarrow && columnCount > MAX_NARROW_COLUMN_COUNT ? columnCount / 2 : columnCount;
  const minWidth = `${GRID_WIDTH_PERCENT / effectiveColumnCount}%`;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <View key={option.value} style={[styles.cell, {minWidth}]}>
          <Tile
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.tile}
          >
            <Text variant="smallLabel" align="center">
              {option.label}
            </Text>
          </Tile>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs},
  cell: {flexGrow: 1, maxWidth: '100%', padding: SPACING.xs},
  tile: {padding: SPACING.xs},
});
