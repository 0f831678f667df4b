import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useLocalization} from '../../hooks/useLocalization';
import {RADIUS, SPACING} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';

const DIGITS = [...'1234567890'];
const KEY_WIDTH = 88;

export function Keypad({isDisabled, onDigit, onBackspace}) {
  const {t} = useLocalization();
  const {colors} = useAppTheme();
  const digitStyle = [styles.key, styles.digit, {backgroundColor: colors.surface, borderColor: colors.border}];

  return (
    <View style={[styles.keypad, isDisabled && styles.disabled]}>
      {DIGITS.map((digit) => (
        <Touchable
          key={digit}
          aria-label={digit}
          disabled={isDisabled}
          onPress={() => onDigit(digit)}
          style={digitStyle}
        >
          <Text variant="headline">{digit}</Text>
        </Touchable>
      ))}
      <IconButton icon="backspace-outline" label={t('lock.backspace')} onPress={onBackspace} style={styles.key} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The extra point keeps pixel rounding from wrapping the third key.
  keypad: {
    width: 3 * KEY_WIDTH + 2 * SPACING.sm + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  disabled: {opacity: 0.4},
  key: {width: KEY_WIDTH, minHeight: 66, borderRadius: RADIUS.card},
  digit: {alignItems: 'center', justifyContent: 'center', borderWidth: 1},
});
