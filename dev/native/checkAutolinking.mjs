import assert from 'node:assert/strict';
import fs from 'node:fs';
import {readJson, resolvePath} from './projectFiles.mjs';
import {PLATFORMS} from './reactNativeCli.mjs';

function hasNativeCode(packageName) {
  const entryNames = fs.readdirSync(resolvePath('node_modules', packageName));
  return entryNames.some((name) => name === 'android' || name.endsWith('.podspec'));
}

/** `linkedLibraries` is the `dependencies` object that `react-native config` prints. */
export function checkAutolinking(linkedLibraries) {
  const packageNames = Object.keys(readJson('package.json').dependencies)
    .filter((packageName) => packageName !== 'react-native')
    .filter(hasNativeCode);

  for (const packageName of packageNames) {
    for (const platform of PLATFORMS) {
      assert.ok(linkedLibraries[packageName]?.platforms[platform], `${packageName} is not autolinked for ${platform}`);
    }
  }
  return `${packageNames.length} libraries`;
}
