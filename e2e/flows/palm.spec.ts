import type { Page } from '@playwright/test';
import { parseHexColor } from '@/lib/theme/color';
import { COLORS } from '@/lib/theme/tokens';
import { callApi, disconnectServer, expect, reconnectServer, signIn, test } from '../support/app';
import {
  createFinishedScan,
  emulateRearCamera,
  FAKE_CAMERA_OPTIONS,
  setCameraFrame,
} from '../support/camera';
import { API_URL } from '../support/environment';
import { openSharedReport, printReport } from '../support/pdf';

test.use(FAKE_CAMERA_OPTIONS);

/** How every base64 JPEG begins. */
const JPEG_BASE64_PREFIX = '/9j/';

function getShutter(page: Page) {
  return page.getByRole('button', { name: 'Take the photo' });
}

async function openCamera(page: Page, frame: Parameters<typeof setCameraFrame>[0]) {
  setCameraFrame(frame);
  await emulateRearCamera(page);
  const account = await signIn(page);
  await page.goto('/palm');
  await page.getByRole('button', { name: 'Scan a palm' }).click();
  return account;
}

/** The export lists every file that the photo store holds for the account. */
async function hasStoredPhoto(page: Page, token: string): Promise<boolean> {
  const headers = { Authorization: `Bearer ${token}` };
  const response = await page.request.get(`${API_URL}/export`, { headers });
  await expect(response).toBeOK();
  return (await response.body()).includes('.jpg');
}

/** In the preview, a JPEG blob stands for a file in the phone's cache. */
async function trackJpegFiles(page: Page) {
  await page.addInitScript(() => {
    const { createObjectURL } = URL;
    URL.createObjectURL = (blob) => {
      const url = createObjectURL(blob);
      if ('type' in blob && blob.type === 'image/jpeg') sessionStorage.setItem(url, 'file');
      return url;
    };
  });
  return () =>
    page.evaluate(async () => {
      const urls = Object.keys(sessionStorage).filter((key) => key.startsWith('blob:'));
      const reads = await Promise.allSettled(urls.map((url) => fetch(url)));
      const remainingCount = reads.filter(({ status }) => status === 'fulfilled').length;
      return { wereWritten: urls.length > 0, remainingCount };
    });
}

test('acceptance 6: in a dark room the shutter stays disabled and the light indicator is red', async ({
  page,
}) => {
  await openCamera(page, 'dark');

  const expectedColor = `rgb(${parseHexColor(COLORS.dark.danger).join(', ')})`;
  await expect(page.getByText('Too dark')).toHaveCSS('color', expectedColor);
  await expect(getShutter(page)).toBeDisabled();
});

test('a blurred picture keeps the shutter disabled in good light', async ({ page }) => {
  await openCamera(page, 'blurred');

  await expect(page.getByText('Good light')).toBeVisible();
  await expect(page.getByText('Not in focus')).toBeVisible();
  await expect(getShutter(page)).toBeDisabled();
});

test('acceptance 7: with Keep off the lines are shown and no photo remains', async ({ page }) => {
  const inspectJpegFiles = await trackJpegFiles(page);
  const { token } = await openCamera(page, 'palm');
  await expect(page.getByRole('switch', { name: 'Keep photo' })).not.toBeChecked();

  await getShutter(page).click();

  for (const type of ['heart', 'head', 'life']) {
    await expect(page.getByTestId(`palm-line-${type}`)).toBeVisible();
  }
  await expect(page.getByTestId('hand-silhouette')).toBeHidden();
  await expect(page.locator(`img[src*="${JPEG_BASE64_PREFIX}"]`)).toBeVisible();
  expect(await hasStoredPhoto(page, token)).toBe(false);
  expect(await inspectJpegFiles()).toEqual({ wereWritten: true, remainingCount: 0 });

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Left palm/ }).click();
  await expect(page.getByTestId('hand-silhouette')).toBeVisible();
  await expect(page.locator(`img[src*="${JPEG_BASE64_PREFIX}"]`)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(JPEG_BASE64_PREFIX);
});

test('a kept photo is stored and shown until it is deleted', async ({ page }) => {
  const { token } = await openCamera(page, 'palm');
  await page.getByRole('switch', { name: 'Keep photo' }).click();
  await getShutter(page).click();
  await expect(page.getByText('Scanned today · photo kept')).toBeVisible();
  expect(await hasStoredPhoto(page, token)).toBe(true);

  await page.reload();
  await expect(page.getByTestId('palm-line-heart')).toBeVisible();
  await expect(page.getByTestId('hand-silhouette')).toBeHidden();

  await page.goto('/palm/photos');
  await page.getByRole('button', { name: /^Delete the photo/ }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No photos are kept')).toBeVisible();
  expect(await hasStoredPhoto(page, token)).toBe(false);
});

test('an upload that could not be deleted is deleted at the next launch', async ({ page }) => {
  const { token } = await openCamera(page, 'palm');
  await page.route(`${API_URL}/scans/*/analyze`, async (route) => {
    await disconnectServer(page);
    await route.abort();
  });
  await getShutter(page).click();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  expect(await hasStoredPhoto(page, token)).toBe(true);

  await reconnectServer(page);
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');
  await page.goto('/palm');
  await deletion;

  expect(await hasStoredPhoto(page, token)).toBe(false);
});

test('a palm with too few lines names the cause and costs nothing', async ({ page }) => {
  const { token } = await openCamera(page, 'twoLines');

  await getShutter(page).click();

  await expect(page.getByText('Too few lines were visible')).toBeVisible();
  expect((await callApi(page, 'GET', '/entitlement', { token })).usage.palmScans).toBe(0);
});

test('a deleted scan leaves the list of past scans', async ({ page }) => {
  const { token, people } = await signIn(page);
  await createFinishedScan(page, token, { person: people[0] });
  await page.goto('/palm');
  await page.getByRole('button', { name: /Left palm/ }).click();

  await page.getByRole('button', { name: 'Delete this scan' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('For a good photo')).toBeVisible();
  await expect(page.getByText('Past scans')).toBeHidden();
});

test('Hand and Stars compares seven mounts and prints without overflow', async ({ page }) => {
  const { token, people } = await signIn(page, { plan: 'premium' });
  await page.goto(`/palm/${await createFinishedScan(page, token, { person: people[0] })}`);

  await page.getByRole('button', { name: 'Compare with chart' }).click();

  await expect(page.getByText(/^\d\d% confidence$/)).toHaveCount(7);
  const { reportPage, fileName } = await openSharedReport(page);
  expect(fileName).toBe('Hand-and-Stars-Asha-Verma.pdf');
  expect(await printReport(reportPage)).toBe(await reportPage.locator('.page').count());
});
