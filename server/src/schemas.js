const MAX_TEXT_LENGTH = 1000;
const EVENT_NAMES = ['app_opened', 'report_created', 'feedback_sent', 'app_error'];
const OS_NAMES = ['iOS', 'Android'];

const NON_BLANK_PATTERN = String.raw`\S`;
// PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. Patterns match code points, so pairs pass.
const STORABLE_TEXT_PATTERN = String.raw`^[^\u0000\uD800-\uDFFF]*$`;
const VERSION_PATTERN = String.raw`^\d{1,4}(\.\d{1,4}){0,2}(-[0-9A-Za-z.]{1,12})?$`;

export const PATTERN_MESSAGES = {
  [NON_BLANK_PATTERN]: 'must not be blank',
  [STORABLE_TEXT_PATTERN]: 'must not contain NUL or a lone surrogate',
  [VERSION_PATTERN]: 'must be a version such as 1.2.0',
};

function createObjectSchema(schemaId, properties) {
  return {$id: schemaId, type: 'object', additionalProperties: false, required: Object.keys(properties), properties};
}

const CLIENT_PROPERTIES = {
  appVersion: {type: 'string', pattern: VERSION_PATTERN},
  os: {type: 'string', enum: OS_NAMES},
};

export const SCHEMAS = [
  createObjectSchema('Feedback', {
    text: {
      description: 'The length is counted in Unicode code points.',
      allOf: [
        {type: 'string', maxLength: MAX_TEXT_LENGTH, pattern: NON_BLANK_PATTERN},
        {type: 'string', pattern: STORABLE_TEXT_PATTERN},
      ],
    },
    ...CLIENT_PROPERTIES,
  }),
  createObjectSchema('UsageEvent', {name: {type: 'string', enum: EVENT_NAMES}, ...CLIENT_PROPERTIES}),
  createObjectSchema('Health', {status: {type: 'string', enum: ['ok']}}),
  createObjectSchema('ErrorResponse', {
    statusCode: {type: 'integer'},
    error: {type: 'string'},
    message: {type: 'string'},
  }),
];

function createErrorResponse(description) {
  return {description, $ref: 'ErrorResponse#'};
}

export const BODY_ERROR_RESPONSES = {
  400: createErrorResponse('The body is not valid JSON or does not match the schema.'),
  413: createErrorResponse('The body is larger than 16 KB.'),
  415: createErrorResponse('The content type is not application/json.'),
};

export const AVAILABILITY_ERROR_RESPONSES = {
  429: createErrorResponse('The rate limit is exceeded.'),
  503: createErrorResponse('The database is unavailable, or the server is shutting down.'),
};
