import type { Page } from '@playwright/test';
import { FORMATTERS } from '@/lib/i18n/formatter';
import { ASHA, ROHAN } from '@/test/people';
import { answerDialog, callApi, disconnectServer, expect, signIn, test } from '../support/app';
import { createFinishedScan } from '../support/camera';
import { API_URL } from '../support/environment';

const { t } = FORMATTERS.en;

async function openPlans(page: Page) {
  const { token } = await signIn(page, { people: [ASHA, ROHAN] });
  await page.goto('/plans');
  return () => callApi(page, 'GET', '/entitlement', { token });
}

async function buyProduct(page: Page, buttonName: string, storeAnswer: string | null = 'paid') {
  answerDialog(page, storeAnswer);
  await page.getByRole('button', { name: buttonName, exact: true }).click();
}

test('a paid subscription raises the limits, and the plan can be changed', async ({ page }) => {
  const readEntitlement = await openPlans(page);
  await buyProduct(page, 'Get Premium');
  await expect(page.getByText('Premium is now yours.')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('tab', { name: 'Kundli' })).toBeVisible();

  await page.goto('/plans');
  await buyProduct(page, 'Change to Family');
  await expect(page.getByText('Family is now yours.')).toBeVisible();
  expect(await readEntitlement()).toMatchObject({ plan: 'family', limits: { people: 10 } });
});

for (const [storeAnswer, expectedTitle] of [
  ['pending', 'Waiting for your payment'],
  ['failed', 'The payment did not go through'],
  [null, 'Purchase cancelled'],
] as const) {
  test(`"${expectedTitle}" leaves the plan free`, async ({ page }) => {
    const readEntitlement = await openPlans(page);
    await buyProduct(page, 'Get Premium', storeAnswer);
    await expect(page.getByRole('heading', { name: expectedTitle })).toBeVisible();
    expect((await readEntitlement()).plan).toBe('free');
  });
}

test('a one-off report unlocks one couple and leaves the plan alone', async ({ page }) => {
  const readEntitlement = await openPlans(page);
  await page.getByRole('button', { name: 'Buy for one couple' }).click();
  await page.getByRole('checkbox', { name: ASHA.name }).click();
  await page.getByRole('checkbox', { name: ROHAN.name }).click();
  await buyProduct(page, 'Buy for ₹199');
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  expect(await readEntitlement()).toMatchObject({
    plan: 'free',
    unlocks: [{ type: 'kundliMatch' }],
  });
});

test('buying Hand and Stars from its locked screen returns to the report', async ({ page }) => {
  const { token, people } = await signIn(page);
  const scanId = await createFinishedScan(page, token, { person: people[0] });
  await page.goto(`/palm/${scanId}/hand-and-stars`);
  await page.getByRole('button', { name: t('palm.handAndStars.locked.unlock') }).click();
  await page.getByRole('button', { name: 'Buy for one person' }).click();
  await buyProduct(page, 'Buy for ₹149');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText(/^\d\d% confidence$/)).toHaveCount(7);
});

test('a plan that has ended keeps every person and blocks only adding more', async ({ page }) => {
  const people = [ASHA, ROHAN, { ...ROHAN, name: 'Kabir Mehta' }];
  const { token } = await signIn(page, { plan: 'family', people });
  await callApi(page, 'PUT', '/dev/entitlement', { token, data: { plan: 'free' } });
  await page.goto('/people');
  await expect(page.getByText('Your plan: Free')).toBeVisible();
  await expect(page.getByText('Kabir Mehta')).toBeVisible();
  await page.getByRole('button', { name: 'Add person' }).click();
  await expect(page.getByText('Your plan holds 2 people')).toBeVisible();
});

test('a purchase interrupted before the grant completes at the next launch', async ({ page }) => {
  const readEntitlement = await openPlans(page);
  await page.route(`${API_URL}/billing/receipts`, (route) => route.abort(), { times: 1 });
  await buyProduct(page, 'Get Premium');
  await expect(page.getByRole('heading', { name: 'Almost there' })).toBeVisible();
  expect((await readEntitlement()).plan).toBe('free');

  await page.goto('/');
  await expect.poll(async () => (await readEntitlement()).plan).toBe('premium');
});

test('Restore finds an earlier subscription', async ({ page }) => {
  await openPlans(page);
  await buyProduct(page, 'Get Premium');
  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await page.goto('/plans');
  await page.getByRole('button', { name: 'Restore purchases' }).click();
  await expect(page.getByText('Your purchases are restored.')).toBeVisible();
});

test('without a connection, a purchase says so and does not open the store', async ({ page }) => {
  await openPlans(page);
  const buyButton = page.getByRole('button', { name: 'Get Family' });
  await expect(buyButton).toBeEnabled();
  await disconnectServer(page);
  await buyButton.click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'This needs a connection' }),
  ).toBeVisible();
});
