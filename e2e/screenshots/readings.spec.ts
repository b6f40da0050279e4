import { ASHA, ROHAN, UNKNOWN_TIME } from '@/test/people';
import {
  callApi,
  disconnectServer,
  expect,
  failRequests,
  signIn,
  stallRequests,
} from '../support/app';
import { openSharedReport, printReport } from '../support/pdf';
import { defineScene } from '../support/scenes';

defineScene('readings-free', async ({ page, t, captureScreen }) => {
  const press = (name: string) => page.getByRole('button', { name }).click();
  const { people } = await signIn(page, { people: [ASHA, ROHAN] });
  await page.goto('/readings');
  await expect(page.getByText(t('readings.list.emptyTitle'))).toBeVisible();
  await captureScreen('1-list', 950);
  await press(t('readings.kinds.natal.title'));
  await expect(page.getByText(t('readings.inside'))).toBeVisible();
  await captureScreen('2-locked');
  await page.goto(`/readings/compatibility?brideId=${people[0]?.id}&groomId=${people[1]?.id}`);
  await expect(page.getByText(t('readings.inside'))).toBeVisible();
  await captureScreen('3-locked-couple');
  await page.goto(`/readings/${people[0]?.id}`);
  await expect(page.getByText(t('readings.missing.title'))).toBeVisible();
  await captureScreen('4-missing');
  await disconnectServer(page);
  await page.goto('/readings');
  await page.getByRole('radio', { name: t('readings.list.groups.daily') }).click();
  await captureScreen('5-offline');
});

defineScene('readings', async ({ page, t, language, captureScreen }) => {
  const press = (name: string) => page.getByRole('button', { name }).first().click();
  const { people, token } = await signIn(page, {
    plan: 'family',
    people: [ASHA, { ...ROHAN, ...UNKNOWN_TIME }],
  });

  async function writeReading() {
    await press(t('readings.write'));
    await expect(page.getByText(t('readings.sections.overview'))).toBeVisible();
  }

  await page.goto('/readings');
  for (const kind of ['weekly', 'yearAhead', 'natal'] as const) {
    await press(t(`readings.kinds.${kind}.summary`));
    await writeReading();
    await captureScreen(`1-${kind}`, 1500);
    if (kind !== 'natal') await press(t('common.back'));
  }
  await press(t('readings.sections.work'));
  await expect(page.getByRole('heading', { name: t('readings.sections.work') })).toBeInViewport();
  await captureScreen('2-section');
  await press(t('glossary.mahadasha.name'));
  await captureScreen('3-source');

  await page.goto(`/match/result?bride=${people[0]?.id}&groom=${people[1]?.id}`);
  await press(t('readings.kinds.compatibility.title'));
  await captureScreen('4-offer');
  await writeReading();
  await captureScreen('5-compatibility', 1500);
  const { reportPage } = await openSharedReport(page, t('pdf.download'));
  await printReport(reportPage, `screenshots/compatibility-${language}.pdf`);
  await reportPage.close();

  await callApi(page, 'PUT', `/people/${people[1]?.id}`, { token, data: ROHAN });
  await page.evaluate(() => localStorage.removeItem('account.queries.v1'));
  await page.goto('/readings');
  await expect(page.getByText(t('readings.outdated.badge'))).toBeVisible();
  await captureScreen('6-list', 1100);
  await press(t('readings.outdated.badge'));
  await captureScreen('7-outdated');
});

defineScene('readings-daily', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await page.goto('/');
  await expect(page.getByText(t('readings.readMore'))).toBeVisible();
  await page.getByRole('button', { name: t('readings.moreReadings') }).click();
  await page.getByRole('radio', { name: t('readings.list.groups.daily') }).click();
  await page.getByRole('button', { name: t('readings.kinds.daily.title') }).click();
  await captureScreen('1-saved', 900);
});

defineScene('readings-requests', async ({ page, t, captureScreen }) => {
  await signIn(page, { plan: 'premium' });
  await stallRequests(page, '/readings*');
  await page.goto('/readings');
  await expect(page.getByText(t('readings.list.saved'), { exact: true })).toBeVisible();
  await captureScreen('1-loading', 900);
  await failRequests(page, '/readings*');
  await failRequests(page, '/readings/*');
  await page.reload();
  await page.getByRole('button', { name: t('readings.kinds.weekly.summary') }).click();
  await page.getByRole('button', { name: t('readings.write') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('2-write-failed');
});
