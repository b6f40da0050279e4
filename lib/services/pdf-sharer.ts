import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PdfDocument } from '@/lib/pdf/document';

export interface PdfSharer {
  share(document: PdfDocument): Promise<void>;
  /** Deletes the last shared file, which stays until then because another app may be reading it. */
  clear(): void;
}

const A4_POINTS = { width: 595, height: 842 };

function getReportDirectory(): Directory {
  return new Directory(Paths.cache, 'reports');
}

function deleteReports() {
  const directory = getReportDirectory();
  if (directory.exists) directory.delete();
}

export const devicePdfSharer: PdfSharer = {
  async share({ html, fileName }) {
    const file = new File((await printToFileAsync({ html, ...A4_POINTS })).uri);
    deleteReports();
    getReportDirectory().create();
    await file.move(new File(getReportDirectory(), fileName));
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  clear: deleteReports,
};
