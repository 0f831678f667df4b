import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {countCharacters} from '../domain/validation';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useFontScale} from '../hooks/useDisplay';
import {useLocalization} from '../hooks/useLocalization';
import {BUTTON_HEIGHT, FONTS, RADIUS, SPACING} from '../theme/tokens';
import {useAppTheme} from '../theme/useAppTheme';
import {Text} from './Text';

const MULTILINE_HEIGHT = 120;

/** Text past `characterLimit` is kept and reported, so that a paste is never cut off silently. */
export function TextField({label, value, characterLimit, errorMessage, multiline = false, ...inputProps}) {
  const {t} = useLocalization();
  const {colors, dark} = useAppTheme();
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(value.trim());
  const excessCount = characterLimit ? characterCount - characterLimit : 0;
  const shownError = excessCount > 0 ? t('common.excessCharacters', {count: excessCount}) : errorMessage;
  const validBorderColor = isFocused ? colors.primary : colors.control;

  useAnnouncement(shownError);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="smallLabel" color="mutedText" style={styles.inset}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        value={value}
        multiline={multiline}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoComplete="off"
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.mutedText}
        cursorColor={colors.primary}
        style={[
          styles.input,
          multiline && [styles.multiline, {height: MULTILINE_HEIGHT * fontScale}],
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: shownError ? colors.danger : validBorderColor,
          },
        ]}
        {...inputProps}
      />
      {shownError ? (
        <Text role="alert" variant="smallBody" color="danger" style={styles.inset}>
          {shownError}
        </Text>
      ) : null}
      {multiline && characterLimit ? (
        <Text variant="caption" color="mutedText" align="right" style={styles.inset}>
          {t('common.characterCount', {characterCount, characterLimit})}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  inset: {paddingHorizontal: SPACING.xs},
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: {textAlignVertical: 'top'},
});
