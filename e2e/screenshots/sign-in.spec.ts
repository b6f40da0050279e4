import {
  createEmail,
  disconnectServer,
  expect,
  pickCity,
  pickDateTime,
  readEmailCode,
} from '../support/app';
import { defineScene } from '../support/scenes';

defineScene('sign-in', async ({ page, t, captureScreen }) => {
  const email = createEmail();
  const pressButton = (name: string) => page.getByRole('button', { name }).click();

  await page.goto('/');
  await expect(page.getByText(t('auth.tagline'))).toBeVisible();
  await captureScreen('1-welcome');
  await pressButton(t('auth.continueWithEmail'));
  await captureScreen('2-terms');
  await pressButton(t('auth.terms.accept'));
  await page.getByLabel(t('auth.email.label')).fill(email);
  await captureScreen('3-email');
  await pressButton(t('auth.email.submit'));
  await page.getByLabel(t('auth.code.label')).fill('000000');
  await expect(page.getByText(t('errors.codes.codeIncorrect'))).toBeVisible();
  await captureScreen('4-wrong-code');
  await page.getByLabel(t('auth.code.label')).fill(await readEmailCode(page, email));

  await pressButton(t('people.editor.save'));
  await captureScreen('5-profile-errors');
  await page.getByLabel(t('people.editor.name'), { exact: true }).fill('Asha Verma');
  await page.getByRole('radio', { name: t('people.genders.female') }).click();
  await pressButton(t('people.editor.birthDate'));
  await pickDateTime(page, '1990-10-28');
  await pressButton(t('people.editor.birthTime'));
  await pickDateTime(page, '01:30');
  await pressButton(t('people.editor.birthPlace'));
  const cityInput = page.getByRole('textbox', { name: t('people.city.searchLabel') });
  await expect(cityInput).toBeFocused();
  await cityInput.fill('aurang');
  await captureScreen('6-city-search');
  await pickCity(page, 'Chicago', /Illinois/);
  await page.getByRole('switch', { name: t('people.editor.manual') }).click();
  await captureScreen('7-profile-repeated-time', 1400);
  await pressButton(t('common.back'));
  await captureScreen('8-discard');
  await page.getByRole('button', { name: t('people.editor.discard'), exact: true }).click();
  await page.getByRole('tab', { name: t('navigation.tabs.kundli') }).click();
  await captureScreen('9-empty-kundli');
});

defineScene('sign-in-blocked', async ({ page, t, captureScreen }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await page.goto('/');
  await pressButton(t('auth.continueWithEmail'));
  await pressButton(t('auth.terms.decline'));
  await captureScreen('1-underage');
  await pressButton(t('common.close'));
  await pressButton(t('auth.continueWithEmail'));
  await pressButton(t('auth.terms.accept'));
  await disconnectServer(page);
  await page.getByLabel(t('auth.email.label')).fill(createEmail());
  await pressButton(t('auth.email.submit'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('2-offline');
});
