export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};
export const RADIUS = {badge: 12, tile: 16, card: 24, pill: 26};
export const BUTTON_HEIGHT = 52;
export const MIN_TARGET_SIZE = 48;
/** The total width of a grid's columns. It is below 100 so that pixel rounding cannot wrap the last column. */
export const GRID_WIDTH_PERCENT = 99.5;

// Each weight is a family of its own, so that one name selects the same file on both platforms.
export const FONTS = {regular: 'Figtree-Regular', semiBold: 'Figtree-SemiBold', bold: 'Figtree-Bold'};

export const TEXT_STYLES = {
  numeral: {fontFamily: FONTS.bold, fontSize: 68, lineHeight: 76},
  display: {fontFamily: FONTS.bold, fontSize: 36, lineHeight: 42},
  hero: {fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36},
  headline: {fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3},
  header: {fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26},
  title: {fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23},
  button: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21},
  label: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21},
  body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23},
  smallLabel: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19},
  smallBody: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
  caption: {fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18},
  microLabel: {fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 15},
  micro: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 15},
};

export const LIGHT_COLORS = {
  background: '#F3F8F7',
  surface: '#FFFFFF',
  border: '#DAE6E5',
  control: '#7C9090',
  text: '#11292B',
  mutedText: '#526667',
  primary: '#087878',
  onPrimary: '#FFFFFF',
  selected: '#DDF5F3',
  summary: '#076B6B',
  onSummary: '#FFFFFF',
  summaryCaption: '#CFF3F0',
  blood: '#CF3A55',
  danger: '#B92B47',
  onDanger: '#FFFFFF',
  dangerContainer: '#FBDDE0',
  bands: ['#FBDDE0', '#F4A5AF', '#CF3A55', '#8C1733'],
  onUpperBands: '#FFFFFF',
  warning: '#FFF1DC',
  onWarning: '#7A4100',
  inverseSurface: '#11292B',
  inverseText: '#E8F2F1',
  inversePrimary: '#5ED4D4',
  backdrop: '#0B161799',
};

export const DARK_COLORS = {
  background: '#0B1617',
  surface: '#142325',
  border: '#27393B',
  control: '#7C9090',
  text: '#E8F2F1',
  mutedText: '#9DB2B2',
  primary: '#5ED4D4',
  onPrimary: '#04292A',
  selected: '#143C3D',
  summary: '#0C4D4E',
  onSummary: '#FFFFFF',
  summaryCaption: '#CFF3F0',
  blood: '#E8647C',
  danger: '#F08498',
  onDanger: '#1A0509',
  dangerContainer: '#4A2730',
  bands: ['#4A2730', '#86364A', '#E8647C', '#FFA9B8'],
  onUpperBands: '#1A0509',
  warning: '#3A2A10',
  onWarning: '#FFD9A0',
  // Not inverted, so that a save at night does not light up the screen.
  inverseSurface: '#2C4547',
  inverseText: '#E8F2F1',
  inversePrimary: '#5ED4D4',
  backdrop: '#000000B3',
};

/** Colors of the logo and the pictograms, which are the same in both themes. */
export const ARTWORK_COLORS = {
  logo: '#1DB3B3',
  logoFill: '#087878',
  white: '#FFFFFF',
  wing: '#F3F8F7',
  outline: '#526667',
  lightOutline: '#7C9090',
  seam: '#11292B',
  blood: '#CF3A55',
  dropFill: '#F2788E',
  dropScale: '#076B6B66',
};
