import type { Page } from '@playwright/test';
import { ASHA, ROHAN, UNKNOWN_TIME } from '@/test/people';
import { expect, pickCity, pickDateTime, signIn } from '../support/app';
import { defineScene } from '../support/scenes';

async function openPanchang(page: Page, query: string, now = '2027-01-10T04:11:00Z') {
  await page.clock.setSystemTime(now);
  await page.goto(`/panchang?${query}`);
  await expect(page.getByRole('radiogroup').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
}

defineScene('panchang-day', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await openPanchang(page, 'section=day');
  await captureScreen('1-today');
  await captureScreen('2-whole', 2500);
  await openPanchang(page, 'date=2026-05-27');
  await captureScreen('3-adhika');
  await openPanchang(page, 'section=day', '2027-01-21T23:00:00Z');
  await captureScreen('4-before-sunrise');
  await openPanchang(page, 'date=2027-06-21');
  await page
    .getByRole('button', { name: t('panchang.changeCity', { city: '' }).slice(0, 4) })
    .click();
  await pickCity(page, 'Tromso', /Troms/);
  await captureScreen('5-midnight-sun', 1400);
});

defineScene('panchang-festivals', async ({ page, t, captureScreen }) => {
  const closeSheet = () => page.getByRole('button', { name: t('common.close') }).click();
  await signIn(page);
  await openPanchang(page, 'section=festivals');
  await captureScreen('1-month');
  await openPanchang(page, 'section=festivals&date=2026-11-01');
  await captureScreen('2-whole', 2000);
  await page
    .getByRole('button', { name: t('festivals.entries.diwali.name') })
    .first()
    .click();
  await captureScreen('3-date');
  await closeSheet();
  await page
    .getByRole('button', { name: t('festivals.ekadashis.devutthana') })
    .last()
    .click();
  await captureScreen('4-ekadashi');
  await openPanchang(page, 'section=festivals&date=2028-12-01');
  await page
    .getByRole('radio', { name: t('festivals.filter.annual') })
    .last()
    .click();
  await captureScreen('5-none', 1100);
});

defineScene('panchang-muhurat', async ({ page, t, captureScreen }) => {
  await signIn(page, { people: [ASHA, { ...ROHAN, ...UNKNOWN_TIME }] });
  await openPanchang(page, 'section=muhurat');
  await captureScreen('1-wedding');
  await page.getByRole('radio', { name: t('muhurat.events.grihaPravesh') }).click();
  await page.getByRole('tab', { name: 'Rohan' }).click();
  await captureScreen('2-person', 2500);
  await page.getByRole('button', { name: `${t('muhurat.rank', { rank: 9 })} ` }).click();
  await captureScreen('3-window');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('tab', { name: t('muhurat.anyone') }).click();
  await page.getByRole('radio', { name: t('muhurat.events.wedding') }).click();
  await page.getByRole('button', { name: `${t('muhurat.from')}:` }).click();
  await pickDateTime(page, '2027-07-20');
  await captureScreen('4-empty', 1100);
  await page.getByRole('button', { name: `${t('muhurat.to')}:` }).click();
  await pickDateTime(page, '2027-12-20');
  await captureScreen('5-long-range');
});
