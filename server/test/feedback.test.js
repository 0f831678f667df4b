import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createTestApp, FEEDBACK} from './support/testApp.js';

const VALID_TEXTS = {
  'one character': 'a',
  '1,000 characters': 'a'.repeat(1000),
  '1,000 code points outside the Basic Multilingual Plane': '🩸'.repeat(1000),
  'line breaks and umlauts': 'Größe\nfehlt',
  'quotes and backslashes': `it's "fine"; \\ $1 --`,
};

const INVALID_FIELDS = [
  ['empty text', {text: ''}, 'body/text must not be blank'],
  ['whitespace-only text', {text: ' \n\t\u00a0\u3000'}, 'body/text must not be blank'],
  ['1,001 characters', {text: 'a'.repeat(1001)}, 'body/text must NOT have more than 1000 characters'],
  ['NUL', {text: 'a\u0000b'}, 'body/text must not contain NUL or a lone surrogate'],
  ['a lone high surrogate', {text: 'a\ud83e'}, 'body/text must not contain NUL or a lone surrogate'],
  ['a lone low surrogate', {text: '\ude78a'}, 'body/text must not contain NUL or a lone surrogate'],
  ['a number as text', {text: 5}, 'body/text must be string'],
  ['an array as text', {text: ['a']}, 'body/text must be string'],
  ['null as text', {text: null}, 'body/text must be string'],
  ['a missing field', {os: undefined}, "body must have required property 'os'"],
  ['an extra field', {deviceId: 'a1'}, 'body must NOT have additional properties'],
  ['an unknown os', {os: 'iOS 19.1'}, 'body/os must be one of iOS, Android'],
  ['free text as appVersion', {appVersion: '1.0.0 Pixel'}, 'body/appVersion must be a version such as 1.2.0'],
];

const INVALID_BODIES = {'broken JSON': '{"text": ', 'an empty body': '', 'a JSON array': '[]', 'JSON null': 'null'};

describe('POST /feedback', () => {
  it('should store the feedback that it acknowledges', async (t) => {
    const {postJson, database} = await createTestApp(t);

    const response = await postJson('/feedback', FEEDBACK);

    assert.equal(response.statusCode, 204);
    assert.deepEqual(await database.queryRows('SELECT text, app_version AS "appVersion", os FROM feedback'), [
      FEEDBACK,
    ]);
  });

  for (const [description, text] of Object.entries(VALID_TEXTS)) {
    it(`should store ${description} unchanged`, async (t) => {
      const {postJson, database} = await createTestApp(t);

      await postJson('/feedback', {...FEEDBACK, text});

      assert.deepEqual(await database.queryRows('SELECT text FROM feedback'), [{text}]);
    });
  }

  for (const [description, fields, message] of INVALID_FIELDS) {
    it(`should respond 400 to ${description}`, async (t) => {
      const {postJson} = await createTestApp(t);

      const response = await postJson('/feedback', {...FEEDBACK, ...fields});

      assert.equal(response.statusCode, 400);
      assert.equal(response.json().message, message);
    });
  }

  for (const [description, body] of Object.entries(INVALID_BODIES)) {
    it(`should respond 400 to ${description}`, async (t) => {
      const {postJson} = await createTestApp(t);

      const response = await postJson('/feedback', body);

      assert.equal(response.statusCode, 400);
    });
  }

  it('should accept a body of exactly 16 KB', async (t) => {
    const {postJson} = await createTestApp(t);

    const response = await postJson('/feedback', JSON.stringify(FEEDBACK).padEnd(16_384));

    assert.equal(response.statusCode, 204);
  });

  it('should respond 413 to a body over 16 KB', async (t) => {
    const {postJson} = await createTestApp(t);

    const response = await postJson('/feedback', JSON.stringify(FEEDBACK).padEnd(16_385));

    assert.equal(response.statusCode, 413);
  });

  it('should respond 415 to text/plain', async (t) => {
    const {postJson} = await createTestApp(t);

    const response = await postJson('/feedback', JSON.stringify(FEEDBACK), {headers: {'content-type': 'text/plain'}});

    assert.equal(response.statusCode, 415);
  });
});
