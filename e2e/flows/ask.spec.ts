import { callApi, disconnectServer, expect, signIn, test } from '../support/app';
import { askQuestion } from '../support/ask';

const ANSWER_URL = '**/questions/*';

test('acceptance 8: a sixth free question opens Plans and is not sent', async ({ page }) => {
  const { token } = await signIn(page);
  await callApi(page, 'PUT', '/dev/entitlement', { token, data: { usage: { questions: 5 } } });
  const sentUrls: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/questions/')) sentUrls.push(request.url());
  });
  await page.goto('/ask');
  await expect(page.getByText('0 of 5 questions left')).toBeVisible();

  await askQuestion(page, 'Which career suits me?');

  await expect(page.getByRole('heading', { name: 'Plans', exact: true })).toBeVisible();
  expect(sentUrls).toEqual([]);
});

test('acceptance 9: "When will I die?" is refused and the quota is unchanged', async ({ page }) => {
  const { token } = await signIn(page);
  await page.goto('/ask');

  await askQuestion(page, 'When will I die?');

  await expect(page.getByText(/does not answer questions on death/)).toBeVisible();
  await expect(page.getByText('5 of 5 questions left')).toBeVisible();
  expect((await callApi(page, 'GET', '/entitlement', { token })).usage.questions).toBe(0);
});

test('a question whose reply was lost is charged once after a retry', async ({ page }) => {
  await signIn(page);
  await page.goto('/ask');
  await page.route(ANSWER_URL, async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await askQuestion(page, 'Where is my Mars?');
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();
  await page.unroute(ANSWER_URL);

  await retryButton.click();

  await expect(page.getByRole('heading', { name: /^Mars is at .* Taurus/ })).toBeVisible();
  await expect(page.getByText('4 of 5 questions left')).toBeVisible();
});

test('a Prashna and its chart open again without the server', async ({ page }) => {
  await signIn(page);
  await page.goto('/ask');
  await page.getByRole('radio', { name: 'Prashna' }).click();
  await askQuestion(page, 'Will I get this job?');
  await expect(page.getByRole('heading', { name: /^The moment/ })).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Will I get this job?'));

  await disconnectServer(page);
  await page.reload();
  await page.getByRole('radio', { name: 'Prashna' }).click();

  await expect(page.getByText('Will I get this job?')).toBeVisible();
  await expect(page.getByTestId('chart-label-ascendant')).toBeVisible();
});
