import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/tokens';
import {IconBadge} from './IconBadge';
import {Text} from './Text';

/** Fills a screen that is empty or has failed, and says what to do next. */
export function StateMessage({icon, tone, title, message, children}) {
  return (
    <View style={styles.container}>
      <IconBadge isLarge name={icon} tone={tone} />
      <Text role="heading" variant="header" align="center" style={styles.text}>
        {title}
      </Text>
      <Text color="mutedText" align="center" style={styles.text}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  text: {alignSelf: 'stretch'},
});
