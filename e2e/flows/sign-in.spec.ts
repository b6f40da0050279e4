import type { Page } from '@playwright/test';
import {
  createEmail,
  disconnectServer,
  expect,
  pickCity,
  pickDateTime,
  readEmailCode,
  reconnectServer,
  signIn,
  test,
} from '../support/app';
import { requestEmailCode, signUp } from '../support/sign-in';

async function fillProfile(page: Page) {
  await page.getByRole('textbox', { name: 'Name' }).fill('Asha Verma');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByRole('button', { name: 'Date of birth' }).click();
  await pickDateTime(page, '1943-05-01');
  await page.getByRole('button', { name: 'Time of birth' }).click();
  await pickDateTime(page, '09:20');
  await page.getByRole('button', { name: 'Place of birth' }).click();
  await pickCity(page, 'Bombay', /Mumbai/);
}

test('acceptance 1: sign-up opens Profile Setup, and the chart is empty until it is saved', async ({
  page,
}) => {
  await page.goto('/');
  await signUp(page, createEmail());
  await expect(page.getByRole('heading', { name: 'Your birth details' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Kundli' }).click();
  await expect(page.getByTestId('chart-label-moon')).toBeHidden();
  await page.getByRole('button', { name: 'Add birth details' }).last().click();

  await fillProfile(page);
  await expect(page.getByText('UTC+6:30, war time')).toBeVisible();
  await page.getByRole('button', { name: 'Save and see the Kundli' }).click();
  await expect(page.getByTestId('chart-label-moon')).toBeVisible();
});

test('acceptance 2: Resend is disabled for 60 seconds, with a countdown and a spam hint', async ({
  page,
}) => {
  const email = createEmail();
  await page.goto('/');
  await requestEmailCode(page, email);
  const firstCode = await readEmailCode(page, email);

  // The server allows one mail a minute, so this waits for the first countdown in real time.
  await page.getByRole('button', { name: 'Resend code', exact: true }).click({ timeout: 75_000 });
  await expect(page.getByRole('button', { name: /Resend code in (60|5\d) s/ })).toBeDisabled();
  await expect(page.getByText('Check your spam folder')).toBeVisible();
  expect(await readEmailCode(page, email)).not.toBe(firstCode);
});

test('a save without a connection keeps what was typed and can be retried', async ({ page }) => {
  await signIn(page, { people: [] });
  await page.goto('/');
  await fillProfile(page);
  await disconnectServer(page);
  await page.getByRole('button', { name: 'Save and see the Kundli' }).click();
  await expect(
    page.getByRole('alert').filter({ hasText: 'This needs a connection' }),
  ).toBeVisible();

  await reconnectServer(page);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('1 May 1943 · 9:20 am · Mumbai')).toBeVisible();
});
