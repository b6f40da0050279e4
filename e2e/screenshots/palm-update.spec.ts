import { expect, signIn } from '../support/app';
import { createFinishedScan } from '../support/camera';
import { defineScene } from '../support/scenes';

defineScene('palm-update', async ({ page, t, captureScreen }) => {
  const { token, people } = await signIn(page, { plan: 'premium' });
  await page.goto(`/readings/new?kind=natal&personId=${people[0]?.id}`);
  await page.getByRole('button', { name: t('readings.write') }).click();
  await expect(page.getByText(t('readings.sections.overview'))).toBeVisible();
  await createFinishedScan(page, token, { person: people[0] });
  await page.reload();
  await expect(page.getByText(t('readings.palmUpdate.message'))).toBeVisible();
  await captureScreen('1-offer');
});
