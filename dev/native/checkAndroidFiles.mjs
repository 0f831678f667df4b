import assert from 'node:assert/strict';
import path from 'node:path';
import {KOTLIN_DIRECTORY, MANIFEST_PATH, RESOURCE_DIRECTORY} from './androidProject.mjs';
import {assertFileExists, getAttributeValues, listFiles, readText, readXml} from './projectFiles.mjs';

// Matches "@drawable/name". Names with the prefix "abc_" belong to AppCompat.
const RESOURCE_REFERENCE_PATTERN = /@[a-z]+\/(?!abc_)[\w.]+/g;
// Referenced by name from JavaScript only, so the Android build does not detect its absence.
const NOTIFICATION_ICON = '@drawable/ic_notification';

/** Returns the resources that the file defines, such as "@color/primary". */
function getDefinedResources(filePath) {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${path.parse(filePath).name}`];
  }
  return Array.from(readXml(filePath).documentElement.childNodes)
    .filter((node) => node.nodeType === node.ELEMENT_NODE)
    .map((element) => `@${element.tagName}/${element.getAttribute('name')}`);
}

function checkManifestClasses() {
  const componentNames = getAttributeValues(readXml(MANIFEST_PATH), '*', 'android:name');
  for (const className of componentNames.filter((name) => name.startsWith('.'))) {
    assertFileExists(`${KOTLIN_DIRECTORY}/${className.slice(1)}.kt`, MANIFEST_PATH);
  }
}

/** Checks that every XML file parses, and that the resources and classes that it references exist. */
export function checkAndroidFiles() {
  const resourcePaths = listFiles(RESOURCE_DIRECTORY).filter((filePath) => /\.(xml|png)$/.test(filePath));
  const definedResources = new Set(resourcePaths.flatMap(getDefinedResources));
  const xmlPaths = [MANIFEST_PATH, ...resourcePaths.filter((filePath) => filePath.endsWith('.xml'))];

  for (const xmlPath of xmlPaths) {
    readXml(xmlPath);
    for (const [reference] of readText(xmlPath).matchAll(RESOURCE_REFERENCE_PATTERN)) {
      assert.ok(definedResources.has(reference), `${xmlPath} references ${reference}, which is not defined`);
    }
  }
  assert.ok(definedResources.has(NOTIFICATION_ICON), `${NOTIFICATION_ICON} is not defined`);
  checkManifestClasses();
  return `${xmlPaths.length} XML files`;
}
