import { expect, pickDateTime, signIn } from '../support/app';
import { setHeadingReading } from '../support/compass';
import { defineScene } from '../support/scenes';

defineScene('vastu', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await page.goto('/tools');
  await expect(page.getByText(t('tools.offlineNote'))).toBeVisible();
  await captureScreen('1-tools');
  await page.getByRole('button', { name: t('tools.vastu.title') }).click();
  await expect(page.getByText('45°')).toBeVisible();
  await captureScreen('2-compass');
  await page.getByRole('button', { name: t('tools.vastu.roomCheck.title') }).click();
  await page.getByRole('radio', { name: t('tools.vastu.rooms.kitchen') }).click();
  await captureScreen('3-room');
  await page.getByRole('button', { name: t('common.done') }).click();
  await setHeadingReading(page, { heading: 203, needsCalibration: true });
  await expect(page.getByText('203°')).toBeVisible();
  await captureScreen('4-calibration', 1200);
  await setHeadingReading(page, null);
  await page.reload();
  await expect(page.getByText(t('tools.vastu.unavailable.title'))).toBeVisible();
  await captureScreen('5-unavailable');
});

defineScene('names', async ({ page, t, formatNakshatra, captureScreen }) => {
  await signIn(page);
  await page.goto('/tools/names');
  await page.getByRole('radio', { name: t('tools.names.tabs.shortlist') }).click();
  await captureScreen('1-empty-shortlist');
  await page.getByRole('button', { name: t('tools.names.emptyShortlist.action') }).click();
  await captureScreen('2-start');
  await page.getByRole('button', { name: t('tools.names.fromBirth') }).click();
  await page.getByRole('button', { name: t('tools.names.birth.submit') }).click();
  await captureScreen('3-birth');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await page.getByRole('button', { name: formatNakshatra(25) }).click();
  await page.getByRole('button', { name: /Drupad|द्रुपद/ }).click();
  await captureScreen('4-all-padas');
  await page.getByRole('button', { name: formatNakshatra(25) }).click();
  await captureScreen('5-nakshatras');
  await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  await page.getByRole('radio', { name: 'ञ' }).click();
  await captureScreen('6-few-names');
  await page.getByRole('radio', { name: t('tools.names.tabs.search') }).click();
  await page.getByRole('textbox').fill('light');
  await captureScreen('7-search');
  await page.getByRole('textbox').fill('xyz');
  await captureScreen('8-no-results');
  await page.getByRole('radio', { name: t('tools.names.tabs.shortlist') }).click();
  await captureScreen('9-shortlist');
});

defineScene('numerology', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await page.goto('/tools/numerology');
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen('1-empty');
  await page.getByRole('textbox').fill('आशा');
  await captureScreen('2-not-latin');
  await page.getByRole('textbox').fill('Asha Verma');
  await page.getByRole('button', { name: t('people.editor.birthDate') }).click();
  await pickDateTime(page, '1992-08-14');
  await captureScreen('3-result', 1400);
});
