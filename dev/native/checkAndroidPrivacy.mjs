import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {MANIFEST_PATH, RESOURCE_DIRECTORY} from './androidProject.mjs';
import {assertFileExists, getAttributeValues, readXml} from './projectFiles.mjs';

function getPermissions(manifestPath) {
  return getAttributeValues(readXml(manifestPath), 'uses-permission', 'android:name');
}

function checkBackupDisabled() {
  const application = readXml(MANIFEST_PATH).getElementsByTagName('application').item(0);
  const expectedAttributes = {
    'android:allowBackup': 'false',
    'android:fullBackupContent': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  };
  for (const [name, expectedValue] of Object.entries(expectedAttributes)) {
    const value = application.getAttribute(name);
    assert.ok(value === expectedValue, `${name} is ${value}; expected ${expectedValue}`);
  }
}

/** The manifest merger adds a library's permissions to the app without a warning. */
function checkPermissions(libraryManifestPath) {
  const listedPermissions = getPermissions(MANIFEST_PATH);
  for (const permission of getPermissions(libraryManifestPath)) {
    assert.ok(
      listedPermissions.includes(permission),
      `${libraryManifestPath} adds ${permission}; declare or remove it in ${MANIFEST_PATH}`,
    );
  }
}

/** An app resource must override each FileProvider's paths with the cache directory shared/. */
function checkFileProviders(libraryManifestPath) {
  const resourceNames = Array.from(readXml(libraryManifestPath).getElementsByTagName('meta-data'))
    .filter((element) => element.getAttribute('android:name') === 'android.support.FILE_PROVIDER_PATHS')
    .map((element) => element.getAttribute('android:resource').slice(1));

  for (const resourceName of resourceNames) {
    const overridePath = `${RESOURCE_DIRECTORY}/${resourceName}.xml`;
    assertFileExists(overridePath, libraryManifestPath);
    const exposedPaths = Array.from(readXml(overridePath).documentElement.getElementsByTagName('*'))
      .map((element) => `${element.tagName} ${element.getAttribute('path')}`)
      .join(', ');
    assert.ok(
      exposedPaths === 'cache-path shared/',
      `${overridePath} exposes ${exposedPaths}; expected cache-path shared/`,
    );
  }
}

/** `linkedLibraries` is the `dependencies` object that `react-native config` prints. */
export function checkAndroidPrivacy(linkedLibraries) {
  const libraryManifestPaths = Object.values(linkedLibraries)
    .filter((library) => library.platforms.android)
    .map((library) => path.join(library.platforms.android.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));

  checkBackupDisabled();
  for (const manifestPath of libraryManifestPaths) {
    checkPermissions(manifestPath);
    checkFileProviders(manifestPath);
  }
  return `${libraryManifestPaths.length} library manifests`;
}
