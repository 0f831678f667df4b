import {Text as NativeText} from 'react-native';
import {TEXT_STYLES} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';

/** `variant` is a key of TEXT_STYLES and `color` the name of a color token. */
export function Text({variant = 'body', color = 'text', align, style, ...props}) {
  const {colors} = useAppTheme();
  return <NativeText style={[TEXT_STYLES[variant], {color: colors[color], textAlign: align}, style]} {...props} />;
}
