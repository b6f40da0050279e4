import type { Page } from '@playwright/test';
import type { Person } from '@/lib/api/people';
import { ASHA, UNKNOWN_TIME } from '@/test/people';
import { expect, signIn } from '../support/app';
import { defineScene } from '../support/scenes';

const SECTION_KEYS = [
  'dashas',
  'houses',
  'chakras',
  'yogas',
  'sadeSati',
  'timing',
  'yearAhead',
  'lalKitab',
  'numerology',
] as const;
const TALL_HEIGHT = 1700;
const WESTERN_HEIGHT = 2000;

async function openKundli(page: Page, person: Person) {
  await signIn(page, { people: [person] });
  await page.goto('/kundli');
  await expect(page.getByTestId('chart-label-saturn')).toBeVisible();
}

function defineSectionScene(sceneName: string, person: Person) {
  defineScene(sceneName, async ({ page, t, captureScreen }) => {
    await openKundli(page, person);
    await page.getByRole('radio', { name: t('kundli.zodiacs.western') }).click();
    await captureScreen('0-western', WESTERN_HEIGHT);
    for (const [index, key] of SECTION_KEYS.entries()) {
      await page
        .getByRole('tab', { name: t(`kundliSections.shared.tabs.${key}`), exact: true })
        .click();
      await captureScreen(`${index + 1}-${key}`, TALL_HEIGHT);
    }
  });
}

defineSectionScene('sections-timed', ASHA);
// The Moon moved from Capricorn to Aquarius on this day.
defineSectionScene('sections-untimed', { ...ASHA, ...UNKNOWN_TIME, birthDate: '1992-08-13' });

// Seven planets stood in one sign on this day.
defineScene('sections-crowded', async ({ page, t, captureScreen }) => {
  await openKundli(page, { ...ASHA, birthDate: '1962-02-05', birthTime: '05:30', lat: 69.65 });
  await page.getByRole('radio', { name: t('kundli.zodiacs.western') }).click();
  await captureScreen('western-polar', 1000);
  await page
    .getByRole('tab', { name: t('kundliSections.shared.tabs.houses'), exact: true })
    .click();
  await captureScreen('houses', 1000);
  await page.getByRole('tab', { name: t('kundliSections.shared.tabs.yogas') }).click();
  await page
    .getByRole('img', { name: t('kundliSections.kaalSarp.picture') })
    .scrollIntoViewIfNeeded();
  await captureScreen('doshas', 1000);
});
