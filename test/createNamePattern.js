/** Matches an accessible name that is `label`, or starts with `label` and a comma. */
export function createNamePattern(label) {
  return label instanceof RegExp ? label : new RegExp(`^${label.replace(/[.+?()]/g, '\\$&')}($|,)`);
}
