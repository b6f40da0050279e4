import { FORMATTERS } from '@/lib/i18n/formatter';
import { computeBirthChart } from '@/lib/jyotish/birth-chart';
import { createKundliReport } from '@/lib/pdf/kundli/report';
import { toBirthDetails } from '@/lib/people/person';
import { ASHA, UNKNOWN_TIME } from '@/test/people';
import { disconnectServer, expect, signIn, test } from '../support/app';
import { openSharedReport, printReport } from '../support/pdf';

test('acceptance 11: the PDF opens offline with charts, planets and dashas', async ({ page }) => {
  await signIn(page);
  await page.goto('/kundli');
  await expect(page.getByTestId('chart-label-moon')).toBeVisible();
  await disconnectServer(page);

  const { reportPage, fileName } = await openSharedReport(page);
  expect(fileName).toBe('Kundli-Asha-Verma.pdf');
  await expect(reportPage.getByRole('figure')).toHaveCount(5);
  await expect(reportPage.getByRole('row', { name: /^Saturn Capricorn 20°52′/ })).toBeVisible();
  await expect(reportPage.getByRole('heading', { name: /Vimshottari/ })).toBeVisible();
});

test('a name with markup appears as typed and gives a safe file name', async ({ page }) => {
  const name = '<b>A & "B"</b>/..';
  await signIn(page, { people: [{ ...ASHA, name }] });
  await page.goto('/kundli');

  const { reportPage, fileName } = await openSharedReport(page);
  await expect(reportPage.getByRole('heading', { level: 1 })).toHaveText(name);
  expect(fileName).toMatch(/^[\w-]+\.pdf$/);
});

const REPORT_CASES = {
  typical: ASHA,
  crowded: { ...ASHA, name: 'W'.repeat(80), birthDate: '1962-02-05', chartStyle: 'south' as const },
  oldest: { ...ASHA, birthDate: '1900-01-01' },
  'unknown-time': { ...ASHA, ...UNKNOWN_TIME, birthDate: '1992-08-13' },
};

for (const formatter of Object.values(FORMATTERS)) {
  for (const [caseName, person] of Object.entries(REPORT_CASES)) {
    test(`each page of the ${caseName} report in ${formatter.language} fills one sheet`, async ({
      page,
    }, testInfo) => {
      const chart = computeBirthChart(toBirthDetails(person));
      const { html } = await createKundliReport(formatter, {
        person,
        chart,
        chartStyle: person.chartStyle,
        now: new Date('2027-01-10'),
      });
      await page.setContent(html);
      expect(await printReport(page, testInfo.outputPath('report.pdf'))).toBe(
        await page.locator('.page').count(),
      );
    });
  }
}
