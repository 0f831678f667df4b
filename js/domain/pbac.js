import {sumValues} from './numbers';

// Points of the Pictorial Blood Loss Assessment Chart (Higham 1990), by fill level.
// The mapping is Milli's own: fill levels 1–2 are light, 3–4 moderate and 5 saturated, and every clot is large.
const POINTS_BY_PRODUCT_TYPE = {
  pad: {1: 1, 2: 1, 3: 5, 4: 5, 5: 20},
  tampon: {1: 1, 2: 1, 3: 5, 4: 5, 5: 10},
};
const CLOT_POINTS = 5;

function scoreChange({productType, fillLevel, clots}) {
  return POINTS_BY_PRODUCT_TYPE[productType][fillLevel] + (clots ? CLOT_POINTS : 0);
}

export function calculatePbacScore(productChanges) {
  return sumValues(productChanges.map(scoreChange));
}
