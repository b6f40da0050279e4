import { ASHA, ROHAN } from '@/test/people';
import {
  callApi,
  clearQueryCache,
  disconnectServer,
  expect,
  failRequests,
  reconnectServer,
  signIn,
  stallRequests,
  test,
} from '../support/app';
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
  await expect(page.getByText(t('palm.home.pastScans', { name: 'Asha' }))).toBeVisible();
  await captureScreen('1-tab', 950);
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

defineScene('palm-blocked', async ({ page, t, captureScreen }) => {
  const getButton = (name: string) => page.getByRole('button', { name });
  const child = { ...ROHAN, name: 'Kabir Verma', birthDate: '2020-03-14' };
  await emulateRearCamera(page);
  await signIn(page, { people: [ASHA, child] });
  setCameraFrame('palm');
  await failRequests(page, '/scans/*/analyze', 503, 'serviceUnavailable');
  await page.goto('/palm/capture');
  await getButton(t('palm.capture.shutter')).click();
  await expect(page.getByText(t('palm.progress.queued'))).toBeVisible();
  await captureScreen('1-queued');

  await page.goto('/palm');
  await page.evaluate(() => {
    const openCamera = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    // The permission request passes `video: true`; the preview passes constraints.
    navigator.mediaDevices.getUserMedia = (constraints) =>
      constraints?.video === true
        ? openCamera(constraints)
        : Promise.reject(new DOMException('The camera is in use', 'NotReadableError'));
  });
  await getButton(t('palm.home.scan')).click();
  await expect(page.getByText(t('palm.capture.unavailable.title'))).toBeVisible();
  await captureScreen('2-camera-error');

  await getButton(t('common.back')).click();
  await page.getByText(t('palm.home.forPerson', { name: ASHA.name })).click();
  await page.getByRole('dialog').getByText(child.name).click();
  await expect(page.getByText(t('palm.home.child'))).toBeVisible();
  await captureScreen('3-child');
});

defineScene('palm-saved', async ({ page, t, captureScreen }) => {
  const { token, people } = await signIn(page, { plan: 'premium' });
  const scanId = await createFinishedScan(page, token, { person: people[0] });
  await clearQueryCache(page);
  await page.goto(`/palm/${scanId}?line=sun`);
  await expect(page.getByTestId('palm-line-heart')).toBeVisible();
  await captureScreen('1-sun-line', 900);
  await page.getByRole('button', { name: t('palm.result.delete') }).click();
  await captureScreen('2-delete');

  await page.goto(`/palm/${scanId}/hand-and-stars`);
  await expect(page.getByText(t('palm.handAndStars.methodTitle'))).toBeVisible();
  const data = { ...ASHA, birthTime: '10:20' };
  await callApi(page, 'PUT', `/people/${people[0]?.id}`, { token, data });
  await page.reload();
  await expect(page.getByText(t('palm.handAndStars.outdated'))).toBeVisible();
  await captureScreen('3-outdated-report');

  await stallRequests(page, '/scans/*');
  await page.goto(`/palm/${scanId}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('4-loading');
  await failRequests(page, '/scans/*');
  await page.reload();
  await expect(page.getByText(t('errors.title'), { exact: true })).toBeVisible();
  await captureScreen('5-error');
  await failRequests(page, '/scans*');
  await page.goto('/palm');
  await expect(page.getByText(t('common.retry'), { exact: true })).toBeVisible();
  await captureScreen('6-list-error');
});
