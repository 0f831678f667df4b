import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createTestApp, EVENT, FEEDBACK} from './support/testApp.js';

const CLIENT = {remoteAddress: '203.0.113.7', headers: {'user-agent': 'PRIVATE', 'x-forwarded-for': '203.0.113.8'}};
const PRIVATE_FEEDBACK = {...FEEDBACK, text: 'PRIVATE\n    at PRIVATE (file.js:1:1)'};
const PRIVATE_VALUES = /PRIVATE|203\.0\.113/;

const UNLOGGED_REQUESTS = [
  ['accepted feedback', '/feedback', PRIVATE_FEEDBACK],
  ['an accepted event', '/events', EVENT],
  ['invalid feedback', '/feedback', {...PRIVATE_FEEDBACK, os: 'PRIVATE'}],
  ['broken JSON', '/feedback', '{"text": PRIVATE'],
  ['an unknown route', '/PRIVATE?text=PRIVATE', PRIVATE_FEEDBACK],
  ['a malformed URL', '/%PRIVATE', PRIVATE_FEEDBACK],
];

async function getColumnTypes(database, tableName) {
  const statement = 'SELECT column_name, data_type FROM information_schema.columns WHERE table_name = $1';
  const rows = await database.queryRows(statement, [tableName]);
  return Object.fromEntries(rows.map((row) => [row.column_name, row.data_type]));
}

describe('tables', () => {
  it('should add only a UUID and a date to feedback', async (t) => {
    const {database} = await createTestApp(t);

    const columnTypes = await getColumnTypes(database, 'feedback');

    assert.deepEqual(columnTypes, {id: 'uuid', received_on: 'date', text: 'text', app_version: 'text', os: 'text'});
  });

  it('should add only a count and a date to events', async (t) => {
    const {database} = await createTestApp(t);

    const columnTypes = await getColumnTypes(database, 'event_counts');

    assert.deepEqual(columnTypes, {
      received_on: 'date',
      name: 'text',
      app_version: 'text',
      os: 'text',
      event_count: 'bigint',
    });
  });

  for (const url of ['/feedback', '/events']) {
    it(`should not be readable through GET ${url}`, async (t) => {
      const {app} = await createTestApp(t);

      const response = await app.inject(url);

      assert.equal(response.statusCode, 404);
    });
  }
});

describe('log', () => {
  for (const [description, url, payload] of UNLOGGED_REQUESTS) {
    it(`should have no line for ${description}`, async (t) => {
      const {postJson, logLines} = await createTestApp(t);

      await postJson(url, payload, CLIENT);

      assert.deepEqual(logLines, []);
    });
  }

  it('should have the code of a database error, but not the value that it quotes', async (t) => {
    const {postJson, database, logLines} = await createTestApp(t);
    await database.queryRows('ALTER TABLE feedback ALTER COLUMN text TYPE integer USING 0');

    await postJson('/feedback', PRIVATE_FEEDBACK, CLIENT);

    assert.equal(JSON.parse(logLines[0]).code, '22P02');
    assert.doesNotMatch(logLines.join(''), PRIVATE_VALUES);
  });

  it('should not name the route of a request that fails in an outage', async (t) => {
    const {postJson, database, logLines} = await createTestApp(t);
    await database.startOutage();

    await postJson('/feedback', FEEDBACK);

    assert.doesNotMatch(logLines[0], /feedback/i);
  });

  it('should have the stack frames of an unexpected error, but not its message', async (t) => {
    const {app, postJson, logLines} = await createTestApp(t);
    app.post('/failure', async (request) => {
      throw new TypeError(request.body.text);
    });

    await postJson('/failure', PRIVATE_FEEDBACK, CLIENT);

    assert.match(JSON.parse(logLines[0]).err.stack[0], /anonymity\.test\.js/);
    assert.doesNotMatch(logLines.join(''), PRIVATE_VALUES);
  });
});
