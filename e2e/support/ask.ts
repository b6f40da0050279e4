import type { Page } from '@playwright/test';
import { FORMATTERS } from '@/lib/i18n/formatter';

export async function askQuestion(page: Page, text: string, t = FORMATTERS.en.t) {
  await page.getByRole('textbox', { name: t('ask.composer.label') }).fill(text);
  await page.getByRole('button', { name: t('ask.composer.send') }).click();
}
