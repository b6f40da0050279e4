import { readFile } from 'node:fs/promises';
import { ASHA, ROHAN } from '@/test/people';
import {
  answerDialog,
  callApi,
  createEmail,
  expect,
  pickDateTime,
  readEmailCode,
  signIn,
  test,
} from '../support/app';
import { API_URL } from '../support/environment';
import { acceptTerms, signUp } from '../support/sign-in';

const TEN_PEOPLE = [
  ASHA,
  ...Array.from({ length: 9 }, (_, index) => ({ ...ROHAN, name: `Relative ${index + 1}` })),
];

test('acceptance 10: a Premium Plus account with 10 people cannot add another', async ({
  page,
}) => {
  await signIn(page, { plan: 'premiumPlus', people: TEN_PEOPLE });
  await page.goto('/people');
  await expect(page.getByText('10 of 10 people')).toBeVisible();
  await page.getByRole('button', { name: 'Add person' }).click();
  await expect(page.getByText('Your plan holds 10 people')).toBeVisible();
  await expect(page.getByText(/No upgrade holds more/)).toBeVisible();
});

test('acceptance 12: after deletion, the same email starts an empty account', async ({ page }) => {
  const { email } = await signIn(page, { people: [ASHA, ROHAN] });
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  const deleteButton = page.getByRole('button', { name: 'Delete my account for good' });
  await expect(deleteButton).toBeDisabled();
  await page.getByRole('textbox', { name: 'Type DELETE' }).fill(' delete ');
  await deleteButton.click();
  await expect(page.getByText('Your account and its data have been deleted.')).toBeVisible();

  await signUp(page, email);
  await expect(page.getByRole('heading', { name: 'Your birth details' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeEmpty();
});

test('deleting a person removes them from the list and the server', async ({ page }) => {
  const { token } = await signIn(page, { people: [ASHA, ROHAN] });
  await page.goto('/people');
  await page.getByRole('button', { name: 'Delete Rohan Mehta' }).click();
  await page.getByRole('button', { name: 'Yes, delete' }).click();
  await expect(page.getByText('1 of 2 people')).toBeVisible();
  expect((await callApi(page, 'GET', '/people', { token })).people).toHaveLength(1);
});

test('the export is a zip that holds the people', async ({ page }) => {
  await signIn(page);
  await page.goto('/settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export my data' }).click(),
  ]);
  const archive = await readFile(await download.path(), 'latin1');
  expect(archive).toMatch(/^PK.*people\.json/s);
});

test('signing out leaves no birth details on the phone', async ({ page }) => {
  await signIn(page);
  await page.goto('/settings');
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(ASHA.birthDate);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expect.poll(readStorage).not.toContain(ASHA.birthDate);
});

test('signing out does not wait for a stalled network', async ({ page }) => {
  await signIn(page);
  await page.goto('/settings');
  await page.route(`${API_URL}/auth/sign-out`, () => undefined);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  // Well below the request timeout of 15 s.
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible({
    timeout: 8000,
  });
});

test('signing out revokes the token', async ({ page }) => {
  const { token } = await signIn(page);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  const headers = { Authorization: `Bearer ${token}` };
  await expect
    .poll(async () => (await page.request.get(`${API_URL}/me`, { headers })).status())
    .toBe(401);
});

test('a password that was set in Settings signs in', async ({ page }) => {
  const { email } = await signIn(page);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Set a password' }).click();
  await page.getByLabel('New password').fill('seven rivers');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();

  await acceptTerms(page, 'Continue with email');
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Use a password instead' }).click();
  await page.getByLabel('Password', { exact: true }).fill('seven rivers');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('tab', { name: 'Kundli' })).toBeVisible();
});

test('a reset shows its countdown, and its code sets a new password', async ({ page }) => {
  const email = createEmail();
  await callApi(page, 'POST', '/dev/sessions', { data: { email } });
  await page.goto('/');
  await acceptTerms(page, 'Continue with email');
  await page.getByRole('button', { name: 'Use a password instead' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Reset password' }).click();
  await expect(page.getByRole('button', { name: /Resend code in/ })).toBeDisabled();

  await page.getByRole('textbox', { name: '6-digit code' }).fill(await readEmailCode(page, email));
  await page.getByLabel('New password').fill('seven rivers');
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Your birth details' })).toBeVisible();
  expect(
    await callApi(page, 'POST', '/auth/password', { data: { email, password: 'seven rivers' } }),
  ).toHaveProperty('token');
});

test('Apple signs up in one step', async ({ page }) => {
  await page.goto('/');
  answerDialog(page, createEmail());
  await acceptTerms(page, 'Continue with Apple');
  await expect(page.getByRole('heading', { name: 'Your birth details' })).toBeVisible();
});

test('Google with an address outside Gmail must also confirm an emailed code', async ({ page }) => {
  const email = createEmail();
  await page.goto('/');
  answerDialog(page, email);
  await acceptTerms(page, 'Continue with Google');
  await expect(page.getByRole('heading', { name: 'Enter the code' })).toBeVisible();
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await readEmailCode(page, email));
  await expect(page.getByRole('heading', { name: 'Your birth details' })).toBeVisible();
});

test('a save that needs the clock question scrolls to it', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const { people } = await signIn(page);
  await page.goto(`/people/${people[0]?.id}`);
  await page.getByRole('button', { name: /Date of birth/ }).click();
  // India's clocks went back from war time at midnight that night.
  await pickDateTime(page, '1945-10-14');
  await page.getByRole('button', { name: /Time of birth/ }).click();
  await pickDateTime(page, '23:30');
  await page.getByRole('button', { name: 'Save and see the Kundli' }).click();
  await expect(page.getByText('Choose which clock was meant.')).toBeInViewport();
});
