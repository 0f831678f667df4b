import {useServices} from './useApp';

const LARGE_FONT_SCALE = 1.3;

export function useFontScale() {
  return useServices().device.useFontScale();
}

/** True if the system text size is so large that rows must stack. */
export function useIsLargeText() {
  return useFontScale() >= LARGE_FONT_SCALE;
}
