import {COEFFICIENT_TABLE} from '../domain/estimates';

/** Returns the i18next options that select the "provisional" variant of a string while the table is not validated. */
export function getCoefficientContext({isProvisional} = COEFFICIENT_TABLE) {
  return {context: isProvisional ? 'provisional' : undefined};
}
