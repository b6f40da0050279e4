import type { Page } from '@playwright/test';
import { ASHA, ROHAN } from '@/test/people';
import { disconnectServer, expect, signIn, test } from '../support/app';
import { openSharedReport, printReport } from '../support/pdf';

async function writeReading(page: Page, name: string) {
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('button', { name: 'Write the reading' }).click();
  await expect(page.getByRole('heading', { name: 'In brief' })).toBeVisible();
}

async function readPersistedReportList(page: Page): Promise<string> {
  const cache = await page.evaluate(() => localStorage.getItem('account.queries.v1'));
  const queries: { queryKey: string[] }[] = JSON.parse(cache ?? '{}').clientState?.queries ?? [];
  return JSON.stringify(queries.filter(({ queryKey }) => queryKey.includes('reports')));
}

test('a locked reading says what is inside and leads to Plans', async ({ page }) => {
  await signIn(page);
  await page.goto('/readings');
  await page.getByRole('button', { name: 'Birth chart reading' }).click();
  await expect(page.getByText('Money habits')).toBeVisible();
  await page.getByRole('button', { name: 'See plans' }).click();
  await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
});

test('a source of the natal reading leads to its Kundli section', async ({ page }) => {
  await signIn(page, { plan: 'premium' });
  await page.goto('/readings');
  await writeReading(page, 'Birth chart reading');
  await page
    .getByRole('button', { name: /mahadasha$/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'See the dashas' }).click();
  await expect(page.getByRole('tab', { name: 'Dashas' })).toHaveAttribute('aria-selected', 'true');
});

test('a saved reading opens offline after a restart', async ({ page }) => {
  await signIn(page, { plan: 'premium' });
  await page.goto('/readings');
  await writeReading(page, 'Year ahead');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(() => readPersistedReportList(page)).toContain('A year about');

  await disconnectServer(page);
  await page.reload();
  await page.getByRole('button', { name: 'A year about' }).click();
  await expect(page.getByRole('heading', { name: 'In brief' })).toBeVisible();
});

test('the compatibility report is written from the match and shared as a PDF', async ({ page }) => {
  await signIn(page, { plan: 'premium', people: [ASHA, ROHAN] });
  await page.goto('/match');
  await page.getByRole('button', { name: 'See the match' }).click();
  await writeReading(page, 'Compatibility report');

  const { reportPage, fileName } = await openSharedReport(page);
  expect(fileName).toBe('Compatibility-report-Asha-Rohan.pdf');
  await expect(reportPage.getByText(/Asha and Rohan score .* of 36/)).toBeVisible();
  expect(await printReport(reportPage)).toBe(await reportPage.locator('.page').count());
});
