import {STATUS_CODES} from 'node:http';
import {DatabaseUnavailableError} from './database.js';
import {PATTERN_MESSAGES} from './schemas.js';

function describeViolation({keyword, params, message}) {
  switch (keyword) {
    case 'pattern':
      return PATTERN_MESSAGES[params.pattern];
    case 'enum':
      return `must be one of ${params.allowedValues.join(', ')}`;
    default:
      return message;
  }
}

/** Fastify's `schemaErrorFormatter`. The message names the field and its rule, but not the value. */
export function formatSchemaError([violation], requestPart) {
  return new Error(`${requestPart}${violation.instancePath} ${describeViolation(violation)}`);
}

function sendError(reply, statusCode, message) {
  reply.code(statusCode).send({statusCode, error: STATUS_CODES[statusCode], message});
}

export function handleNotFound(request, reply) {
  sendError(reply, 404, 'Route not found');
}

export function handleError(error, request, reply) {
  if (error.statusCode >= 400 && error.statusCode < 500) {
    sendError(reply, error.statusCode, error.message);
  } else if (error instanceof DatabaseUnavailableError) {
    // No stack trace: it names the route, which would record the time at which a user sent feedback.
    request.server.log.error({code: error.cause.code}, 'Database query failed');
    sendError(reply, 503, 'The service is temporarily unavailable');
  } else {
    request.server.log.error({err: error}, 'Request handler failed');
    sendError(reply, 500, 'The request could not be processed');
  }
}
