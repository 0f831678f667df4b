// A scene is one state of one screen: `{name, sampleId, keys, setUp}`. It opens the sample (or a fresh install),
// presses the controls labelled by the string `keys`, then runs `setUp(driver)`.

import {DIARY_SCENES} from './diaryScenes';
import {FAILURE_SCENES} from './failureScenes';
import {ONBOARDING_SCENES} from './onboardingScenes';
import {REPORT_SCENES} from './reportScenes';
import {SETTINGS_SCENES} from './settingsScenes';

export const SCENES = [...ONBOARDING_SCENES, ...DIARY_SCENES, ...REPORT_SCENES, ...SETTINGS_SCENES, ...FAILURE_SCENES];

export async function openScene(driver, {sampleId, keys = [], setUp}) {
  await driver.openApp(sampleId);
  await driver.pressControlsByKey(...keys);
  await setUp?.(driver);
  await driver.page.mouse.move(0, 0);
  // A later change of theme must not be observed halfway through a color transition.
  await driver.page.addStyleTag({content: '* {transition: none !important}'});
}
