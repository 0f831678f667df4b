import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {migrateDatabase} from '../src/migrate.js';
import {createTestApp} from './support/testApp.js';

describe('migrateDatabase', () => {
  it('should apply nothing to a migrated database', async (t) => {
    const {database} = await createTestApp(t);

    assert.deepEqual(await migrateDatabase(database.url), []);
  });
});
