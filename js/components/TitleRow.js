import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/tokens';
import {Text} from './Text';

/** A heading with an optional `caption`, which moves to a second line when it does not fit beside it. */
export function TitleRow({title, caption, variant = 'title', style}) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" aria-level={2} variant={variant} style={styles.text}>
        {title}
      </Text>
      {caption ? (
        <Text variant="caption" color="mutedText" style={styles.text}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: {flexShrink: 1},
});
