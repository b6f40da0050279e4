import { ASHA, UNKNOWN_TIME } from '@/test/people';
import { expect, signIn } from '../support/app';
import { tapChartPart } from '../support/chart';
import { defineScene } from '../support/scenes';

defineScene('kundli', async ({ page, t, captureScreen }) => {
  const closeSheet = () => page.getByRole('button', { name: t('common.close') }).click();
  await signIn(page);
  await page.goto('/kundli');
  await expect(page.getByTestId('chart-label-saturn')).toBeVisible();
  await captureScreen('1-north');
  await tapChartPart(page, page.getByTestId('chart-label-saturn'));
  await captureScreen('2-aspects');
  await closeSheet();
  await page.getByRole('button', { name: t('kundli.hideAspects') }).click();
  await tapChartPart(page, page.getByTestId('chart-label-ascendant'));
  await captureScreen('3-house');
  await closeSheet();
  await page.getByRole('radio', { name: t('people.chartStyles.south') }).click();
  await page.getByRole('switch', { name: t('kundli.transits.toggle') }).click();
  await captureScreen('4-south-transits', 1400);
  await page.getByRole('button', { name: t('kundli.method.title') }).click();
  await captureScreen('5-method');
  await closeSheet();
  await page.getByRole('tab', { name: t('kundli.sections.planets'), exact: true }).click();
  await captureScreen('6-planets');
  await page.getByRole('button', { name: new RegExp(`^${t('zodiac.bodies.saturn')}`) }).click();
  await captureScreen('7-planet');
  await closeSheet();
  await page.getByRole('button', { name: t('navigation.openMenu') }).click();
  await captureScreen('8-menu');
});

defineScene('kundli-crowded', async ({ page, t, captureScreen }) => {
  await signIn(page, { people: [{ ...ASHA, birthDate: '1962-02-05', birthTime: '05:30' }] });
  await page.goto('/kundli');
  await expect(page.getByTestId('chart-label-saturn')).toBeVisible();
  await captureScreen('north');
  await page.getByRole('radio', { name: t('people.chartStyles.south') }).click();
  await captureScreen('south');
});

defineScene('kundli-unknown-time', async ({ page, t, captureScreen }) => {
  await signIn(page, { people: [{ ...ASHA, ...UNKNOWN_TIME }] });
  await page.goto('/kundli');
  await expect(page.getByText(t('kundli.unknownTime.action'))).toBeVisible();
  await captureScreen('chart');
});
