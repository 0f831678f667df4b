import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useFontScale';
import {SPACING} from '../theme/tokens';

/** Lays figures out in `columnCount` columns, or in one at large text sizes. */
export function FigureRow({columnCount = 2, children}) {
  const isLargeText = useIsLargeText();
  const minWidth = isLargeText ? '100%' : `${Math.floor(100 / columnCount)}%`;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((figure) => (
        <View key={figure.key} style={[styles.cell, {minWidth}]}>
          {figure}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md},
  cell: {maxWidth: '100%', paddingRight: SPACING.xs},
});
