import assert from 'node:assert/strict';
import {readText} from './projectFiles.mjs';

const SCENE_DELEGATE_PATH = 'ios/Milli/SceneDelegate.swift';

/** Returns the first capture group of `pattern` in the file. */
function readValue(filePath, pattern) {
  const match = readText(filePath).match(pattern);
  assert.ok(match, `${filePath} does not match ${pattern}`);
  return match[1];
}

/** If iOS used another timeout or key store item, an open PDF would stay visible above the lock screen. */
export function checkLockConstants() {
  const expected = {
    seconds: readValue('js/domain/pinPolicy.js', /const BACKGROUND_LOCK_MS = (\d+) \* 1000;/),
    pinItem: readValue('js/store/lockActions.js', /const PIN_ITEM = '(\w+)';/),
  };
  const actual = {
    seconds: readValue(SCENE_DELEGATE_PATH, /let backgroundLockSeconds: TimeInterval = (\d+)$/m),
    pinItem: readValue(SCENE_DELEGATE_PATH, /let pinItem = "(\w+)"$/m),
  };
  assert.deepEqual(
    actual,
    expected,
    `${SCENE_DELEGATE_PATH} has ${JSON.stringify(actual)}; expected ${JSON.stringify(expected)}`,
  );
  return `${expected.seconds} s`;
}
