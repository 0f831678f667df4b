import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/tokens';
import {Text} from './Text';
import {Tile} from './Tile';

/** A radio group of text tiles. `options` are `{value, label}`. Tiles wrap when their labels do not fit in a row. */
export function ChoiceGroup({label, options, value, onChange, columnCount = options.length}) {
  // Short labels all stay under this width, so that their tiles come out equally wide.
  const minWidth = `${Math.floor(88 / columnCount)}%`;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Tile
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.tile, {minWidth}]}
        >
          <Text variant="smallLabel" align="center">
            {option.label}
          </Text>
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  tile: {flexGrow: 1, maxWidth: '100%', paddingHorizontal: 6, paddingVertical: SPACING.xs},
});
