import {TouchableRipple} from 'react-native-paper';

/** A pressable area with the platform's press feedback. `onPress` is called without the press event. */
export function Touchable({role = 'button', onPress, children, ...props}) {
  return (
    <TouchableRipple borderless role={role} onPress={() => onPress()} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
