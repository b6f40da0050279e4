import { ASHA, ROHAN } from '@/test/people';
import {
  answerDialog,
  createEmail,
  expect,
  failRequests,
  signIn,
  stallRequests,
} from '../support/app';
import { defineScene } from '../support/scenes';

defineScene('plans', async ({ page, t, captureScreen }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const buyPremium = () =>
    pressButton(t('billing.subscribe', { name: t('billing.names.premium') }));
  await signIn(page, { people: [ASHA, ROHAN] });
  await page.goto('/people');
  await expect(page.getByText(t('people.list.count', { used: 2, limit: 2 }))).toBeVisible();
  await captureScreen('1-people');
  await pressButton(t('people.add'));
  await captureScreen('2-blocked');
  await captureScreen('3-all', 2500);
  await pressButton(t('billing.oneOffs.kundliMatch.action'));
  await captureScreen('4-couple');
  await pressButton(t('common.close'));
  answerDialog(page, 'failed');
  await buyPremium();
  await captureScreen('5-failed');
  await pressButton(t('billing.backToPlans'));
  answerDialog(page, 'paid');
  await buyPremium();
  await expect(page.getByRole('heading', { name: t('billing.results.paid.title') })).toBeVisible();
  await captureScreen('6-paid');
  await pressButton(t('common.continue'));
  await pressButton(t('people.list.delete', { name: ROHAN.name }));
  await captureScreen('7-delete-person');
});

defineScene('plans-status', async ({ page, t, captureScreen }) => {
  await signIn(page, { plan: 'family' });
  await stallRequests(page, '/entitlement');
  await page.goto('/plans');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('1-loading');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await page.getByRole('button', { name: t('billing.restore') }).click();
  await expect(page.getByText(t('billing.nothingToRestore'))).toBeVisible();
  await captureScreen('2-subscribed', 2500);
  for (const result of ['pending', 'unconfirmed'] as const) {
    await page.goto(`/plans/result?result=${result}&offer=handStars`);
    await expect(page.getByText(t(`billing.results.${result}.title`))).toBeVisible();
    await captureScreen(`3-${result}`);
  }
});

defineScene('settings-actions', async ({ page, t, captureScreen }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await signIn(page);
  await failRequests(page, '/me/notification-preferences');
  await failRequests(page, '/export*');
  await page.goto('/settings');
  await pressButton(t('settings.export.title'));
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen('1-errors', 1100);
  await pressButton(t('auth.signOut.action'));
  await captureScreen('2-sign-out');
  await pressButton(t('common.close'));
  await pressButton(t('account.password.set'));
  await page.getByLabel(t('account.password.newLabel')).fill('marigold evening');
  await pressButton(t('common.save'));
  await expect(page.getByText(t('account.password.savedTitle'))).toBeVisible();
  await captureScreen('3-password-saved');
  await pressButton(t('common.done'));
  await pressButton(t('account.password.change'));
  await pressButton(t('common.save'));
  await captureScreen('4-change-password');
});

defineScene('settings', async ({ page, t, captureScreen }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await signIn(page);
  await page.goto('/settings');
  await expect(page.getByText(t('account.password.set'))).toBeVisible();
  await captureScreen('1-all', 1500);
  await pressButton(t('settings.notices.privacy.title'));
  await captureScreen('2-privacy');
  await pressButton(t('common.close'));
  await pressButton(t('account.password.set'));
  await captureScreen('3-password');
  await pressButton(t('common.back'));
  await pressButton(t('settings.deletion.title'));
  await captureScreen('4-delete');
});

defineScene('password', async ({ page, t, captureScreen }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await page.goto('/');
  await pressButton(t('auth.continueWithEmail'));
  await pressButton(t('auth.terms.accept'));
  await page.getByLabel(t('auth.email.label')).fill(createEmail());
  await pressButton(t('account.password.useInstead'));
  await captureScreen('1-sign-in');
  await pressButton(t('account.password.reset'));
  await expect(page.getByLabel(t('auth.code.label'))).toBeVisible();
  await captureScreen('2-reset');
});
