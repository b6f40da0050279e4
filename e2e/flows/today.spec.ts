import type { Page } from '@playwright/test';
import { callApi, disconnectServer, expect, signIn, test } from '../support/app';

function listPendingIds(page: Page) {
  return page.evaluate(() =>
    window.fakeNotifier.pendingAlerts.map(({ kind, date }) => `${kind}:${date}`),
  );
}

test('Today shows the Panchang, tip and rashifal, also offline', async ({ page }) => {
  await signIn(page);
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Namaste, Asha' })).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('account.queries.v1')?.includes('Asha'));

  await disconnectServer(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Namaste, Asha' })).toBeVisible();
  await expect(page.getByText('Rahu Kaal')).toBeVisible();
  await expect(page.getByText(/^This morning’s/)).toBeVisible();
  await page.getByRole('tab', { name: 'Leo' }).click();
  await page.getByRole('button', { name: 'Read in full' }).click();
  await expect(page.getByText(/ from Leo, until /)).toHaveCount(7);
});

test('Today asks for birth details and opens Profile Setup', async ({ page }) => {
  await signIn(page, { people: [] });
  await page.goto('/');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Add birth details' }).click();
  await expect(page).toHaveURL(/profile-setup/);
});

test('the Muhurat shortcut opens the finder', async ({ page }) => {
  await signIn(page);
  await page.goto('/');
  await page.getByRole('button', { name: 'Muhurat', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Muhurat' })).toBeChecked();
});

test('an enabled alert is saved, rescheduled at launch and opens Today', async ({ page }) => {
  const { token } = await signIn(page);
  await page.goto('/');
  await page.getByRole('button', { name: /Get a morning reminder/ }).click();
  await page.getByRole('switch', { name: 'Full Moon' }).click();
  await expect.poll(() => listPendingIds(page)).not.toEqual([]);
  expect(await callApi(page, 'GET', '/me/notification-preferences', { token })).toEqual({
    dailyTip: false,
    retrograde: false,
    fullMoon: true,
    localHour: 7,
  });

  const expectedIds = await listPendingIds(page);
  await page.goto('/panchang');
  await expect.poll(() => listPendingIds(page)).toEqual(expectedIds);

  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: /^Settings/ }).click();
  await expect(page.getByRole('switch', { name: 'Full Moon' })).toBeChecked();
  await page.evaluate(() => window.fakeNotifier.tapAlert());
  await expect(page.getByRole('heading', { name: 'Namaste, Asha' })).toBeVisible();
});
