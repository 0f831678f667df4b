import envSchema from 'env-schema';

const ENVIRONMENT_SCHEMA = {
  type: 'object',
  required: ['DATABASE_URL'],
  properties: {
    DATABASE_URL: {type: 'string', pattern: '^postgres(ql)?://'},
    HOST: {type: 'string', minLength: 1, default: '127.0.0.1'},
    PORT: {type: 'integer', minimum: 0, maximum: 65535, default: 3000},
    LOG_LEVEL: {enum: ['silent', 'error', 'warn', 'info'], default: 'info'},
    RATE_LIMIT_PER_MINUTE: {type: 'integer', minimum: 1, default: 60},
    TRUSTED_PROXIES: {type: 'string', default: ''},
  },
};

/** Validates the variables in `environment`. The error names each invalid variable, but not its value. */
export function loadConfig(environment) {
  const variables = envSchema({schema: ENVIRONMENT_SCHEMA, data: {...environment}, env: false});
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustProxy: variables.TRUSTED_PROXIES || false,
  };
}
