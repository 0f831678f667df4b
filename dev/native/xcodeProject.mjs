import plist from 'plist';
import xcode from 'xcode';
import {parseFile, resolvePath} from './projectFiles.mjs';

export const PBXPROJ_PATH = 'ios/Milli.xcodeproj/project.pbxproj';
export const INFO_PLIST_PATH = 'ios/Milli/Info.plist';

export function readInfoPlist() {
  return parseFile(INFO_PLIST_PATH, plist.parse);
}

/** Returns the objects of project.pbxproj, keyed by id. */
export function readXcodeObjects() {
  const sections = xcode.project(resolvePath(PBXPROJ_PATH)).parseSync().hash.project.objects;
  return Object.assign({}, ...Object.values(sections));
}

export function filterByType(xcodeObjects, type) {
  return Object.values(xcodeObjects).filter((xcodeObject) => xcodeObject.isa === type);
}

/** The parser keeps the quotation marks of quoted strings. */
export function removeQuotes(value) {
  return String(value).replace(/^"|"$/g, '');
}

/** Returns the value of `settingName` in each build configuration of the app target. */
export function getBuildSettingValues(xcodeObjects, settingName) {
  const [target] = filterByType(xcodeObjects, 'PBXNativeTarget');
  const {buildConfigurations} = xcodeObjects[target.buildConfigurationList];
  return buildConfigurations.map(({value: id}) => removeQuotes(xcodeObjects[id].buildSettings[settingName]));
}
