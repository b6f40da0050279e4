import type { Locator, Page } from '@playwright/test';

/** Taps the middle of `locator` by position, since the chart has one tap handler for all parts. */
export async function tapChartPart(page: Page, locator: Locator) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (!box) throw new Error('locator has no bounding box');
  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
}
