// Volumes are integer hundredths of a mL, so that sums are exact. They are rounded once, for display.

import coefficients from '../../json/coefficients.json';
import {sumValues} from './numbers';

export const HEAVY_THRESHOLD_ML = 80;
export const HUNDREDTHS_PER_ML = 100;

export const COEFFICIENT_TABLE = {
  version: coefficients.version,
  isProvisional: coefficients.validationStatus !== 'validated',
};

function getBaseMl(entry) {
  if (entry.method === 'diary') {
    return coefficients.intensityMl[entry.intensity];
  }
  return coefficients.absorbencyMl[entry.size] * coefficients.fillFraction[entry.fillLevel];
}

export function estimateEntryHundredths(entry) {
  const clotMl = entry.clots ? coefficients.clotMl : 0;
  const floodingMl = entry.flooding ? coefficients.floodingMl : 0;
  return Math.round((getBaseMl(entry) + clotMl + floodingMl) * HUNDREDTHS_PER_ML);
}

export function estimateTotalHundredths(entries) {
  return sumValues(entries.map(estimateEntryHundredths));
}

/** Rounds half up to whole mL. */
export function roundToMl(hundredths) {
  return Math.round(hundredths / HUNDREDTHS_PER_ML);
}
