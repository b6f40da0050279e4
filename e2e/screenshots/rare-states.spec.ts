import { expect, failRequests, pickCity, signIn } from '../support/app';
import { createFinishedScan } from '../support/camera';
import { defineScene } from '../support/scenes';

defineScene('no-person', async ({ page, t, captureScreen }) => {
  await signIn(page, { people: [] });
  for (const tab of ['palm', 'ask']) {
    await page.goto(`/${tab}`);
    await page.getByRole('button', { name: t('common.back') }).click();
    await expect(page.getByText(t('people.empty.title'))).toBeVisible();
    await captureScreen(tab);
  }
});

defineScene('palm-missing-line', async ({ page, t, captureScreen }) => {
  const { token, people } = await signIn(page);
  const options = { person: people[0], frameName: 'threeLines' } as const;
  await page.goto(`/palm/${await createFinishedScan(page, token, options)}?line=fate`);
  await expect(page.getByText(t('palm.result.notVisible')).first()).toBeVisible();
  await captureScreen('fate', 900);
});

defineScene('panchang-polar', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await page.goto('/panchang?date=2026-12-21');
  await page
    .getByRole('button', { name: t('panchang.changeCity', { city: '' }).slice(0, 4) })
    .click();
  await pickCity(page, 'Tromso', /Troms/);
  await expect(page.getByText(t('panchang.polar.polarNight'))).toBeVisible();
  await captureScreen('night', 1100);
});

defineScene('plans-failure', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await failRequests(page, '/entitlement');
  await page.goto('/plans');
  await expect(page.getByText(t('errors.title'), { exact: true })).toBeVisible();
  await captureScreen('load');
});

defineScene('settings-notices', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await page.goto('/settings');
  for (const notice of ['terms', 'credits'] as const) {
    await page.getByRole('button', { name: t(`settings.notices.${notice}.title`) }).click();
    await captureScreen(notice);
    await page.getByRole('button', { name: t('common.close') }).click();
  }
});
