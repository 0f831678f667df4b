import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useDisplay';
import {SPACING} from '../theme/tokens';
import {Button} from './Button';

/** A secondary and a primary button, given as Button props. They stack at large text sizes. */
export function ButtonRow({secondary, primary}) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.buttons, !isLargeText && styles.row]}>
      <Button variant="tonal" style={!isLargeText && styles.secondary} {...secondary} />
      <Button style={!isLargeText && styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: SPACING.sm},
  row: {flexDirection: 'row'},
  secondary: {flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md},
  primary: {flexGrow: 8, flexShrink: 1, paddingHorizontal: SPACING.md},
});
