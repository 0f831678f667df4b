// Runs the checks of the Android and iOS projects that require neither SDK.
import fs from 'node:fs';
import {checkAndroidFiles} from './checkAndroidFiles.mjs';
import {checkAndroidPrivacy} from './checkAndroidPrivacy.mjs';
import {checkAutolinking} from './checkAutolinking.mjs';
import {checkCodegen} from './checkCodegen.mjs';
import {checkIdentity} from './checkIdentity.mjs';
import {checkIosFiles} from './checkIosFiles.mjs';
import {checkLockConstants} from './checkLockConstants.mjs';
import {checkReleaseBundle} from './checkReleaseBundle.mjs';
import {OUTPUT_DIRECTORY} from './projectFiles.mjs';
import {PLATFORMS, runReactNative} from './reactNativeCli.mjs';

/** `check` returns a one-line summary or throws. A failure sets the exit code, and the remaining checks still run. */
function runCheck(title, check) {
  try {
    console.log(`PASS ${title}: ${check()}`);
  } catch (error) {
    console.error(`FAIL ${title}: ${error.message}`);
    process.exitCode = 1;
  }
}

fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
const {dependencies: linkedLibraries, project} = JSON.parse(runReactNative(['config']));

runCheck('Identity', () => checkIdentity(project.android.applicationId));
runCheck('Autolinking', () => checkAutolinking(linkedLibraries));
runCheck('Android files', checkAndroidFiles);
runCheck('Android privacy', () => checkAndroidPrivacy(linkedLibraries));
runCheck('iOS files', checkIosFiles);
runCheck('Lock constants', checkLockConstants);
for (const platform of PLATFORMS) {
  runCheck(`Codegen (${platform})`, () => checkCodegen(platform));
  runCheck(`Release bundle (${platform})`, () => checkReleaseBundle(platform));
}
