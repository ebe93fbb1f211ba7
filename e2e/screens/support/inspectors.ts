import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, type Page } from '@playwright/test';
import type axe from 'axe-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** `stateName` is `<area>/<state>`, such as `vault/home-empty`. */
export type ScreenInspector = (page: Page, stateName: string) => Promise<void>;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 360, height: 740 };
export const NARROW_VIEWPORT = { width: 320, height: 640 };
/** What an open keyboard leaves of `SMALL_PHONE_VIEWPORT`. */
export const KEYBOARD_VIEWPORT = { width: 360, height: 400 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

const OUTPUT_DIRECTORY = 'screenshots';
/** Lists and sheets measure themselves, and then render again, over this many frames. */
const LAYOUT_FRAME_COUNT = 6;

async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async frameCount => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}

async function findViolations(page: Page): Promise<axe.Result[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(await readFile(require.resolve('axe-core'), 'utf8'));
  }
  return page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
}

/** Reports serious and critical violations without stopping the scenario. */
export const checkAccessibility: ScreenInspector = async (page, stateName) => {
  await waitForLayout(page);
  const violations = await findViolations(page);
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(descriptions, `axe violations in ${stateName}`).toEqual([]);
};

/** Writes `<stateName>.<width>.<theme>.png`. A phone page is also captured at the smaller size. */
export const captureScreenshots: ScreenInspector = async (page, stateName) => {
  const initialViewport = page.viewportSize() ?? PHONE_VIEWPORT;
  const isPhone = initialViewport.width === PHONE_VIEWPORT.width;
  const viewports = isPhone ? [SMALL_PHONE_VIEWPORT, initialViewport] : [initialViewport];
  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await waitForLayout(page);
      const fileName = `${stateName}.${viewport.width}.${colorScheme}.png`;
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName) });
    }
  }
};
