import {Platform} from 'react-native';

import {AndroidDatePicker} from './AndroidDatePicker';
import {IosDatePicker} from './IosDatePicker';

/**
 * The system's picker, open while it is mounted.
 * Props: {mode: 'date' | 'time', title, value, minimumDate, maximumDate, onConfirm(value), onDismiss()}.
 * Values are 'YYYY-MM-DD' or 'HH:mm'.
 */
export const DatePicker = Platform.select({android: AndroidDatePicker, ios: IosDatePicker});
