import {getContrastRatio, MIN_TEXT_CONTRAST} from '../../../test/app/contrast';
import {DARK_COLORS, LIGHT_COLORS} from '../tokens';

const BACKGROUNDS_BY_TEXT_TOKEN = {
  text: ['background', 'surface', 'selected'],
  mutedText: ['background', 'surface', 'selected', 'border'],
  primary: ['background', 'surface', 'selected'],
  danger: ['background', 'surface', 'dangerContainer'],
  onPrimary: ['primary'],
  onDanger: ['danger'],
  onWarning: ['warning'],
  onSummary: ['summary'],
  summaryCaption: ['summary'],
  inverseText: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
};

const TOKEN_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(([textToken, backgroundTokens]) =>
  backgroundTokens.map((backgroundToken) => [textToken, backgroundToken]),
);

describe('getContrastRatio', () => {
  it.each([
    ['#000000', 21],
    ['#777777', 4.48],
  ])('should rate %s on white as %d', (color, expectedRatio) => {
    expect(getContrastRatio(color, '#FFFFFF')).toBeCloseTo(expectedRatio);
  });
});

describe.each(Object.entries({LIGHT_COLORS, DARK_COLORS}))('%s', (_, colors) => {
  it.each(TOKEN_PAIRS)('should have enough contrast for %s on %s', (textToken, backgroundToken) => {
    expect(getContrastRatio(colors[textToken], colors[backgroundToken])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each([
    ['text', 0],
    ['text', 1],
    ['onUpperBands', 2],
    ['onUpperBands', 3],
  ])('should have enough contrast for %s on band %i', (textToken, bandIndex) => {
    expect(getContrastRatio(colors[textToken], colors.bands[bandIndex])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
