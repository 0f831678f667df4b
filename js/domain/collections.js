export function splitIntoChunks(items, chunkSize) {
  const length = Math.ceil(items.length / chunkSize);
  return Array.from({length}, (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize));
}

/** Adds `value` to `selection` or removes it. The result has the order of `allValues`. */
export function toggleValue(selection, value, allValues) {
  const shouldAdd = !selection.includes(value);
  return allValues.filter((candidate) => (candidate === value ? shouldAdd : selection.includes(candidate)));
}
