import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, RADIUS, SPACING} from '../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function Checkbox({label, isChecked, onChange}) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} />
      <Text variant="smallBody" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
  label: {flex: 1},
});
