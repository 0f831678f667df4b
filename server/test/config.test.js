import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {inspect} from 'node:util';
import {loadConfig} from '../src/config.js';

const DATABASE_URL = 'postgres:///milli';

describe('loadConfig', () => {
  it('should apply the documented defaults', () => {
    assert.deepEqual(loadConfig({DATABASE_URL}), {
      databaseUrl: DATABASE_URL,
      host: '127.0.0.1',
      port: 3000,
      logLevel: 'info',
      rateLimitPerMinute: 60,
      trustProxy: false,
    });
  });

  it('should require DATABASE_URL', () => {
    assert.throws(() => loadConfig({}), /DATABASE_URL/);
  });

  for (const [name, value] of Object.entries({PORT: 'http', RATE_LIMIT_PER_MINUTE: '0', LOG_LEVEL: 'trace'})) {
    it(`should reject ${name}=${value}`, () => {
      assert.throws(() => loadConfig({DATABASE_URL, [name]: value}), new RegExp(name));
    });
  }

  it('should omit an invalid DATABASE_URL from the error', () => {
    assert.throws(
      () => loadConfig({DATABASE_URL: 'user:PRIVATE@host'}),
      (error) => !inspect(error, {depth: null}).includes('PRIVATE'),
    );
  });
});
