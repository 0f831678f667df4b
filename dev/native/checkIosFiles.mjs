import assert from 'node:assert/strict';
import path from 'node:path';
import plist from 'plist';
import {
  assertFileExists,
  getAttributeValues,
  listFiles,
  parseFile,
  readJson,
  readXml,
  resolvePath,
} from './projectFiles.mjs';
import {
  filterByType,
  INFO_PLIST_PATH,
  PBXPROJ_PATH,
  readInfoPlist,
  readXcodeObjects,
  removeQuotes,
} from './xcodeProject.mjs';

const SOURCE_DIRECTORY = 'ios/Milli';
const ASSET_CATALOG_DIRECTORY = 'ios/Milli/Images.xcassets';
const PRIVACY_MANIFEST_PATH = 'ios/Milli/PrivacyInfo.xcprivacy';
const SCHEME_PATH = 'ios/Milli.xcodeproj/xcshareddata/xcschemes/Milli.xcscheme';
const TEXT_FONT_DIRECTORY = 'assets/fonts';
// The library's podspec copies this directory's font into the app.
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const TARGET_FILE_PATTERN = /\.(swift|storyboard|strings|xcprivacy|ttf)$/;

/** Returns the absolute paths of the files that the Sources and Resources build phases contain. */
function getTargetFilePaths(xcodeObjects) {
  const buildPhases = [
    ...filterByType(xcodeObjects, 'PBXSourcesBuildPhase'),
    ...filterByType(xcodeObjects, 'PBXResourcesBuildPhase'),
  ];
  const buildFiles = buildPhases.flatMap((phase) => phase.files).map(({value: id}) => xcodeObjects[id]);
  const fileReferences = buildFiles.flatMap(({fileRef}) => {
    const reference = xcodeObjects[fileRef];
    const isLocalized = reference.isa === 'PBXVariantGroup';
    return isLocalized ? reference.children.map(({value: id}) => xcodeObjects[id]) : [reference];
  });
  return fileReferences.map((reference) => resolvePath('ios', removeQuotes(reference.path)));
}

function checkTargetMembership(targetFilePaths) {
  for (const filePath of targetFilePaths) {
    assertFileExists(filePath, PBXPROJ_PATH);
  }
  const expectedPaths = [SOURCE_DIRECTORY, TEXT_FONT_DIRECTORY]
    .flatMap(listFiles)
    .filter((filePath) => TARGET_FILE_PATTERN.test(filePath));
  for (const filePath of expectedPaths) {
    assert.ok(targetFilePaths.includes(filePath), `${filePath} is not in a build phase of ${PBXPROJ_PATH}`);
  }
}

function checkScheme(xcodeObjects) {
  for (const targetId of getAttributeValues(readXml(SCHEME_PATH), 'BuildableReference', 'BlueprintIdentifier')) {
    assert.ok(xcodeObjects[targetId], `${SCHEME_PATH} references target ${targetId}, which does not exist`);
  }
}

function checkPropertyLists() {
  for (const filePath of [INFO_PLIST_PATH, PRIVACY_MANIFEST_PATH]) {
    // plist.parse accepts some malformed XML that readXml rejects.
    readXml(filePath);
    parseFile(filePath, plist.parse);
  }
}

function checkFonts() {
  const expectedFonts = [TEXT_FONT_DIRECTORY, ICON_FONT_DIRECTORY]
    .flatMap(listFiles)
    .filter((filePath) => filePath.endsWith('.ttf'))
    .map((filePath) => path.basename(filePath));
  const {UIAppFonts} = readInfoPlist();
  assert.deepEqual(
    new Set(UIAppFonts),
    new Set(expectedFonts),
    `UIAppFonts is ${UIAppFonts}; expected ${expectedFonts}`,
  );
}

function checkLaunchScreen() {
  const storyboardPath = `${SOURCE_DIRECTORY}/${readInfoPlist().UILaunchStoryboardName}.storyboard`;
  const storyboard = readXml(storyboardPath);
  for (const imageName of getAttributeValues(storyboard, 'imageView', 'image')) {
    assertFileExists(`${ASSET_CATALOG_DIRECTORY}/${imageName}.imageset`, storyboardPath);
  }
  for (const colorName of getAttributeValues(storyboard, 'color', 'name')) {
    assertFileExists(`${ASSET_CATALOG_DIRECTORY}/${colorName}.colorset`, storyboardPath);
  }
}

function checkAssetCatalog() {
  const contentsPaths = listFiles(ASSET_CATALOG_DIRECTORY).filter((filePath) => filePath.endsWith('Contents.json'));
  for (const contentsPath of contentsPaths) {
    const {images = []} = readJson(contentsPath);
    for (const {filename} of images.filter((image) => image.filename)) {
      assertFileExists(path.join(path.dirname(contentsPath), filename), contentsPath);
    }
  }
}

/** Checks that the Xcode project's files parse, and that the files that they reference exist. */
export function checkIosFiles() {
  const xcodeObjects = readXcodeObjects();
  const targetFilePaths = getTargetFilePaths(xcodeObjects);

  checkTargetMembership(targetFilePaths);
  checkScheme(xcodeObjects);
  checkPropertyLists();
  checkFonts();
  checkLaunchScreen();
  checkAssetCatalog();
  return `${targetFilePaths.length} sources and resources`;
}
