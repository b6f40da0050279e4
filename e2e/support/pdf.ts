import type { Page } from '@playwright/test';

/** Taps "Download PDF" and returns the tab that stands in for the share sheet. */
export async function openSharedReport(page: Page, buttonName = 'Download PDF') {
  const [reportPage] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await reportPage.waitForLoadState();
  return { reportPage, fileName: await reportPage.evaluate(() => window.name) };
}

/** Prints the report and returns its number of sheets, which exceeds its pages if one overflows. */
export async function printReport(reportPage: Page, path?: string): Promise<number> {
  const pdf = await reportPage.pdf({ preferCSSPageSize: true, path });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length ?? 0;
}
