import { ASHA } from '@/test/people';
import { disconnectServer, expect, pickCity, seedLanguage, signIn, test } from '../support/app';
import { tapChartPart } from '../support/chart';

// Swiss Ephemeris 2.10, Lahiri: the Moon at 09:30 UTC on 10 March 1985.
const ASUNCION_MOON_LONGITUDE = 192.328424;

test('acceptance 3: the Moon of a birth in historical daylight time is within 20″', async ({
  page,
}) => {
  await signIn(page, { people: [{ ...ASHA, birthDate: '1985-03-10', birthTime: '06:30' }] });
  await page.goto('/kundli');
  await page.getByRole('button', { name: /^Asha Verma/ }).click();
  await page.getByRole('button', { name: 'Edit birth details' }).click();
  await page.getByRole('button', { name: 'Place of birth' }).click();
  await pickCity(page, 'asuncion', /Paraguay/);
  await expect(page.getByText('UTC−3:00, daylight saving time')).toBeVisible();
  await page.getByRole('button', { name: 'Save and see the Kundli' }).click();

  await page.getByRole('tab', { name: 'Planets' }).click();
  const rowText = await page.getByRole('button', { name: /^Moon Libra/ }).innerText();
  const [degrees = NaN, minutes = NaN, seconds = NaN] = rowText.match(/\d+/g)?.map(Number) ?? [];
  const longitude = 180 + degrees + minutes / 60 + seconds / 3600;
  expect(Math.abs(longitude - ASUNCION_MOON_LONGITUDE) * 3600).toBeLessThan(20);
});

test('acceptance 4: an unknown birth time shows the banner and still draws D1', async ({
  page,
}) => {
  const { people } = await signIn(page);
  await page.goto(`/people/${people[0]?.id}`);
  await page.getByRole('switch', { name: 'Birth time is not known' }).click();
  await page.getByRole('button', { name: 'Save and see the Kundli' }).click();

  await expect(
    page.getByText(/ascendant, houses, Chalit and D9 ascendant are hidden/),
  ).toBeVisible();
  await expect(page.getByTestId('chart-label-moon')).toBeVisible();
  await expect(page.getByTestId('chart-label-ascendant')).toBeHidden();
});

test('the Kundli opens after repeated restarts without a connection', async ({ page }) => {
  await page.clock.install();
  await signIn(page);
  await page.goto('/kundli');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Asha Verma'));
  await disconnectServer(page);

  // Years later the cache is stale, so each start refetches and fails.
  for (const date of ['2040-01-01', '2040-02-01']) {
    await page.clock.setSystemTime(date);
    await Promise.all([page.waitForEvent('requestfailed'), page.reload()]);
    await expect(page.getByTestId('chart-label-moon')).toBeVisible();
    await page.clock.runFor(1000);
  }
});

test('tapping a planet opens its sheet and names its aspects', async ({ page }) => {
  await signIn(page);
  await page.goto('/kundli');
  await tapChartPart(page, page.getByTestId('chart-label-saturn'));
  await expect(page.getByRole('dialog', { name: 'Saturn in Capricorn' })).toBeVisible();
  await expect(page.getByText('Saturn aspects the 7th, 11th and 2nd houses')).toBeAttached();
});

test('tapping a house opens its lord', async ({ page }) => {
  await signIn(page);
  await page.goto('/kundli');
  await tapChartPart(page, page.getByRole('button', { name: '7th house, Pisces' }));
  await expect(page.getByRole('dialog').getByText('Jupiter, in the 12th house')).toBeVisible();
});

for (const language of ['en', 'hi'] as const) {
  test(`rendered labels of a crowded house do not touch in ${language}`, async ({ page }) => {
    await seedLanguage(page, language);
    await signIn(page, { people: [{ ...ASHA, birthDate: '1962-02-05', birthTime: '05:30' }] });
    await page.goto('/kundli');
    const labels = page.getByTestId(/^chart-label-/);
    await expect(labels).toHaveCount(10);

    const extents = await labels.evaluateAll((elements) =>
      elements.map((element) => ({
        top: element.getBoundingClientRect().top,
        left: element.firstElementChild?.getBoundingClientRect().left ?? NaN,
        right: element.lastElementChild?.getBoundingClientRect().right ?? NaN,
      })),
    );
    const touchingLabels = extents.filter((first) =>
      extents.some(
        (second) =>
          first !== second &&
          first.top === second.top &&
          first.left < second.right &&
          second.left < first.right,
      ),
    );
    expect(touchingLabels).toEqual([]);
  });
}
