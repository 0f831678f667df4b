import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {Text} from './Text';

export function Card({title, caption, style, children}) {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.card, {backgroundColor: colors.surface, borderColor: colors.border}, style]}>
      {title ? (
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="title" style={styles.text}>
            {title}
          </Text>
          {caption ? (
            <Text variant="caption" color="mutedText" style={styles.text}>
              {caption}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: {flexShrink: 1},
});
