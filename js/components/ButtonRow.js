import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/tokens';
import {Button} from './Button';

/** A secondary and a primary button, given as Button props. They stack when their labels do not fit side by side. */
export function ButtonRow({secondary, primary}) {
  return (
    <View style={styles.row}>
      <Button variant="tonal" style={styles.secondary} {...secondary} />
      <Button style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  secondary: {flexGrow: 1, paddingHorizontal: SPACING.md},
  primary: {flexGrow: 8, paddingHorizontal: SPACING.md},
});
