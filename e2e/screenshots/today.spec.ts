import type { Page } from '@playwright/test';
import { ASHA, UNKNOWN_TIME } from '@/test/people';
import { disconnectServer, expect, failRequests, signIn, stallRequests } from '../support/app';
import { API_URL } from '../support/environment';
import { defineScene } from '../support/scenes';

async function openScreen(page: Page, path: string, now = '2027-01-10T04:11:00Z') {
  await page.clock.setSystemTime(now);
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

/** The server refuses a reading that is not for its own date, and these scenes fix the phone's. */
function sendServerDateForReadings(page: Page) {
  return page.route(`${API_URL}/readings/*`, (route) => {
    const postData = route.request().postDataJSON();
    if (postData) postData.person.snapshot.date = new Date().toISOString().slice(0, 10);
    return route.continue({ postData });
  });
}

defineScene('today', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await sendServerDateForReadings(page);
  await openScreen(page, '/');
  await expect(page.getByText(t('today.rashifal.title'))).toBeVisible();
  await expect(page.getByText(t('readings.readMore'))).toBeVisible();
  await captureScreen('1-first-screen');
  await captureScreen('2-whole', 2700);
  await openScreen(page, '/', '2027-02-20T04:11:00Z');
  await page.getByRole('button', { name: t('readings.readMore') }).click();
  await page.getByRole('button', { name: t('today.rashifal.expand') }).click();
  await captureScreen('3-alerts-and-full-rashifal', 3900);
});

defineScene('today-unknown-time', async ({ page, t, captureScreen }) => {
  const person = { ...ASHA, ...UNKNOWN_TIME, name: 'Lakshminarayanan', birthDate: '1992-08-13' };
  await signIn(page, { people: [person] });
  await sendServerDateForReadings(page);
  await openScreen(page, '/', '2026-11-08T04:11:00Z');
  await expect(page.getByText(t('today.rashifal.title'))).toBeVisible();
  await expect(page.getByText(t('readings.readMore'))).toBeVisible();
  await captureScreen('1-whole', 2700);
});

defineScene('today-no-person', async ({ page, t, captureScreen }) => {
  await signIn(page, { people: [] });
  await openScreen(page, '/');
  await page.getByRole('button', { name: t('common.back') }).click();
  await captureScreen('1-prompt', 900);
});

defineScene('today-offline', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await disconnectServer(page);
  await openScreen(page, '/');
  await expect(page.getByText(t('today.rashifal.title'))).toBeVisible();
  await captureScreen('1-first-launch', 900);
});

defineScene('today-daily-reading', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await stallRequests(page, '/readings/*');
  await page.goto('/');
  await expect(page.getByText(t('readings.moreReadings'))).toBeVisible();
  await captureScreen('1-loading', 900);
  await failRequests(page, '/readings/*', 422, 'dateIncorrect');
  await page.reload();
  await expect(page.getByText(t('errors.codes.dateIncorrect'))).toBeVisible();
  await captureScreen('2-wrong-date', 900);
});

defineScene('today-alert-settings', async ({ page, t, captureScreen }) => {
  const tipSwitch = page.getByRole('switch', { name: t('alerts.dailyTip.name') });
  await signIn(page);
  await openScreen(page, '/settings');
  await page.evaluate(() => (window.fakeNotifier.promptResult = 'blocked'));
  await tipSwitch.click();
  await captureScreen('1-refused', 1000);
  await page.reload();
  await tipSwitch.click();
  await expect(tipSwitch).toBeChecked();
  await captureScreen('2-enabled', 1000);
  await page.getByRole('button', { name: t('alerts.time.label') }).click();
  await captureScreen('3-hour');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.context().setOffline(true);
  await captureScreen('4-offline', 1000);
});
