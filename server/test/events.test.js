import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createTestApp, EVENT} from './support/testApp.js';

const SELECT_COUNTS = `
  SELECT name, app_version AS "appVersion", os, event_count::integer AS "eventCount"
  FROM event_counts
  ORDER BY received_on, name, app_version, os`;

describe('POST /events', () => {
  for (const name of ['app_opened', 'report_created', 'feedback_sent', 'app_error']) {
    it(`should count ${name}`, async (t) => {
      const {postJson, database} = await createTestApp(t);

      const response = await postJson('/events', {...EVENT, name});

      assert.equal(response.statusCode, 204);
      assert.deepEqual(await database.queryRows(SELECT_COUNTS), [{...EVENT, name, eventCount: 1}]);
    });
  }

  it('should count each of 300 concurrent events once', async (t) => {
    const {postJson, database} = await createTestApp(t, {RATE_LIMIT_PER_MINUTE: '300'});
    const otherEvent = {...EVENT, appVersion: '1.1.0'};
    const events = [...Array(200).fill(EVENT), ...Array(100).fill(otherEvent)];

    await Promise.all(events.map((event) => postJson('/events', event)));

    assert.deepEqual(await database.queryRows(SELECT_COUNTS), [
      {...EVENT, eventCount: 200},
      {...otherEvent, eventCount: 100},
    ]);
  });

  it('should start a new count each day', async (t) => {
    const {postJson, database} = await createTestApp(t);
    await postJson('/events', EVENT);
    await database.queryRows('UPDATE event_counts SET received_on = received_on - 1');

    await postJson('/events', EVENT);

    assert.deepEqual(await database.queryRows(SELECT_COUNTS), [
      {...EVENT, eventCount: 1},
      {...EVENT, eventCount: 1},
    ]);
  });

  it('should respond 400 to an unknown event name', async (t) => {
    const {postJson} = await createTestApp(t);

    const response = await postJson('/events', {...EVENT, name: 'period_started'});

    assert.equal(response.statusCode, 400);
    assert.equal(
      response.json().message,
      'body/name must be one of app_opened, report_created, feedback_sent, app_error',
    );
  });

  it('should respond 400 to an extra field', async (t) => {
    const {postJson} = await createTestApp(t);

    const response = await postJson('/events', {...EVENT, totalMl: 86});

    assert.equal(response.statusCode, 400);
  });
});
