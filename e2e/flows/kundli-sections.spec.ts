import type { Page } from '@playwright/test';
import { disconnectServer, expect, signIn, test } from '../support/app';

function openSection(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await page.goto('/kundli');
  await expect(page.getByTestId('chart-label-saturn')).toBeVisible();
  await disconnectServer(page);
});

test('every section of the Kundli opens without a connection', async ({ page }) => {
  const expectedTexts = {
    Dashas: 'Balance at birth',
    Houses: 'Virgo · lord Mercury',
    Chakras: 'Pada 4 · Moon in Aquarius',
    'Yogas and doshas': 'Formed by Sun and Mercury in the 11th house.',
    'Sade Sati': 'Today, for the Moon in Aquarius',
    Timing: 'Strongest window',
    'Year ahead': 'Sun enters Leo',
    'Lal Kitab': 'Shown by Sun in the 11th house',
    Numerology: 'Mulank',
  };
  for (const [section, text] of Object.entries(expectedTexts)) {
    await openSection(page, section);
    await expect(page.getByText(text).first()).toBeVisible();
  }
});

test('a past dasha expands to its third level', async ({ page }) => {
  await openSection(page, 'Dashas');
  await page.getByRole('button', { name: /Rahu.*1993 – 2011/ }).click();
  await page.getByRole('button', { name: /Rahu.*Feb 1993 – / }).click();
  await expect(page.getByText(/^\d+ Feb – \d+ Jul 1993$/)).toBeVisible();
});

test('the Western wheel counts Whole Sign houses from the tropical ascendant', async ({ page }) => {
  await page.getByRole('radio', { name: 'Western' }).click();
  await expect(page.getByRole('img', { name: /Western chart wheel/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Whole Sign' }).click();
  await expect(page.getByText(/^Leo 21°\d\d′ · 11th house$/)).toBeVisible();
});
