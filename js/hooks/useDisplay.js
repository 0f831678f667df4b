import {useWindowDimensions} from 'react-native';
import {useServices} from './useApp';

const LARGE_FONT_SCALE = 1.3;
const NARROW_WIDTH = 375;

export function useFontScale() {
  return useServices().device.useFontScale();
}

/** True if the system text size is so large that rows must stack. */
export function useIsLargeText() {
  return useFontScale() >= LARGE_FONT_SCALE;
}

/** True if the screen is narrow for its text size, so that grids need fewer columns. */
export function useIsNarrow() {
  return useWindowDimensions().width / useFontScale() < NARROW_WIDTH;
}
