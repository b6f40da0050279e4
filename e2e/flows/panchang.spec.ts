import { disconnectServer, expect, pickCity, pickDateTime, signIn, test } from '../support/app';

test.use({ timezoneId: 'America/Los_Angeles' });

test.beforeEach(async ({ page }) => {
  await signIn(page);
});

test("the Panchang of another city and date shows offline, in that city's zone", async ({
  page,
}) => {
  await page.goto('/panchang');
  await expect(page.getByRole('heading', { name: 'Choghadiya' })).toBeVisible();
  await disconnectServer(page);
  await page.getByRole('button', { name: /^City:/ }).click();
  await pickCity(page, 'Varanasi');
  await page.getByRole('button', { name: /^Date:/ }).click();
  await pickDateTime(page, '2026-06-21');
  // Drik Panchang's Rahu Kaal for Varanasi.
  await expect(page.getByText('5:08 – 6:51 pm').first()).toBeVisible();
});

test('a date that the city skipped is explained and leads to the next day', async ({ page }) => {
  await page.goto('/panchang?date=2011-12-30');
  await page.getByRole('button', { name: /^City:/ }).click();
  await pickCity(page, 'Apia', /Samoa/);
  await expect(page.getByText('This city had no such date')).toBeVisible();
  await page.getByRole('button', { name: 'Show the next day' }).click();
  await expect(page.getByRole('heading', { name: 'Choghadiya' })).toBeVisible();
});

test('a festival leads to the Panchang of its day', async ({ page }) => {
  await page.goto('/panchang?section=festivals&date=2026-02-01');
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByText('Holi', { exact: true }).click();
  await expect(page.getByText('Why this date')).toBeVisible();
  await page.getByRole('button', { name: "See this day's Panchang" }).click();
  await expect(page.getByText('4 March 2026')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an empty wedding search leads to the next season', async ({ page }) => {
  await page.goto('/panchang?section=muhurat');
  await page.getByRole('button', { name: /^From:/ }).click();
  await pickDateTime(page, '2026-08-20');
  await expect(page.getByText('No muhurat on these dates')).toBeVisible();
  await page.getByRole('button', { name: 'Search from 21 Nov' }).click();
  await expect(page.getByText('Best muhurat')).toBeVisible();
});
