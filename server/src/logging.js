function getStackFrames({stack = '', message = ''}) {
  // `stack` starts with `message`, whose lines can look like stack frames.
  const messageLineCount = message.split('\n').length;
  const lines = stack.split('\n').slice(messageLineCount);
  return lines.map((line) => line.trim());
}

/** Omits `message`, `detail` and every other property, since PostgreSQL and parser errors quote request values. */
function serializeError(error) {
  return {type: error.constructor.name, code: error.code, stack: getStackFrames(error)};
}

/**
 * Returns Fastify's logging options. `request.log` and `reply.log` are silent: even a line without an address or a URL
 * would give a stored row its time of arrival.
 */
export function createLoggingOptions({level, stream}) {
  let requestLogger;
  return {
    logger: {level, stream, serializers: {err: serializeError}},
    childLoggerFactory(logger) {
      requestLogger ??= logger.child({}, {level: 'silent'});
      return requestLogger;
    },
  };
}
