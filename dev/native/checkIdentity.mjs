import assert from 'node:assert/strict';
import {KOTLIN_DIRECTORY} from './androidProject.mjs';
import {readJson, readText} from './projectFiles.mjs';
import {getBuildSettingValues, readXcodeObjects} from './xcodeProject.mjs';

// Gradle derives versionCode from package.json's version, with three digits per component.
const VERSION_PATTERN = /^\d{1,3}\.\d{1,3}\.\d{1,3}$/;

function assertBuildSetting(settingName, expectedValue) {
  for (const value of getBuildSettingValues(readXcodeObjects(), settingName)) {
    assert.ok(value === expectedValue, `Xcode's ${settingName} is ${value}; expected ${expectedValue}`);
  }
}

function assertFileContains(filePath, expectedText) {
  assert.ok(readText(filePath).includes(expectedText), `${filePath} does not contain ${expectedText}`);
}

/** Checks that both projects use package.json's version, app.json's component name and Android's `applicationId`. */
export function checkIdentity(applicationId) {
  const {version} = readJson('package.json');
  assert.match(version, VERSION_PATTERN, `package.json's version ${version} does not match ${VERSION_PATTERN}`);
  assertFileContains('android/app/build.gradle', 'versionName = appVersion');
  assertBuildSetting('MARKETING_VERSION', version);

  assertBuildSetting('PRODUCT_BUNDLE_IDENTIFIER', applicationId);

  const {name} = readJson('app.json');
  assertFileContains(`${KOTLIN_DIRECTORY}/MainActivity.kt`, `getMainComponentName(): String = "${name}"`);
  assertFileContains('ios/Milli/SceneDelegate.swift', `withModuleName: "${name}"`);
  return `${name} ${version}, ${applicationId}`;
}
