import { expect, signIn } from '../support/app';
import { tapChartPart } from '../support/chart';
import { defineScene } from '../support/scenes';

defineScene('kundli-kinds', async ({ page, t, captureScreen }) => {
  const selectOption = (name: string) => page.getByRole('radio', { name, exact: true }).click();
  await signIn(page);
  await page.goto('/kundli');
  await selectOption(t('kundli.kinds.d9.tab'));
  await captureScreen('1-d9-north');
  await selectOption(t('kundli.kinds.chalit.tab'));
  await captureScreen('2-chalit-north');
  await tapChartPart(page, page.getByTestId('chart-label-ascendant'));
  await expect(page.getByText(t('kundli.house.middle'))).toBeVisible();
  await captureScreen('3-chalit-house');
  await page.getByRole('button', { name: t('common.close') }).click();
  await selectOption(t('people.chartStyles.south'));
  await selectOption(t('kundli.kinds.moon.tab'));
  await captureScreen('4-moon-south');
});
