// The values that stored records may hold. Forms and document schemas share them.

export const METHODS = ['pictogram', 'diary'];
export const PROFILE_PRODUCT_TYPES = ['pad', 'tampon', 'other'];
export const SIZES_BY_PRODUCT_TYPE = {
  pad: ['pad_normal', 'pad_long', 'pad_night'],
  tampon: ['tampon_mini', 'tampon_normal', 'tampon_super', 'tampon_superplus'],
};
export const PRODUCT_TYPES = Object.keys(SIZES_BY_PRODUCT_TYPE);
export const PRODUCT_SIZES = Object.values(SIZES_BY_PRODUCT_TYPE).flat();
export const FILL_LEVELS = [1, 2, 3, 4, 5];
export const INTENSITIES = [1, 2, 3, 4];
export const BLEEDING_STATUSES = ['none', 'spotting', 'unmeasured'];
export const PAIN_LEVELS = ['none', 'mild', 'moderate', 'severe'];
export const SYMPTOM_FIELDS = ['isVeryTired', 'isDizzy', 'hasMissedPlans'];
export const PROMPT_TYPES = ['auto_close', 'long_period', 'setup_start'];
export const FEEDBACK_STATUSES = ['queued', 'sent', 'failed'];
export const LANGUAGES = ['en', 'de'];

export const CYCLE_LENGTH_RANGE = {min: 21, max: 45};
export const PERIOD_LENGTH_RANGE = {min: 1, max: 14};
export const CUP_FLUID_ML_RANGE = {min: 1, max: 100};

/** Text limits, in Unicode code points. */
export const MAX_TEXT_LENGTH = 1000;
export const MAX_NAME_LENGTH = 100;
