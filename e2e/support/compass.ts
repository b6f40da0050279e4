import type { Page } from '@playwright/test';
import { BROWSER_HEADING_KEY } from '@/dev/services/browser-heading-sensor';
import type { HeadingReading } from '@/lib/compass/heading';

/** Sets what the stand-in sensor reports from now on; null is a phone without a compass. */
export function setHeadingReading(page: Page, reading: HeadingReading | null) {
  return page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: BROWSER_HEADING_KEY,
    value: JSON.stringify(reading),
  });
}
