import {useAppState, useServices} from '../hooks/useApp';

/** The platform's picker. On Android it is a system window above the app, so it closes while the app is locked. */
export function DatePicker(props) {
  const services = useServices();
  const isLocked = useAppState((state) => state.isLocked);
  return isLocked ? null : <services.DatePicker {...props} />;
}
