import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/tokens';
import {Text} from './Text';

/** A heading on the screen's background, between cards. */
export function Heading({variant = 'title', ...props}) {
  return <Text role="heading" aria-level={2} variant={variant} style={styles.heading} {...props} />;
}

const styles = StyleSheet.create({
  heading: {marginTop: SPACING.xs, marginBottom: -SPACING.xs, paddingHorizontal: SPACING.xs},
});
