// Writes build/screenshots/<variant>/<scene>.png, and prints each text that is clipped or breaks inside a word.

import {test} from '@playwright/test';
import {createDriver} from '../../test/browser/createDriver';
import {openScene, SCENES} from '../../test/browser/scenes';
import {findLayoutFaults} from './findLayoutFaults';

const LAYOUT_DELAY_MS = 300;
const MAX_FULL_HEIGHT = 4000;
const DEFAULT_VARIANT = {width: 390, height: 844, colorScheme: 'light', fontScale: 1, isFullHeight: false};

const VARIANTS_BY_LOCALE = {
  'en-GB': {
    light: {},
    dark: {colorScheme: 'dark'},
    full: {isFullHeight: true},
    narrow: {width: 320, height: 640},
    wide: {width: 430, height: 932},
    'large-text': {fontScale: 2, isFullHeight: true},
  },
  'de-DE': {
    german: {},
    'german-narrow': {width: 320, height: 640},
  },
};

function measureHiddenHeight() {
  const isScrollable = (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto';
  const scrollView = [...document.querySelectorAll('#phone div')].findLast(isScrollable);
  scrollView?.scrollTo({top: 0, y: 0, animated: false});
  return scrollView ? scrollView.scrollHeight - scrollView.clientHeight : 0;
}

async function emulateSafeArea(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets: {top: 40, bottom: 16}});
}

async function applyVariant({page, setPreviewState}, {width, height, colorScheme, fontScale, isFullHeight}) {
  await page.emulateMedia({colorScheme});
  await page.setViewportSize({width, height});
  await setPreviewState({fontScale});
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  if (isFullHeight) {
    const fullHeight = height + (await page.evaluate(measureHiddenHeight));
    await page.setViewportSize({width, height: Math.min(MAX_FULL_HEIGHT, fullHeight)});
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }
}

for (const [locale, variants] of Object.entries(VARIANTS_BY_LOCALE)) {
  test.describe(locale, () => {
    test.use({locale, viewport: {width: DEFAULT_VARIANT.width, height: DEFAULT_VARIANT.height}});

    for (const scene of SCENES) {
      test(scene.name, async ({page}) => {
        const driver = createDriver(page, locale.slice(0, 2));
        await emulateSafeArea(page);
        await openScene(driver, scene);
        for (const [variantName, variant] of Object.entries(variants)) {
          await applyVariant(driver, {...DEFAULT_VARIANT, ...variant});
          await page.screenshot({path: `build/screenshots/${variantName}/${scene.name}.png`});
          for (const fault of await page.evaluate(findLayoutFaults)) {
            console.warn(`${variantName}/${scene.name}: ${fault}`);
          }
        }
      });
    }
  });
}
