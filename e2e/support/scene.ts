import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { test } from './fixtures';

/** Time for sheets and entering animations to end. */
const ANIMATION_MS = 600;

/**
 * A scene is a test that leaves the app in the state to capture. Its picture goes to
 * screenshots/<variant>/<file name>-<title>.png.
 */
export const scene = test.extend<{ capture: void }>({
  capture: [
    // Depending on `feed` keeps the scene's matches in play until the picture is taken.
    // eslint-disable-next-line @typescript-eslint/no-unused-vars
    async ({ page, feed }, provide, testInfo) => {
      await provide();
      if (testInfo.status !== 'passed') return;
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(ANIMATION_MS);
      const fileName = `${path.parse(testInfo.file).name}-${testInfo.title.replace(/\W+/g, '-')}.png`;
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name, fileName),
      });
    },
    { auto: true },
  ],
});

export { expect } from './fixtures';
