import { expect, signIn, test } from '../support/app';
import { createFinishedScan } from '../support/camera';

test('a natal reading from before a scan is written again with the palm', async ({ page }) => {
  const { token, people } = await signIn(page, { plan: 'premium' });
  await page.goto(`/readings/new?kind=natal&personId=${people[0]?.id}`);
  await page.getByRole('button', { name: 'Write the reading' }).click();
  await expect(page.getByRole('heading', { name: 'In brief' })).toBeVisible();
  await createFinishedScan(page, token, { person: people[0] });
  await page.reload();

  await page.getByRole('button', { name: 'Add the palm for free' }).click();

  await expect(page.getByRole('button', { name: /\b(line|hand)\b/i }).first()).toBeVisible();
  await expect(page.getByText('before the latest palm scan')).toBeHidden();
});
