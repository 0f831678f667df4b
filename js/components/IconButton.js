import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE} from '../theme/tokens';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export function IconButton({icon, label, color = 'text', onPress, isDisabled = false, style}) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.4},
});
