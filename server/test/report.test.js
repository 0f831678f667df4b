import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import path from 'node:path';
import {describe, it} from 'node:test';
import {promisify} from 'node:util';
import {escapeText} from '../src/report/escapeText.js';
import {createTestApp, EVENT, FEEDBACK} from './support/testApp.js';

const SCRIPT_PATH = path.join(import.meta.dirname, '..', 'scripts', 'printReport.js');

const ESCAPE_CASES = [
  ['a terminal escape sequence', '\u001b[2J', '\\u{1b}[2J'],
  ['a C1 control character', '\u009b2J', '\\u{9b}2J'],
  ['backspace and delete', 'a\b\u007f', 'a\\u{8}\\u{7f}'],
  ['line breaks', 'a\r\nb\u2028\u2029', 'a\\r\\nb\\u{2028}\\u{2029}'],
  ['bidirectional controls', '\u202e\u2066\u200f\u061c', '\\u{202e}\\u{2066}\\u{200f}\\u{61c}'],
  ['invisible format characters', '\u200b\u{e0041}', '\\u{200b}\\u{e0041}'],
  ['a backslash', '\\n', '\\\\n'],
];

async function runReport(database, commandArguments = []) {
  const env = {...process.env, DATABASE_URL: database.url};
  const {stdout} = await promisify(execFile)(process.execPath, [SCRIPT_PATH, ...commandArguments], {env});
  return stdout;
}

describe('escapeText', () => {
  for (const [description, text, expectedText] of ESCAPE_CASES) {
    it(`should escape ${description}`, () => {
      assert.equal(escapeText(text), expectedText);
    });
  }

  it('should keep letters, punctuation and emoji', () => {
    assert.equal(escapeText('Größe: "groß" 大 🩸'), 'Größe: "groß" 大 🩸');
  });
});

describe('npm run report', () => {
  it('should print feedback as one escaped line', async (t) => {
    const {postJson, database} = await createTestApp(t);
    await postJson('/feedback', {...FEEDBACK, text: '\u001b[31mred\nnext'});

    assert.match(await runReport(database), /^\d{4}-\d\d-\d\d +iOS +1\.0\.0 +\\u\{1b\}\[31mred\\nnext$/m);
  });

  it('should print daily event counts', async (t) => {
    const {postJson, database} = await createTestApp(t);
    await postJson('/events', EVENT);
    await postJson('/events', EVENT);

    assert.match(await runReport(database), /^\d{4}-\d\d-\d\d +Android +1\.0\.0 +app_opened +2$/m);
  });

  it('should omit rows that are older than --days', async (t) => {
    const {postJson, database} = await createTestApp(t);
    await postJson('/feedback', FEEDBACK);
    await database.queryRows('UPDATE feedback SET received_on = received_on - 7');

    assert.equal(await runReport(database, ['--days', '7']), 'Feedback\nNone\n\nDaily event counts\nNone\n');
  });

  it('should reject a --days value that is not an integer', async (t) => {
    const {database} = await createTestApp(t);

    await assert.rejects(runReport(database, ['--days', 'week']), {code: 1, stderr: /--days must be an integer/});
  });
});
