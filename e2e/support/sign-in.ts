import type { Page } from '@playwright/test';
import { expect, readEmailCode } from './app';

export async function acceptTerms(page: Page, methodButtonName: string) {
  await page.getByRole('button', { name: methodButtonName }).click();
  await page.getByRole('button', { name: 'I am 18 or older, and I agree' }).click();
}

/** Goes from the welcome screen to the code screen. */
export async function requestEmailCode(page: Page, email: string) {
  await acceptTerms(page, 'Continue with email');
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
}

export async function signUp(page: Page, email: string) {
  await requestEmailCode(page, email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await readEmailCode(page, email));
}
