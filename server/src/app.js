import fastifyPostgres from '@fastify/postgres';
import fastifyRateLimit from '@fastify/rate-limit';
import fastifySwagger from '@fastify/swagger';
import Fastify from 'fastify';
import {POOL_OPTIONS} from './database.js';
import {formatSchemaError, handleError, handleNotFound} from './errors.js';
import {createLoggingOptions} from './logging.js';
import {registerEventsRoute} from './routes/events.js';
import {registerFeedbackRoute} from './routes/feedback.js';
import {registerHealthRoute} from './routes/health.js';
import {SCHEMAS} from './schemas.js';

const MAX_BODY_BYTES = 16 * 1024;
// Above the app's 10 s timeout: on a slow network the app queues the feedback, whereas a 408 would mark it as failed.
const REQUEST_TIMEOUT_MS = 12_000;
const SOCKET_TIMEOUT_MS = 18_000;
const TIMEOUT_CHECK_INTERVAL_MS = 1000;
const RATE_LIMIT_WINDOW_MS = 60_000;

const SWAGGER_OPTIONS = {
  openapi: {openapi: '3.1.0', info: {title: 'Milli API', version: '1.0.0'}},
  refResolver: {buildLocalReference: (schema) => schema.$id},
};

/** Node closes only the connections that are idle when shutdown starts. A busy one would stay alive and block it. */
function disableKeepAliveOnShutdown(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (request, reply, payload, done) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
    done();
  });
}

/** Builds the app from the result of `loadConfig`, without listening. `logStream` defaults to standard output. */
export async function buildApp(config, {logStream} = {}) {
  const app = Fastify({
    ...createLoggingOptions({level: config.logLevel, stream: logStream}),
    trustProxy: config.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: SOCKET_TIMEOUT_MS,
    http: {headersTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS},
    // Fastify's defaults would accept extra properties and wrong types.
    ajv: {customOptions: {removeAdditional: false, coerceTypes: false}},
    schemaErrorFormatter: formatSchemaError,
  });

  disableKeepAliveOnShutdown(app);
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  SCHEMAS.forEach((schema) => app.addSchema(schema));

  await app.register(fastifySwagger, SWAGGER_OPTIONS);
  await app.register(fastifyPostgres, {connectionString: config.databaseUrl, ...POOL_OPTIONS});
  // Each route has its own counter, so events cannot exhaust the limit for feedback.
  await app.register(fastifyRateLimit, {global: false});

  const rateLimit = {max: config.rateLimitPerMinute, timeWindow: RATE_LIMIT_WINDOW_MS};
  await app.register(registerFeedbackRoute, {rateLimit});
  await app.register(registerEventsRoute, {rateLimit});
  await app.register(registerHealthRoute, {rateLimit});

  return app;
}
