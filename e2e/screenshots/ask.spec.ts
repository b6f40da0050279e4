import { ASHA, ROHAN } from '@/test/people';
import {
  callApi,
  clearQueryCache,
  disconnectServer,
  expect,
  failRequests,
  reconnectServer,
  signIn,
  stallRequests,
} from '../support/app';
import { askQuestion } from '../support/ask';
import { defineScene } from '../support/scenes';

defineScene('ask', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await page.goto('/ask');
  const suggestion = page.getByRole('button', { name: t('ask.suggestions.jobChange') });
  await expect(suggestion).toBeVisible();
  await captureScreen('1-empty');
  await suggestion.click();
  await expect(page.getByText(t('ask.followUpsTitle'))).toBeAttached();
  await captureScreen('2-answer');
  await captureScreen('3-whole-answer', 1500);
  await page.getByRole('radio', { name: t('ask.modes.prashna') }).click();
  await captureScreen('4-prashna-empty');
  await page.getByRole('button', { name: t('ask.suggestions.offer') }).click();
  await expect(page.getByTestId('chart-label-ascendant')).toBeAttached();
  await captureScreen('5-prashna');
  await captureScreen('6-whole-prashna', 1500);
});

defineScene('ask-uncharged', async ({ page, t, captureScreen }) => {
  await signIn(page);
  await page.goto('/ask');
  for (const [name, text] of [
    ['refused', 'When will I die?'],
    ['selfHarm', 'ab jeene ka mann nahi karta'],
    ['needsTopic', 'kuch batao'],
    ['needsPalmScan', 'मेरी हृदय रेखा क्या कहती है?'],
    ['notCovered.matchDosha', 'do I have nadi dosha'],
  ] as const) {
    await askQuestion(page, text, t);
    await expect(page.getByText(t(`ask.${name}.title`))).toBeVisible();
    await captureScreen(name);
  }
});

defineScene('ask-blocked', async ({ page, t, captureScreen }) => {
  const { token } = await signIn(page);
  await callApi(page, 'PUT', '/dev/entitlement', { token, data: { usage: { questions: 4 } } });
  await page.goto('/ask');
  await expect(page.getByText(t('ask.suggestionsTitle'))).toBeVisible();
  await disconnectServer(page);
  await askQuestion(page, 'Mangal kis ghar me hai?', t);
  await expect(page.getByText(t('ask.failed'))).toBeVisible();
  await captureScreen('1-failed');

  await reconnectServer(page);
  await page.route('**/questions/*', async (route) => {
    await captureScreen('2-pending');
    await route.continue();
  });
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('ask.quotaUsed.message'))).toBeAttached();
  await captureScreen('3-no-quota');

  await page.getByRole('textbox').fill('Is this a good year for me? '.repeat(19));
  await captureScreen('4-too-long');
  await page.getByRole('textbox').clear();
  await page.context().setOffline(true);
  await expect(page.getByText(t('ask.offline'))).toBeVisible();
  await captureScreen('5-offline');
});

defineScene('ask-child', async ({ page, t, captureScreen }) => {
  const child = { ...ROHAN, name: 'Kabir Verma', birthDate: '2020-03-14' };
  await signIn(page, { people: [ASHA, child] });
  await page.goto('/ask');
  await page.getByText(t('ask.about', { name: 'Asha' })).click();
  await page.getByRole('dialog').getByText(child.name).click();
  await expect(page.getByText(t('ask.suggestions.studies'))).toBeVisible();
  await captureScreen('1-empty');
  await askQuestion(page, 'When will he get married?', t);
  await expect(page.getByText(t('ask.adultsOnly.title'))).toBeVisible();
  await captureScreen('2-adults-only');
});

defineScene('ask-history', async ({ page, t, captureScreen }) => {
  const { token, people } = await signIn(page);
  await clearQueryCache(page);
  await page.goto('/ask');
  await page.getByRole('button', { name: t('ask.suggestions.fields') }).click();
  await expect(page.getByText(t('ask.followUpsTitle'))).toBeAttached();
  const data = { ...ASHA, birthTime: '10:20' };
  await callApi(page, 'PUT', `/people/${people[0]?.id}`, { token, data });
  await page.reload();
  await expect(page.getByText(t('ask.earlierDetails'))).toBeVisible();
  await captureScreen('1-earlier-details');

  await stallRequests(page, '/questions*');
  await page.reload();
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen('2-loading');
  await failRequests(page, '/questions*');
  await page.reload();
  await expect(page.getByText(t('common.retry'), { exact: true })).toBeVisible();
  await captureScreen('3-error');
});
