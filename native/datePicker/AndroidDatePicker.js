import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';

import {useLocalization} from '../../js/hooks/useLocalization';
import {createPickerDates, formatPickerDate} from './pickerValues';

async function closeDialog(mode) {
  try {
    await DateTimePickerAndroid.dismiss(mode);
  } catch {
    // A stopped activity cannot close a dialog, which would then cover the lock screen. Retry when it resumes.
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      closeDialog(mode);
    });
  }
}

/** The system dialog is its own window and has no title, so this component renders nothing. */
export function AndroidDatePicker({mode, value, minimumDate, maximumDate, onConfirm, onDismiss}) {
  const {t, uses24HourClock, firstWeekday} = useLocalization();

  const getDialogOptions = useEffectEvent(() => ({
    ...createPickerDates({mode, value, minimumDate, maximumDate}),
    mode,
    is24Hour: uses24HourClock,
    firstDayOfWeek: firstWeekday,
    positiveButton: {label: t('common.done')},
    negativeButton: {label: t('common.cancel')},
  }));

  const reportResult = useEffectEvent((date) => (date ? onConfirm(formatPickerDate(date, mode)) : onDismiss()));

  useEffect(() => {
    let isOpen = true;

    function handleClose(date) {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    }

    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      onValueChange: (_, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      // No activity could show the dialog. A dismissal lets the user open it again.
      onError: () => handleClose(null),
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        closeDialog(mode);
      }
    };
  }, [mode]);

  return null;
}
