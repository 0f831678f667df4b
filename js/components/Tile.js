import {StyleSheet, View} from 'react-native';
import {MIN_TARGET_SIZE, RADIUS} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {Touchable} from './Touchable';

/** A large selectable area. A selected one has a thicker border as well as another color. */
export function Tile({
  role = 'radio',
  label,
  isSelected,
  isDisabled = false,
  onPress,
  radius = RADIUS.tile,
  style,
  children,
}) {
  const {colors} = useAppTheme();
  const stateStyle = isSelected
    ? {backgroundColor: colors.selected, borderColor: colors.primary}
    : {backgroundColor: isDisabled ? colors.background : colors.surface, borderColor: colors.border};

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, {borderRadius: radius}, stateStyle, style]}
    >
      {children}
      {isSelected && (
        <View
          style={[StyleSheet.absoluteFill, styles.innerBorder, {borderRadius: radius - 1, borderColor: colors.primary}]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {minHeight: MIN_TARGET_SIZE, justifyContent: 'center', borderWidth: 1},
  innerBorder: {borderWidth: 1},
});
