const MIN_BAR_HEIGHT = 3;

/** Returns the value at the top of a scale that starts at zero and holds `values`, some of which may be null. */
export function getScaleMaximum(values) {
  return values.reduce((maximum, value) => Math.max(maximum, value ?? 0), 1);
}

/** Returns the height of the bar for `value`. Any amount above zero stays visible; null and zero have no bar. */
export function getBarHeight(value, scaleMaximum, plotHeight) {
  return value ? Math.max(MIN_BAR_HEIGHT, Math.round((value / scaleMaximum) * plotHeight)) : 0;
}
