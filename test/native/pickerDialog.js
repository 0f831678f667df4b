import {createNativeError} from './createNativeError';

/** One Android dialog of @react-native-community/datetimepicker. `mode` is 'date' or 'time'. */
export function createPickerDialog(mode) {
  let resolveOpen = null;

  function closeDialog(result) {
    dialog.options = null;
    resolveOpen(result);
  }

  const dialog = {
    /** The options of the open dialog, or null. */
    options: null,
    // 'resumed' | 'stopped' | 'destroyed'
    activityState: 'resumed',
    confirmDate: (date) => closeDialog({action: `${mode}SetAction`, timestamp: date.getTime()}),
    cancelDialog: () => closeDialog({action: 'dismissedAction'}),
  };

  dialog.nativeModule = {
    async open(options) {
      if (dialog.activityState === 'destroyed') {
        throw createNativeError('E_NO_ACTIVITY', 'Tried to open a dialog while not attached to an Activity');
      }
      // A second call updates the open dialog, and its promise never settles.
      const wasOpen = dialog.options !== null;
      dialog.options = options;
      return new Promise((resolve) => {
        resolveOpen = wasOpen ? resolveOpen : resolve;
      });
    },
    async dismiss() {
      if (dialog.activityState !== 'resumed') {
        throw createNativeError('EUNSPECIFIED', 'Can not perform this action after onSaveInstanceState');
      }
      const wasOpen = dialog.options !== null;
      if (wasOpen) {
        dialog.cancelDialog();
      }
      return wasOpen;
    },
  };
  return dialog;
}
