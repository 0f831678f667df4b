import {StorageError} from '../domain/errors';
import {
  createMonthSchema,
  feedbackListSchema,
  profileSchema,
  recoveryCodeSchema,
  reportListSchema,
  savedReportSchema,
  settingsSchema,
  treatmentListSchema,
} from './schemas';

const MONTH_NAME_PATTERN = /^month\/(\d{4}-(?:0[1-9]|1[0-2]))$/;
const REPORT_NAME_PATTERN = /^report\/.+$/;
const SCHEMAS_BY_NAME = new Map([
  ['profile', profileSchema],
  ['treatments', treatmentListSchema],
  ['reports', reportListSchema],
  ['feedback', feedbackListSchema],
  ['recoveryCode', recoveryCodeSchema],
  ['settings', settingsSchema],
]);

function findSchema(name) {
  const monthMatch = MONTH_NAME_PATTERN.exec(name);
  if (monthMatch) {
    return createMonthSchema(monthMatch[1]);
  }
  return REPORT_NAME_PATTERN.test(name) ? savedReportSchema : SCHEMAS_BY_NAME.get(name);
}

export function isValidContent(name, content) {
  const schema = findSchema(name);
  return schema !== undefined && schema.safeParse(content).success;
}

/** Throws 'invalid_document'. The message names the invalid fields and omits their values, which are health data. */
export function validateContent(name, content) {
  const schema = findSchema(name);
  if (schema === undefined) {
    throw new StorageError('invalid_document', `Document name "${name}" has no schema`);
  }
  const result = schema.safeParse(content);
  if (!result.success) {
    const issues = result.error.issues.map(({path, code}) => `${['content', ...path].join('.')} (${code})`);
    throw new StorageError('invalid_document', `Document "${name}" is invalid at ${issues.join(', ')}`);
  }
}
