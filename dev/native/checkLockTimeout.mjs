import assert from 'node:assert/strict';
import {readText} from './projectFiles.mjs';

const PIN_POLICY_PATH = 'js/domain/pinPolicy.js';
const SCENE_DELEGATE_PATH = 'ios/Milli/SceneDelegate.swift';

/** Returns the first capture group of `pattern` in the file, as a number. */
function readNumber(filePath, pattern) {
  const match = readText(filePath).match(pattern);
  assert.ok(match, `${filePath} does not match ${pattern}`);
  return Number(match[1]);
}

/** With a longer timeout on iOS, an open PDF would stay visible above the lock screen. */
export function checkLockTimeout() {
  const expectedSeconds = readNumber(PIN_POLICY_PATH, /const BACKGROUND_LOCK_MS = (\d+) \* 1000;/);
  const iosSeconds = readNumber(SCENE_DELEGATE_PATH, /let backgroundLockSeconds: TimeInterval = (\d+)$/m);
  assert.ok(
    iosSeconds === expectedSeconds,
    `backgroundLockSeconds in ${SCENE_DELEGATE_PATH} is ${iosSeconds}; expected ${expectedSeconds}, as in ${PIN_POLICY_PATH}`,
  );
  return `${expectedSeconds} s`;
}
