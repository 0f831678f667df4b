import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/tokens';
import {Text} from './Text';

/** The `trailing` element moves to a second line when it does not fit beside the title. */
export function HeaderBar({leading, title, trailing}) {
  return (
    <View style={styles.bar}>
      <View style={styles.titleRow}>
        {leading}
        <Text role="heading" variant="header" style={styles.title}>
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  titleRow: {flexGrow: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2},
  title: {flexShrink: 1},
});
