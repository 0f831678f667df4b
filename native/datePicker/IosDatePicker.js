import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {getCountry} from 'react-native-localize';

import {Dialog} from '../../js/components/Dialog';
import {useLocalization} from '../../js/hooks/useLocalization';
import {useAppTheme} from '../../js/theme/useAppTheme';
import {createPickerDates, formatPickerDate} from './pickerValues';

// In a narrower window the dialog would clip the calendar's outer columns.
const MIN_CALENDAR_WINDOW_WIDTH = 360;

function getPickerLocale({mode, language, uses24HourClock}) {
  if (mode === 'date') {
    return `${language}_${getCountry()}`;
  }
  // UIDatePicker takes its hour cycle from the locale. The time wheels show no text except AM and PM.
  return uses24HourClock ? 'en_GB' : 'en_US';
}

/** UIDatePicker is a plain view, so the app's dialog presents it. */
export function IosDatePicker({mode, title, value, minimumDate, maximumDate, onConfirm, onDismiss}) {
  const {t, language, uses24HourClock} = useLocalization();
  const {dark, colors} = useAppTheme();
  const {width: windowWidth} = useWindowDimensions();
  const [selectedValue, setSelectedValue] = useState(value);

  const pickerDates = createPickerDates({mode, value: selectedValue, minimumDate, maximumDate});
  const actions = [
    {label: t('common.done'), variant: 'primary', onPress: () => onConfirm(formatPickerDate(pickerDates.value, mode))},
    {label: t('common.cancel'), variant: 'text', onPress: onDismiss},
  ];

  return (
    <Dialog title={title} actions={actions} onDismiss={onDismiss}>
      <DateTimePicker
        {...pickerDates}
        mode={mode}
        display={mode === 'date' && windowWidth >= MIN_CALENDAR_WINDOW_WIDTH ? 'inline' : 'spinner'}
        locale={getPickerLocale({mode, language, uses24HourClock})}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={colors.primary}
        onValueChange={(_, date) => setSelectedValue(formatPickerDate(date, mode))}
        style={styles.picker}
        testID="ios-date-picker"
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The picker has an intrinsic width, which can exceed the dialog's content width.
  picker: {alignSelf: 'center'},
});
