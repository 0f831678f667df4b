import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useAppTheme} from '../theme/useAppTheme';

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({name, color = 'primary', size = 24}) {
  const {colors} = useAppTheme();
  return <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
