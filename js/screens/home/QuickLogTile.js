import {StyleSheet} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useIsLargeText} from '../../hooks/useDisplay';
import {MIN_TARGET_SIZE, RADIUS, SPACING} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';

export function QuickLogTile({label, hint, isCurrent = false, onPress, children}) {
  const {colors} = useAppTheme();
  const isLargeText = useIsLargeText();
  const colorStyle = isCurrent
    ? {backgroundColor: colors.selected, borderColor: colors.primary}
    : {backgroundColor: isLargeText ? colors.surface : colors.background, borderColor: colors.border};

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.tile, isLargeText ? styles.row : styles.column, colorStyle]}
    >
      {children}
      <Text variant="microLabel" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
  },
  column: {flex: 1, paddingHorizontal: SPACING.xs},
  row: {width: '100%', flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg},
});
