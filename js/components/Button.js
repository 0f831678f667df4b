import {StyleSheet} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {useSinglePress} from '../hooks/useSinglePress';
import {BUTTON_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  tonal: {background: 'selected', foreground: 'primary'},
  danger: {background: 'danger', foreground: 'onDanger'},
  dangerTonal: {background: 'dangerContainer', foreground: 'danger'},
  disabled: {background: 'border', foreground: 'mutedText'},
  text: {foreground: 'primary'},
  dangerText: {foreground: 'danger'},
  inverseText: {foreground: 'inversePrimary'},
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isSmall = false,
  style,
}) {
  const {colors} = useAppTheme();
  const handlePress = useSinglePress(onPress);
  const {background, foreground} = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, background ? {backgroundColor: colors[background]} : styles.textButton, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={18} color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} color={foreground} size={22} />}
      <Text variant={isSmall ? 'smallLabel' : 'button'} color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: BUTTON_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  textButton: {minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, paddingHorizontal: SPACING.sm, gap: SPACING.xs},
  label: {flexShrink: 1},
});
