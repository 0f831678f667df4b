import {TextInput} from 'react-native';

/** Confirms any typed value. Like Android's time picker, it does not enforce the limits. */
export function FakeDatePicker({value, onConfirm}) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onConfirm} />;
}
