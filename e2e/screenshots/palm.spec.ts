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

defineScene('palm-capture', async ({ page, t, captureScreen }) => {
  const getButton = (name: string) => page.getByRole('button', { name });
  await emulateRearCamera(page);
  await signIn(page);
  await page.goto('/palm');
  await expect(page.getByText(t('palm.home.freeScan'))).toBeVisible();
  await captureScreen('01-tab');

  setCameraFrame('dark');
  await getButton(t('palm.home.scan')).click();
  await expect(page.getByText(t('palm.capture.advice.tooDark'))).toBeVisible();
  await captureScreen('02-dark');
  await getButton(t('common.close')).click();

  setCameraFrame('twoLines');
  await getButton(t('palm.home.scan')).click();
  await getButton(t('palm.capture.shutter')).click();
  await expect(page.getByText(t('palm.failure.tooFewLines.title'))).toBeVisible();
  await captureScreen('03-failed');

  setCameraFrame('palm');
  await getButton(t('palm.failure.retake')).click();
  await expect(getButton(t('palm.capture.shutter'))).toBeEnabled();
  await captureScreen('04-ready');
  await disconnectServer(page);
  await getButton(t('palm.capture.shutter')).click();
  await expect(page.getByText(t('errors.codes.network'))).toBeVisible();
  await captureScreen('05-unreachable');
  await reconnectServer(page);

  await page.route(`${API_URL}/scans/*/analyze`, async (route) => {
    await captureScreen('06-progress');
    await route.continue();
  });
  await getButton(t('common.retry')).click();
  await expect(page.getByTestId('palm-line-heart')).toBeVisible();
  await captureScreen('07-result');
  await getButton(t('palm.result.compare')).click();
  await expect(page.getByText(t('palm.handAndStars.locked.title'))).toBeVisible();
  await captureScreen('08-locked');
  await page.goto('/palm');
  await expect(page.getByText(t('palm.home.scanUsed'))).toBeVisible();
  await captureScreen('09-used');
  await page.context().setOffline(true);
  await captureScreen('10-offline');
});

defineScene('palm-reading', async ({ page, t, captureScreen }) => {
  const partner = { ...ASHA, name: 'Raghavendra Subramaniam Venkataraman', isSelf: false };
  const { token, people } = await signIn(page, { plan: 'family', people: [ASHA, partner] });
  await createFinishedScan(page, token, { person: people[1], photoKept: true });
  const scanId = await createFinishedScan(page, token, { person: people[0] });

  await page.goto('/palm');
  await expect(page.getByText(t('palm.home.pastScans'))).toBeVisible();
  await captureScreen('1-tab');
  await page.goto(`/palm/${scanId}?line=head`);
  await expect(page.getByTestId('palm-line-heart')).toBeVisible();
  await captureScreen('2-outline', 2400);
  await page.getByRole('button', { name: t('palm.result.compare') }).click();
  await expect(page.getByText(t('palm.handAndStars.methodTitle'))).toBeVisible();
  await captureScreen('3-hand-and-stars');
  await captureScreen('4-hand-and-stars-long', 2400);

  await page.goto('/palm/photos');
  const deleteButton = page.getByRole('button', {
    name: t('palm.keptPhotos.delete', { scan: '' }),
  });
  await expect(deleteButton).toBeVisible();
  await captureScreen('5-photos');
  await deleteButton.click();
  await captureScreen('6-delete-photo');
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
  await expect(page.getByText(t('palm.keptPhotos.empty.title'))).toBeVisible();
  await captureScreen('7-no-photos');

  await page.goto('/palm/00000000-0000-4000-8000-000000000000');
  await expect(page.getByText(t('palm.result.missing.title'))).toBeVisible();
  await captureScreen('8-missing');
  await page.context().clearPermissions();
  await page.goto('/palm/capture');
  await expect(page.getByText(t('palm.capture.permission.title'))).toBeVisible();
  await captureScreen('9-denied');
  await page.context().setOffline(true);
  await captureScreen('10-offline');
});
