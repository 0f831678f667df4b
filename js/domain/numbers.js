export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns `{min, max}`, or null if `values` is empty. */
export function getValueRange(values) {
  return values.length === 0 ? null : {min: Math.min(...values), max: Math.max(...values)};
}
