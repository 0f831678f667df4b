import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText, useIsNarrow} from '../hooks/useDisplay';
import {GRID_WIDTH_PERCENT, SPACING} from '../theme/tokens';

/** Lays figures out in `columnCount` columns: in two on a narrow screen, and in one at large text sizes. */
export function FigureRow({columnCount = 2, children}) {
  const isLargeText = useIsLargeText();
  const effectiveColumnCount = useIsNarrow() ? 2 : columnCount;
  const width = isLargeText ? '100%' : `${GRID_WIDTH_PERCENT / effectiveColumnCount}%`;
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((figure) => (
        <View key={figure.key} style={{width}}>
          {figure}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: SPACING.md},
});
