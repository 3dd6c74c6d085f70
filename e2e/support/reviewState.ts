import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { translateDialogs } from './dialogTranslation';

const OUTPUT_DIRECTORY = 'screenshots';
const MIN_TARGET_SIZE = 48;
const STABLE_FRAME_COUNT = 15;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const AXE_RULES = [
  'color-contrast',
  'button-name',
  'label',
  'image-alt',
  'role-img-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'aria-dialog-name',
  'aria-required-attr',
  'nested-interactive',
];

async function applySettings(page: Page, appearance: 'light' | 'dark', language: 'en' | 'ru') {
  await page.evaluate((settings) => window.wheeltapDev.services.settings.setState(settings), {
    appearance,
    language,
  });
  await translateDialogs(page);
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    // Paper's touchables fade their background color on the web.
    for (const animation of document.getAnimations()) {
      if (animation instanceof CSSTransition) animation.finish();
    }
  });
}

/** Waits until no sheet or dialog has moved or faded for `STABLE_FRAME_COUNT` frames. */
async function waitForAnimations(page: Page) {
  await page.evaluate(async (stableFrameCount) => {
    let previousSnapshot = '';
    for (let frameCount = 0; frameCount < stableFrameCount; frameCount += 1) {
      await new Promise(requestAnimationFrame);
      const values = [];
      for (const heading of document.querySelectorAll('[aria-modal] [role=heading]')) {
        values.push(heading.getBoundingClientRect().top);
        for (let element: Element | null = heading; element; element = element.parentElement)
          values.push(getComputedStyle(element).opacity);
      }
      const snapshot = values.join();
      if (snapshot !== previousSnapshot) frameCount = 0;
      previousSnapshot = snapshot;
    }
  }, STABLE_FRAME_COUNT);
}

function findSmallTargets(page: Page) {
  return page
    .locator(
      'button, input, textarea, a[href], [role=button], [role=radio], [role=tab], [role=link], [role=checkbox]',
    )
    .evaluateAll(
      (elements, minSize) =>
        (elements as HTMLElement[])
          .filter(
            (element) =>
              element.checkVisibility() &&
              Math.min(element.offsetWidth, element.offsetHeight) < minSize,
          )
          .map(
            (element) =>
              `${element.ariaLabel ?? element.innerText}: ${element.offsetWidth}x${element.offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    );
}

async function checkAccessibility(page: Page, name: string) {
  for (const appearance of ['dark', 'light'] as const) {
    await applySettings(page, appearance, 'en');
    const { violations } = await new AxeBuilder({ page })
      .withRules(AXE_RULES)
      .setLegacyMode()
      .analyze();
    const messages = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
    );
    expect.soft(messages, `${name}, ${appearance}: accessibility violations`).toEqual([]);
  }
  expect
    .soft(await findSmallTargets(page), `${name}: touch targets under ${MIN_TARGET_SIZE} pt`)
    .toEqual([]);
}

async function saveScreenshots(page: Page, name: string) {
  for (const viewport of VIEWPORTS.toReversed()) {
    await page.setViewportSize(viewport);
    await waitForAnimations(page);
    for (const language of ['ru', 'en'] as const) {
      for (const appearance of ['dark', 'light'] as const) {
        await applySettings(page, appearance, language);
        await page.screenshot({
          path: `${OUTPUT_DIRECTORY}/${name}/${viewport.width}-${language}-${appearance}.png`,
        });
      }
    }
  }
}

/**
 * Checks the contrast, labels and touch targets of what the page shows. With SAVE_SCREENSHOTS=1 it
 * also saves it in both themes, languages and sizes. It leaves the page light, in English.
 */
export async function reviewState(page: Page, name: string) {
  // A phone has no hover state.
  await page.mouse.move(-1, -1);
  await waitForAnimations(page);
  if (process.env.SAVE_SCREENSHOTS === '1') await saveScreenshots(page, name);
  await checkAccessibility(page, name);
}
