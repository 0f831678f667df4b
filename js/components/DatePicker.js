import {useAppState, useServices} from '../hooks/useApp';

/**
 * The platform's picker, open while it is mounted. Either answer closes it through `onDismiss`.
 * On Android it is a system window above the app, so it is hidden while the app is locked.
 */
export function DatePicker({onConfirm, onDismiss, ...pickerProps}) {
  const services = useServices();
  const isLocked = useAppState((state) => state.isLocked);

  function handleConfirm(value) {
    onDismiss();
    onConfirm(value);
  }

  return isLocked ? null : <services.DatePicker onConfirm={handleConfirm} onDismiss={onDismiss} {...pickerProps} />;
}
