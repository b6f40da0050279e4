import { expect, pickDateTime, signIn, test } from '../support/app';
import { setHeadingReading } from '../support/compass';

test('a kitchen to the south-east is ideal', async ({ page }) => {
  await signIn(page);
  await page.goto('/tools');
  await setHeadingReading(page, { heading: 135, needsCalibration: false });
  await page.getByRole('button', { name: /^Vastu compass/ }).click();
  await page.getByRole('button', { name: 'Check a room' }).click();
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Ideal', { exact: true })).toBeVisible();
});

// Drik Panchang puts the Moon of this birth at 138.85°: Purva Phalguni, pada 2.
test('birth details select the syllable of their pada', async ({ page }) => {
  await signIn(page);
  await page.goto('/tools/names');
  await page.getByRole('button', { name: 'Find from birth details' }).click();
  for (const [name, value] of [
    [/^Date of birth/, '2025-04-09'],
    [/^Time of birth/, '20:51'],
  ] as const) {
    await page.getByRole('button', { name }).click();
    await pickDateTime(page, value);
  }
  await page.getByRole('button', { name: /^Birth city/ }).click();
  await page.getByRole('textbox').fill('Bengaluru');
  await page
    .getByRole('button', { name: /^Bengaluru/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Show names' }).click();
  await expect(page.getByRole('button', { name: /^Purva Phalguni\. Change/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Pada 2, टा' })).toBeChecked();
});

test('a shortlisted name is kept after a restart', async ({ page }) => {
  await signIn(page);
  await page.goto('/tools/names');
  await page.getByRole('radio', { name: 'Search' }).click();
  await page.getByRole('textbox').fill(' PUJA ');
  await page.getByRole('button', { name: 'Add Pooja to the shortlist' }).click();
  await page.reload();
  await page.getByRole('radio', { name: 'Shortlist' }).click();
  await expect(page.getByText('पूजा', { exact: true })).toBeVisible();
});
