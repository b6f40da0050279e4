import { createEmail, expect, pickCity, pickDateTime, readEmailCode } from '../support/app';
import { defineScene } from '../support/scenes';

defineScene('sign-in', async ({ page, t, capture }) => {
  const email = createEmail();
  const pressButton = (name: string) => page.getByRole('button', { name }).click();

  await page.goto('/');
  await expect(page.getByText(t('auth.tagline'))).toBeVisible();
  await capture('1-welcome');
  await pressButton(t('auth.continueWithEmail'));
  await capture('2-terms');
  await pressButton(t('auth.terms.accept'));
  await page.getByLabel(t('auth.email.label')).fill(email);
  await capture('3-email');
  await pressButton(t('auth.email.submit'));
  await page.getByLabel(t('auth.code.label')).fill('000000');
  await expect(page.getByText(t('errors.codes.codeIncorrect'))).toBeVisible();
  await capture('4-wrong-code');
  await page.getByLabel(t('auth.code.label')).fill(await readEmailCode(page, email));

  await pressButton(t('people.editor.save'));
  await capture('5-profile-errors');
  await page.getByLabel(t('people.editor.name'), { exact: true }).fill('Asha Verma');
  await page.getByRole('radio', { name: t('people.genders.female') }).click();
  await pressButton(t('people.editor.birthDate'));
  await pickDateTime(page, '1990-10-28');
  await pressButton(t('people.editor.birthTime'));
  await pickDateTime(page, '01:30');
  await pressButton(t('people.editor.birthPlace'));
  await page.getByRole('textbox', { name: t('people.city.searchLabel') }).fill('aurang');
  await capture('6-city-search');
  await pickCity(page, 'Chicago', /Illinois/);
  await page.getByRole('switch', { name: t('people.editor.manual') }).click();
  await capture('7-profile-repeated-time', 1400);
  await pressButton(t('common.back'));
  await capture('8-discard');
  await page.getByRole('button', { name: t('people.editor.discard'), exact: true }).click();
  await page.getByRole('tab', { name: t('navigation.tabs.kundli') }).click();
  await capture('9-empty-kundli');
});
