import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {DARK_COLORS, FONTS, LIGHT_COLORS} from './tokens';

/** Assigns every Material color role, so that none of Paper's default palette shows. */
function createMaterialColors(colors) {
  const {surface} = colors;
  return {
    primaryContainer: colors.selected,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.selected,
    onSecondaryContainer: colors.primary,
    tertiary: colors.onWarning,
    onTertiary: colors.warning,
    tertiaryContainer: colors.warning,
    onTertiaryContainer: colors.onWarning,
    error: colors.danger,
    onError: colors.onDanger,
    errorContainer: colors.dangerContainer,
    onErrorContainer: colors.text,
    onBackground: colors.text,
    onSurface: colors.text,
    surfaceVariant: colors.border,
    onSurfaceVariant: colors.mutedText,
    surfaceDisabled: colors.border,
    onSurfaceDisabled: colors.mutedText,
    outline: colors.control,
    outlineVariant: colors.border,
    inverseOnSurface: colors.inverseText,
    shadow: colors.backdrop,
    scrim: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function createTheme(paperBase, navigationBase, colors) {
  const {primary, background, surface, text, border, danger} = colors;
  return {
    ...paperBase,
    fonts: configureFonts({config: {fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0}}),
    colors: {...colors, ...createMaterialColors(colors)},
    navigation: {...navigationBase, colors: {primary, background, text, border, card: surface, notification: danger}},
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, DefaultTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DarkTheme, DARK_COLORS);
