// Metro does not tree-shake: 'zod' and 'zod/mini' would each bundle over 850 KB of source, and 'zod/v3' has 150 KB.
import {z} from 'zod/v3';
import {countCharacters} from '../domain/validation';
import {
  BLEEDING_STATUSES,
  CUP_FLUID_ML_RANGE,
  CYCLE_LENGTH_RANGE,
  FEEDBACK_STATUSES,
  FILL_LEVELS,
  INTENSITIES,
  LANGUAGES,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  METHODS,
  PAIN_LEVELS,
  PERIOD_LENGTH_RANGE,
  PRODUCT_SIZES,
  PRODUCT_TYPES,
  PROFILE_PRODUCT_TYPES,
  PROMPT_TYPES,
  SIZES_BY_PRODUCT_TYPE,
} from '../domain/vocabulary';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const TIMESTAMP_PATTERN =
  /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}[+-][01]\d:[0-5]\d$/;

function createIntegerSchema({min, max}) {
  return z.number().int().min(min).max(max);
}

function createLevelSchema(levels) {
  return createIntegerSchema({min: Math.min(...levels), max: Math.max(...levels)});
}

function createTextSchema(maxCodePointCount) {
  return z.string().refine((text) => countCharacters(text) <= maxCodePointCount);
}

function hasUniqueValues(records, field) {
  return new Set(records.map((record) => record[field])).size === records.length;
}

function createListSchema(recordSchema, uniqueField) {
  return z.array(recordSchema).refine((records) => hasUniqueValues(records, uniqueField), {path: [uniqueField]});
}

function hasOneRatingPerDate(entries) {
  const ratings = entries.filter((entry) => entry.method === 'diary');
  return hasUniqueValues(ratings, 'date');
}

const idSchema = z.string().min(1);
const dateSchema = z.string().date();
export const timestampSchema = z.string().regex(TIMESTAMP_PATTERN);
const flagSchema = z.literal(true).optional();

const productChangeSchema = z.strictObject({
  id: idSchema,
  method: z.literal('pictogram'),
  date: dateSchema,
  changedAt: timestampSchema,
  productType: z.enum(PRODUCT_TYPES),
  size: z.enum(PRODUCT_SIZES),
  fillLevel: createLevelSchema(FILL_LEVELS),
  clots: z.boolean(),
  flooding: z.boolean(),
});

const diaryEntrySchema = z.strictObject({
  id: idSchema,
  method: z.literal('diary'),
  date: dateSchema,
  intensity: createLevelSchema(INTENSITIES),
  clots: z.boolean(),
  flooding: z.boolean(),
});

function validateEntryConsistency(entry, context) {
  if (entry.method !== 'pictogram') {
    return;
  }
  if (!entry.changedAt.startsWith(entry.date)) {
    context.addIssue({code: 'custom', path: ['changedAt']});
  }
  if (!SIZES_BY_PRODUCT_TYPE[entry.productType].includes(entry.size)) {
    context.addIssue({code: 'custom', path: ['size']});
  }
}

const entrySchema = z
  .discriminatedUnion('method', [productChangeSchema, diaryEntrySchema])
  .superRefine(validateEntryConsistency);

const dayRecordSchema = z.strictObject({
  date: dateSchema,
  bleedingStatus: z.enum(BLEEDING_STATUSES).optional(),
  isPeriodEnd: flagSchema,
  isIntermenstrual: flagSchema,
  cupFluidMl: z.array(createIntegerSchema(CUP_FLUID_ML_RANGE)).optional(),
  pain: z.enum(PAIN_LEVELS).optional(),
  isVeryTired: flagSchema,
  isDizzy: flagSchema,
  hasMissedPlans: flagSchema,
  note: createTextSchema(MAX_TEXT_LENGTH).optional(),
  dismissedPrompts: z.array(z.enum(PROMPT_TYPES)).optional(),
});

const monthSchema = z.strictObject({
  entries: createListSchema(entrySchema, 'id').refine(hasOneRatingPerDate, {path: ['date']}),
  dayRecords: createListSchema(dayRecordSchema, 'date'),
  hasLostData: flagSchema,
});

/** `month` is 'YYYY-MM'. Every record must be dated in that month. */
export function createMonthSchema(month) {
  const isInMonth = (record) => record.date.startsWith(month);
  return monthSchema.refine(({entries, dayRecords}) => entries.every(isInMonth) && dayRecords.every(isInMonth), {
    path: ['date'],
  });
}

export const profileSchema = z.strictObject({
  id: idSchema,
  cycleLengthDays: createIntegerSchema(CYCLE_LENGTH_RANGE).nullable(),
  periodLengthDays: createIntegerSchema(PERIOD_LENGTH_RANGE).nullable(),
  lastPeriodStart: dateSchema.nullable(),
  productTypes: z.array(z.enum(PROFILE_PRODUCT_TYPES)),
  method: z.enum(METHODS),
  consentAcceptedAt: timestampSchema,
  analyticsOptIn: z.boolean(),
  createdAt: timestampSchema,
});

const treatmentSchema = z
  .strictObject({
    id: idSchema,
    name: createTextSchema(MAX_NAME_LENGTH),
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
  })
  .refine(({startDate, endDate}) => endDate === null || startDate <= endDate, {path: ['endDate']});

export const treatmentListSchema = createListSchema(treatmentSchema, 'id');

const periodSummarySchema = z.strictObject({
  id: idSchema,
  totalHundredths: z.number().int().nonnegative().nullable(),
  isLowerBound: z.boolean(),
  isFlagged: z.boolean(),
});

const reportSummarySchema = z
  .strictObject({
    id: idSchema,
    rangeStart: dateSchema,
    rangeEnd: dateSchema,
    createdAt: timestampSchema,
    periods: z.array(periodSummarySchema),
  })
  .refine(({rangeStart, rangeEnd}) => rangeStart <= rangeEnd, {path: ['rangeEnd']});

export const reportListSchema = createListSchema(reportSummarySchema, 'id');

export const savedReportSchema = z.strictObject({
  model: z.record(z.unknown()),
  html: z.string(),
  language: z.enum(LANGUAGES),
});

const feedbackDraftSchema = z.strictObject({
  id: idSchema,
  text: createTextSchema(MAX_TEXT_LENGTH),
  createdAt: timestampSchema,
  status: z.enum(FEEDBACK_STATUSES),
});

export const feedbackListSchema = createListSchema(feedbackDraftSchema, 'id');

export const recoveryCodeSchema = z.strictObject({code: z.string().min(1)});

export const settingsSchema = z.strictObject({
  isReminderEnabled: z.boolean(),
  reminderTime: z.string().regex(TIME_PATTERN),
  isExpectedStartReminderEnabled: z.boolean(),
  language: z.enum(['system', ...LANGUAGES]),
});
