import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createTestApp, EVENT, FEEDBACK} from './support/testApp.js';

const ONE_PER_MINUTE = {RATE_LIMIT_PER_MINUTE: '1'};
const PROXY_ADDRESS = '192.0.2.1';

function createProxyOptions(forwardedFor) {
  return {remoteAddress: PROXY_ADDRESS, headers: {'x-forwarded-for': forwardedFor}};
}

describe('rate limit', () => {
  for (const [url, payload] of Object.entries({'/feedback': FEEDBACK, '/events': EVENT})) {
    it(`should make ${url} respond 429 above the limit`, async (t) => {
      const {postJson} = await createTestApp(t, ONE_PER_MINUTE);
      await postJson(url, payload);

      const response = await postJson(url, payload);

      assert.equal(response.statusCode, 429);
    });
  }

  it('should not count events against feedback', async (t) => {
    const {postJson} = await createTestApp(t, ONE_PER_MINUTE);
    await postJson('/events', EVENT);

    const response = await postJson('/feedback', FEEDBACK);

    assert.equal(response.statusCode, 204);
  });

  it('should count each address separately', async (t) => {
    const {postJson} = await createTestApp(t, ONE_PER_MINUTE);
    await postJson('/feedback', FEEDBACK, {remoteAddress: '203.0.113.1'});

    const response = await postJson('/feedback', FEEDBACK, {remoteAddress: '203.0.113.2'});

    assert.equal(response.statusCode, 204);
  });

  it('should ignore X-Forwarded-For by default', async (t) => {
    const {postJson} = await createTestApp(t, ONE_PER_MINUTE);
    await postJson('/feedback', FEEDBACK, createProxyOptions('203.0.113.1'));

    const response = await postJson('/feedback', FEEDBACK, createProxyOptions('203.0.113.2'));

    assert.equal(response.statusCode, 429);
  });

  it('should use X-Forwarded-For from a trusted proxy', async (t) => {
    const {postJson} = await createTestApp(t, {...ONE_PER_MINUTE, TRUSTED_PROXIES: PROXY_ADDRESS});
    await postJson('/feedback', FEEDBACK, createProxyOptions('203.0.113.1'));

    const response = await postJson('/feedback', FEEDBACK, createProxyOptions('203.0.113.2'));

    assert.equal(response.statusCode, 204);
  });
});
