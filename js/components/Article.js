import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/tokens';
import {Text} from './Text';

const HEADING_PREFIX = '# ';
const BULLET_PREFIX = '- ';

function renderLine(line, index) {
  if (line.startsWith(HEADING_PREFIX)) {
    return (
      <Text key={index} role="heading" aria-level={2} variant="title" style={index > 0 && styles.heading}>
        {line.slice(HEADING_PREFIX.length)}
      </Text>
    );
  }
  if (line.startsWith(BULLET_PREFIX)) {
    return (
      <View key={index} style={styles.bullet}>
        <Text aria-hidden color="primary">
          •
        </Text>
        <Text style={styles.bulletText}>{line.slice(BULLET_PREFIX.length)}</Text>
      </View>
    );
  }
  return <Text key={index}>{line}</Text>;
}

/** Lays out bundled text, in which a line is a paragraph, a "# " heading or a "- " bullet. */
export function Article({text}) {
  return <View style={styles.article}>{text.split('\n').filter(Boolean).map(renderLine)}</View>;
}

const styles = StyleSheet.create({
  article: {gap: 10},
  heading: {marginTop: SPACING.sm},
  bullet: {flexDirection: 'row', gap: 10},
  bulletText: {flex: 1},
});
