// The marks of days without an amount, shared by the cells and the legend.

export function getOutlineStyle(cellType, colors) {
  const outline = {borderWidth: 1.5, borderColor: colors.blood};
  return {unmeasured: outline, expected: {...outline, borderStyle: 'dashed'}}[cellType];
}

export function getMarkStyle(cellType, colors) {
  return {
    spotting: {width: 6, height: 6, borderRadius: 3, backgroundColor: colors.blood},
    none: {width: 10, height: 2, borderRadius: 1, backgroundColor: colors.control},
  }[cellType];
}
