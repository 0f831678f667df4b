// The drop of the logo, shared by the screens and the PDF.

export const DROP_WIDTH = 120;
export const DROP_HEIGHT = 160;
export const DROP_OUTLINE = 'M60 4C60 4 8 66 8 104a52 52 0 0 0 104 0C112 66 60 4 60 4Z';
export const DROP_SCALE = 'M46 68H74M52 90H68M46 112H74M52 134H68';
export const LOGO_FILL_FRACTION = 0.38;

/** Returns the path of the liquid, for a `fillFraction` from 0 (empty) to 1 (full). Clip it to DROP_OUTLINE. */
export function getDropFillPath(fillFraction) {
  return `M0 ${DROP_HEIGHT * (1 - fillFraction)}q30-9 60 0t60 0V170H0Z`;
}
