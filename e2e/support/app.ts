import { randomUUID } from 'node:crypto';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { BROWSER_TOKEN_KEY } from '@/dev/services/browser-token-store';
import type { components } from '@/lib/api/generated/schema';
import type { Person } from '@/lib/api/people';
import type { Language } from '@/lib/i18n/translator';
import { ASHA } from '@/test/people';
import { API_URL } from './environment';

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in the app. */
export const test = baseTest.extend<{ failOnPageError: void }>({
  failOnPageError: [
    async ({ page }, runTest) => {
      const pageErrors: Error[] = [];
      page.on('pageerror', (error) => pageErrors.push(error));
      await runTest();
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],
});

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function callApi(
  page: Page,
  method: string,
  path: string,
  options: { token?: string; data?: object } = {},
) {
  const response = await page.request.fetch(API_URL + path, {
    method,
    data: options.data,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
  });
  await expect(response).toBeOK();
  return response.status() === 204 ? undefined : response.json();
}

export async function readEmailCode(page: Page, email: string): Promise<string> {
  const { messages } = await callApi(page, 'GET', `/dev/inbox.json?email=${email}`);
  return messages[0].code;
}

/** Sets a value in the app's storage before its first start, and leaves later changes alone. */
async function seedStorage(page: Page, key: string, value: string) {
  await page.addInitScript(
    (item) => {
      if (sessionStorage.getItem(item.key)) return;
      sessionStorage.setItem(item.key, 'seeded');
      localStorage.setItem(item.key, item.value);
    },
    { key, value },
  );
}

export function seedLanguage(page: Page, language: Language) {
  return seedStorage(
    page,
    'settings',
    JSON.stringify({ state: { language, theme: 'system' }, version: 1 }),
  );
}

interface AccountOptions {
  people?: Person[];
  plan?: components['schemas']['Plan'];
  email?: string;
}

/** Creates an account through the test login. Call `page.goto` afterwards. */
export async function signIn(
  page: Page,
  { people = [ASHA], plan, email = createEmail() }: AccountOptions = {},
) {
  const { token } = await callApi(page, 'POST', '/dev/sessions', { data: { email, plan } });
  const savedPeople: Person[] = [];
  for (const person of people) {
    savedPeople.push(
      await callApi(page, 'PUT', `/people/${randomUUID()}`, { token, data: person }),
    );
  }
  await seedStorage(page, BROWSER_TOKEN_KEY, token);
  return { token: token as string, email, people: savedPeople };
}

/** Makes the server unreachable. The bundle still loads, as it does from a phone's disk. */
export function disconnectServer(page: Page) {
  return page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
}

/** Leaves requests to `pathPattern` unanswered, which keeps a screen in its loading state. */
export function stallRequests(page: Page, pathPattern: string) {
  return page.route(API_URL + pathPattern, () => undefined);
}

/** Answers requests to `pathPattern` with the server's error body. */
export function failRequests(
  page: Page,
  pathPattern: string,
  status = 500,
  code = 'internalError',
) {
  return page.route(API_URL + pathPattern, (route) =>
    route.fulfill({ status, json: { error: { code, message: code } } }),
  );
}

/** Removes the persisted query cache, so that the next `page.goto` requests everything again. */
export function clearQueryCache(page: Page) {
  return page.addInitScript(() => localStorage.removeItem('account.queries.v1'));
}

export function reconnectServer(page: Page) {
  return page.unroute(`${API_URL}/**`);
}

/** Fills the date or time picker that is open. */
export async function pickDateTime(page: Page, value: string) {
  await page.getByTestId('date-time-input').fill(value);
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(page.getByTestId('date-time-input')).toBeHidden();
}

/** Searches in the city picker that is open and takes the first result. */
export async function pickCity(page: Page, query: string, resultName: string | RegExp = query) {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(query);
  await dialog.getByRole('button', { name: resultName }).first().click();
  await expect(dialog).toBeHidden();
}

/** Answers the next dialog of the test store or a test login; null cancels it. */
export function answerDialog(page: Page, answer: string | null) {
  page.once(
    'dialog',
    (dialog) => void (answer === null ? dialog.dismiss() : dialog.accept(answer)),
  );
}
