import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { FORMATTERS, type Formatter } from '@/lib/i18n/formatter';
import { expect, seedLanguage, test } from './app';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const SETTLE_MS = 500;

interface Scene extends Formatter {
  page: Page;
  /** Saves a picture, and scans the screen if SCAN_ACCESSIBILITY is set. `height` lengthens the screen for it. */
  captureScreen: (name: string, height?: number) => Promise<void>;
}

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    // A phone scrolls by touch and has no document title.
    .disableRules(['scrollable-region-focusable', 'document-title'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

/** Runs `playScene` at each width, theme and language; titles end like `@hi-dark-320`. */
export function defineScene(sceneName: string, playScene: (scene: Scene) => Promise<void>) {
  for (const viewport of VIEWPORTS) {
    for (const colorScheme of ['light', 'dark'] as const) {
      for (const formatter of Object.values(FORMATTERS)) {
        const variant = `${formatter.language}-${colorScheme}-${viewport.width}`;
        test(`${sceneName} @${variant}`, async ({ page }) => {
          await page.setViewportSize(viewport);
          await page.emulateMedia({ colorScheme });
          await seedLanguage(page, formatter.language);

          async function captureScreen(name: string, height = viewport.height) {
            await page.setViewportSize({ ...viewport, height });
            await page.waitForTimeout(SETTLE_MS);
            await page.screenshot({ path: `screenshots/${variant}/${sceneName}-${name}.png` });
            if (process.env.SCAN_ACCESSIBILITY)
              expect.soft(await listViolations(page), name).toEqual([]);
            await page.setViewportSize(viewport);
          }

          await playScene({ ...formatter, page, captureScreen });
        });
      }
    }
  }
}
