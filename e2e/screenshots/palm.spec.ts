import { ASHA } from '@/test/people';
import { disconnectServer, expect, reconnectServer, signIn, test } from '../support/app';
import {
  createFinishedScan,
  emulateRearCamera,
  FAKE_CAMERA_OPTIONS,
  setCameraFrame,
} from '../support/camera';
import { API_URL } from '../support/environment';
import { defineScene } from '../support/scenes';

test.use(FAKE_CAMERA_OPTIONS);

defineScene('palm-capture', async ({ page, t, capture }) => {
  const getButton = (name: string) => page.getByRole('button', { name });
  await emulateRearCamera(page);
  await signIn(page);
  await page.goto('/palm');
  await expect(page.getByText(t('palm.home.freeScan'))).toBeVisible();
  await capture('01-tab');

  setCameraFrame('dark');
  await getButton(t('palm.home.scan')).click();
  await expect(page.getByText(t('palm.capture.advice.tooDark'))).toBeVisible();
  await capture('02-dark');
  await getButton(t('common.close')).click();

  setCameraFrame('twoLines');
  await getButton(t('palm.home.scan')).click();
  await getButton(t('palm.capture.shutter')).click();
  await expect(page.getByText(t('palm.failure.tooFewLines.title'))).toBeVisible();
  await capture('03-failed');

  setCameraFrame('palm');
  await getButton(t('palm.failure.retake')).click();
  await expect(getButton(t('palm.capture.shutter'))).toBeEnabled();
  await capture('04-ready');
  await disconnectServer(page);
  await getButton(t('palm.capture.shutter')).click();
  await expect(page.getByText(t('errors.codes.network'))).toBeVisible();
  await capture('05-unreachable');
  await reconnectServer(page);

  await page.route(`${API_URL}/scans/*/analyze`, async (route) => {
    await capture('06-progress');
    await route.continue();
  });
  await getButton(t('common.retry')).click();
  await expect(page.getByTestId('palm-line-heart')).toBeVisible();
  await capture('07-result');
  await getButton(t('palm.result.compare')).click();
  await expect(page.getByText(t('palm.handAndStars.locked.title'))).toBeVisible();
  await capture('08-locked');
  await page.goto('/palm');
  await expect(page.getByText(t('palm.home.scanUsed'))).toBeVisible();
  await capture('09-used');
  await page.context().setOffline(true);
  await capture('10-offline');
});

defineScene('palm-reading', async ({ page, t, capture }) => {
  const partner = { ...ASHA, name: 'Raghavendra Subramaniam Venkataraman', isSelf: false };
  const { token, people } = await signIn(page, { plan: 'family', people: [ASHA, partner] });
  await createFinishedScan(page, token, { person: people[1], photoKept: true });
  const scanId = await createFinishedScan(page, token, { person: people[0] });

  await page.goto('/palm');
  await expect(page.getByText(t('palm.home.pastScans'))).toBeVisible();
  await capture('1-tab');
  await page.goto(`/palm/${scanId}?line=head`);
  await expect(page.getByTestId('palm-line-heart')).toBeVisible();
  await capture('2-outline', 2400);
  await page.getByRole('button', { name: t('palm.result.compare') }).click();
  await expect(page.getByText(t('palm.handAndStars.methodTitle'))).toBeVisible();
  await capture('3-hand-and-stars');
  await capture('4-hand-and-stars-long', 2400);

  await page.goto('/palm/photos');
  const deleteButton = page.getByRole('button', {
    name: t('palm.keptPhotos.delete', { scan: '' }),
  });
  await expect(deleteButton).toBeVisible();
  await capture('5-photos');
  await deleteButton.click();
  await capture('6-delete-photo');
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
  await expect(page.getByText(t('palm.keptPhotos.empty.title'))).toBeVisible();
  await capture('7-no-photos');

  await page.goto('/palm/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText(t('palm.result.missing.title'))).toBeVisible();
  await capture('8-missing');
  await page.context().clearPermissions();
  await page.goto('/palm/capture');
  await expect(page.getByText(t('palm.capture.permission.title'))).toBeVisible();
  await capture('9-denied');
  await page.context().setOffline(true);
  await capture('10-offline');
});
