import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Drop} from '../../components/Drop';
import {Text} from '../../components/Text';
import {PIN_LENGTH} from '../../domain/pinPolicy';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLocalization} from '../../hooks/useLocalization';
import {SPACING} from '../../theme/tokens';
import {useAppTheme} from '../../theme/useAppTheme';
import {Keypad} from './Keypad';

/** Collects PIN_LENGTH digits, passes them to `onComplete` and clears itself. */
export function PinPad({title, message, errorMessage, isDisabled = false, onComplete}) {
  const {t} = useLocalization();
  const {colors} = useAppTheme();
  const [digits, setDigits] = useState('');
  const shownError = digits === '' ? errorMessage : null;

  useAnnouncement(isDisabled ? t('errors.pin_delayed') : shownError);
  useAnnouncement(title);

  function appendDigit(digit) {
    const nextDigits = digits + digit;
    if (nextDigits.length < PIN_LENGTH) {
      setDigits(nextDigits);
    } else {
      setDigits('');
      onComplete(nextDigits);
    }
  }

  return (
    <View style={styles.pad}>
      {!message && <Drop height={56} />}
      <Text role="heading" variant="header" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="smallBody" color="mutedText" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      <View
        accessible
        role="img"
        aria-label={t('lock.progress', {entered: digits.length, total: PIN_LENGTH})}
        style={styles.dots}
      >
        {Array.from({length: PIN_LENGTH}, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              {borderColor: colors.primary},
              index < digits.length && {backgroundColor: colors.primary},
            ]}
          />
        ))}
      </View>
      <Text variant="smallBody" color="danger" align="center" style={[styles.text, styles.error]}>
        {shownError}
      </Text>
      <Keypad isDisabled={isDisabled} onDigit={appendDigit} onBackspace={() => setDigits(digits.slice(0, -1))} />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md},
  text: {alignSelf: 'stretch'},
  error: {minHeight: 20},
  dots: {flexDirection: 'row', gap: SPACING.lg, marginTop: SPACING.sm},
  dot: {width: 16, height: 16, borderRadius: 8, borderWidth: 2},
});
