import {getDay, hasMeasurement} from '../days';
import {ValidationError} from '../errors';
import {validatePastDate, validateTextLength} from '../validation';
import {CUP_FLUID_ML_RANGE, MAX_TEXT_LENGTH} from '../vocabulary';
import {changeDayContent} from './dayContent';

// A number with a decimal point or comma, and an optional unit.
const CUP_READING_PATTERN = /^(\d+(?:[.,]\d{0,2})?)\s*(?:ml)?$/i;

/** Sets the status of a day without entries or cup readings. Null clears it. */
export function setBleedingStatus(days, {date, bleedingStatus}, today) {
  if (bleedingStatus !== null) {
    validatePastDate(date, today);
  }
  if (hasMeasurement(getDay(days, date))) {
    throw new ValidationError('record_changed', `date ${date} has an entry or a cup reading and takes no status`);
  }
  return changeDayContent(days, date, {bleedingStatus}, today);
}

/** Parses a typed cup or disc reading to whole mL. */
export function parseCupReading(text) {
  const {min, max} = CUP_FLUID_ML_RANGE;
  const match = CUP_READING_PATTERN.exec(text.trim());
  const fluidMl = match ? Math.round(Number(match[1].replace(',', '.'))) : null;
  if (fluidMl === null || fluidMl < min || fluidMl > max) {
    throw new ValidationError('cup_reading_invalid', `text is not a number from ${min} to ${max}`);
  }
  return fluidMl;
}

/**
 * Stores "How the day went". `details` has any of `pain`, `isVeryTired`, `isDizzy`, `hasMissedPlans`, `note` and
 * `cupFluidMl`. An omitted field keeps its value.
 */
export function setDayDetails(days, {date, details}, today) {
  const {record} = getDay(days, date);
  const {note = '', cupFluidMl = []} = {...record, ...details};
  validatePastDate(date, today);
  validateTextLength(note.trim(), MAX_TEXT_LENGTH);
  // Like an entry, a cup reading replaces the day's status.
  const bleedingStatus = cupFluidMl.length > 0 ? null : record.bleedingStatus;
  return changeDayContent(days, date, {...details, note: note.trim(), cupFluidMl, bleedingStatus}, today);
}
