import {AxeBuilder} from '@axe-core/playwright';
import {expect, test} from '@playwright/test';
import {createDriver} from './createDriver';
import {openScene, SCENES} from './scenes';

const THEME_CHANGE_MS = 300;

async function listViolations(page, colorScheme) {
  await page.emulateMedia({colorScheme});
  await page.waitForTimeout(THEME_CHANGE_MS);
  const {violations} = await new AxeBuilder({page}).include('#phone').setLegacyMode().analyze();
  return violations.flatMap(({id, nodes}) => nodes.map((node) => `${colorScheme}: ${id}: ${node.html}`));
}

test.use({viewport: {width: 390, height: 844}});

for (const scene of SCENES) {
  test(`should have no axe violation in ${scene.name}`, async ({page}) => {
    await openScene(createDriver(page), scene);

    expect([...(await listViolations(page, 'light')), ...(await listViolations(page, 'dark'))]).toEqual([]);
  });
}
