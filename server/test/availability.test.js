import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {lockTable} from './support/tableLock.js';
import {createTestApp, EVENT, FEEDBACK} from './support/testApp.js';

const UNAVAILABLE_BODY = {
  statusCode: 503,
  error: 'Service Unavailable',
  message: 'The service is temporarily unavailable',
};

const ROUTES = [
  {request: {method: 'POST', url: '/feedback', payload: FEEDBACK}, successStatus: 204},
  {request: {method: 'POST', url: '/events', payload: EVENT}, successStatus: 204},
  {request: {method: 'GET', url: '/health'}, successStatus: 200},
];

describe('GET /health', () => {
  it('should report ok when the database is reachable', async (t) => {
    const {app} = await createTestApp(t);

    const response = await app.inject('/health');

    assert.deepEqual(response.json(), {status: 'ok'});
  });

  it('should respond 503 when a table is missing', async (t) => {
    const {app, database} = await createTestApp(t);
    await database.queryRows('DROP TABLE feedback');

    const response = await app.inject('/health');

    assert.equal(response.statusCode, 503);
  });
});

describe('database outage', () => {
  for (const {request, successStatus} of ROUTES) {
    it(`should make ${request.url} respond 503 without internals`, async (t) => {
      const {app, database} = await createTestApp(t);
      await database.startOutage();

      const response = await app.inject(request);

      assert.equal(response.statusCode, 503);
      assert.deepEqual(response.json(), UNAVAILABLE_BODY);
    });

    it(`should not affect ${request.url} after it ends`, async (t) => {
      const {app, database} = await createTestApp(t);
      await app.inject(request);
      await database.startOutage();
      await app.inject(request);
      await database.endOutage();

      const response = await app.inject(request);

      assert.equal(response.statusCode, successStatus);
    });
  }
});

describe('statement timeout', () => {
  it('should cancel a blocked insert, so that a retry creates no duplicate', async (t) => {
    const {postJson, database} = await createTestApp(t);
    const lock = await lockTable(database.url, 'feedback');

    const response = await postJson('/feedback', FEEDBACK);
    await lock.releaseLock();

    assert.equal(response.statusCode, 503);
    assert.deepEqual(await database.queryRows('SELECT text FROM feedback'), []);
  });
});
