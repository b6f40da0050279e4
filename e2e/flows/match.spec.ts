import { ASHA, ROHAN, UNKNOWN_TIME } from '@/test/people';
import { disconnectServer, expect, pickCity, pickDateTime, signIn, test } from '../support/app';
import { openSharedReport, printReport } from '../support/pdf';

const sumValues = (values: number[]) => values.reduce((total, value) => total + value, 0);

test('acceptance 5: the koota maxima sum to 36, the total is at most 36, and 10 poruthams are listed', async ({
  page,
}) => {
  await signIn(page, { people: [ASHA, ROHAN] });
  await page.goto('/kundli');
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('button', { name: /^Kundli match/ }).click();
  await page.getByRole('button', { name: 'See the match' }).click();

  const kootaScores = page.getByRole('img', { name: /out of \d$/ });
  await expect(kootaScores).toHaveCount(8);
  const fractions = (await kootaScores.allTextContents()).map((text) => text.split('/'));
  const total = sumValues(fractions.map(([score]) => Number(score)));
  expect(sumValues(fractions.map(([, max]) => Number(max)))).toBe(36);
  expect(total).toBeLessThanOrEqual(36);
  await expect(page.getByRole('img', { name: `${total} out of 36` })).toBeVisible();

  await page.getByRole('radio', { name: '10 poruthams' }).click();
  await expect(page.getByRole('button', { name: /(Met|Not met)$/ })).toHaveCount(10);
});

test('a person who is added on the spot takes the side that was being chosen', async ({ page }) => {
  await signIn(page);
  await page.goto('/match');
  await page.getByRole('button', { name: 'Choose the groom' }).click();
  await page.getByRole('button', { name: 'Add person' }).click();
  await page.getByRole('textbox').fill('Rohan Mehta');
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await page.getByRole('button', { name: /^Date of birth/ }).click();
  await pickDateTime(page, '1990-03-14');
  await page.getByRole('button', { name: /^Time of birth/ }).click();
  await pickDateTime(page, '17:45');
  await page.getByRole('button', { name: /^Place of birth/ }).click();
  await pickCity(page, 'Pune');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /^Groom: Rohan Mehta/ })).toBeVisible();
});

test('adding a missing birth time returns to the match', async ({ page }) => {
  await signIn(page, { people: [ASHA, { ...ROHAN, ...UNKNOWN_TIME }] });
  await page.goto('/match');
  await page.getByRole('button', { name: 'See the match' }).click();
  await page.getByRole('button', { name: 'Add the birth time' }).click();
  await page.getByRole('switch', { name: 'Birth time is not known' }).click();
  await page.getByRole('button', { name: /^Time of birth/ }).click();
  await pickDateTime(page, '17:45');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('img', { name: /^[\d.]+ out of 36$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add the birth time' })).toBeHidden();
});

test('a recent match reopens after a restart without a connection', async ({ page }) => {
  await signIn(page, { people: [ASHA, ROHAN] });
  await page.goto('/match');
  await page.getByRole('button', { name: 'See the match' }).click();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Rohan Mehta'));
  await disconnectServer(page);
  await page.goto('/match');
  await page.getByRole('button', { name: /^[\d.]+ Asha and Rohan/ }).click();
  await expect(page.getByRole('img', { name: /out of 36$/ })).toBeVisible();
});

test('the match PDF is made offline and no page overflows', async ({ page }) => {
  await signIn(page, { people: [ASHA, ROHAN] });
  await page.goto('/match');
  await page.getByRole('button', { name: 'See the match' }).click();
  await disconnectServer(page);
  const { reportPage, fileName } = await openSharedReport(page);
  expect(fileName).toBe('Kundli-match-Asha-Rohan.pdf');
  await expect(reportPage.locator('h2')).toHaveText([
    '8 kootas',
    'The kootas explained',
    '10 poruthams',
    'Manglik',
    'Both charts',
  ]);
  expect(await printReport(reportPage)).toBe(await reportPage.locator('.page').count());
});
