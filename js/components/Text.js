import {Text as NativeText} from 'react-native';
import {TEXT_STYLES} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';

// iOS scales text up to 3.6 times. Body text follows; headings stop at double, where single words still fit.
const MAX_HEADING_SCALE = 2;

/** `variant` is a key of TEXT_STYLES and `color` the name of a color token. */
export function Text({variant = 'body', color = 'text', align, style, ...props}) {
  const {colors} = useAppTheme();
  const isHeading = TEXT_STYLES[variant].fontSize >= TEXT_STYLES.header.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_SCALE : undefined}
      style={[TEXT_STYLES[variant], {color: colors[color], textAlign: align}, style]}
      {...props}
    />
  );
}
