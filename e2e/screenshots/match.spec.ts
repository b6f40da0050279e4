import { ASHA, ROHAN, UNKNOWN_TIME } from '@/test/people';
import { expect, signIn } from '../support/app';
import { openSharedReport, printReport } from '../support/pdf';
import { defineScene } from '../support/scenes';

defineScene('match', async ({ page, t, language, captureScreen }) => {
  const closeSheet = () =>
    page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await signIn(page, { people: [ASHA, ROHAN] });
  await page.goto('/match');
  await page.getByRole('button', { name: t('match.setup.submit') }).click();
  await captureScreen('1-kootas');
  await page.getByRole('button', { name: t('match.kootas.bhakoot.title') }).click();
  await captureScreen('2-koota');
  await closeSheet();
  await page.getByRole('radio', { name: t('match.shortTabs.poruthams') }).click();
  await captureScreen('3-poruthams');
  await page.getByRole('button', { name: t('match.poruthams.rajju.title') }).click();
  await captureScreen('4-porutham');
  await closeSheet();
  await page.getByRole('radio', { name: t('match.tabs.manglik') }).click();
  await captureScreen('5-manglik', 1200);
  await page.getByRole('button', { name: t('match.charts.open') }).click();
  await captureScreen('6-charts');
  await closeSheet();
  const { reportPage } = await openSharedReport(page, t('pdf.download'));
  await printReport(reportPage, `screenshots/match-${language}.pdf`);
  await reportPage.close();
  await page.getByRole('button', { name: t('common.back') }).click();
  await captureScreen('7-recent');
});

defineScene('match-unknown-time', async ({ page, t, language, captureScreen }) => {
  const bride = {
    ...ASHA,
    ...UNKNOWN_TIME,
    name: 'Lakshmipriyadarshini Venkataraman',
    birthDate: '1992-08-16',
  };
  await signIn(page, { people: [bride, { ...ROHAN, ...UNKNOWN_TIME, name: 'रोहन मेहता' }] });
  await page.goto('/match');
  await page.getByRole('button', { name: t('match.setup.submit') }).click();
  await captureScreen('1-kootas', 1200);
  await page.getByRole('button', { name: t('match.kootas.nadi.title') }).click();
  await captureScreen('2-koota');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  const { reportPage } = await openSharedReport(page, t('pdf.download'));
  await printReport(reportPage, `screenshots/match-unknown-time-${language}.pdf`);
  await reportPage.close();
  await page.getByRole('radio', { name: t('match.shortTabs.poruthams') }).click();
  await captureScreen('3-poruthams', 1200);
  await page.getByRole('button', { name: t('common.back') }).click();
  await captureScreen('4-recent');
});

defineScene('match-empty', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await page.goto('/match/result');
  await expect(page.getByText(t('match.unavailable.title'))).toBeVisible();
  await captureScreen('1-unavailable');
  await page.getByRole('button', { name: t('match.unavailable.action') }).click();
  await captureScreen('2-one-person');
  await page.getByRole('button', { name: t('match.setup.submit') }).click();
  await captureScreen('3-picker');
});
