import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/tokens';
import {Text} from './Text';

/** Explanatory text on the screen's background, between cards. */
export function Paragraph(props) {
  return <Text color="mutedText" style={styles.paragraph} {...props} />;
}

const styles = StyleSheet.create({
  paragraph: {paddingHorizontal: SPACING.xs},
});
