import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PdfDocument } from '@/lib/pdf/document';
import { deleteSharedFiles, prepareSharedFile } from './shared-files';

export interface PdfSharer {
  share(document: PdfDocument): Promise<void>;
  /** Deletes the file that was shared last. */
  clear(): void;
}

const A4_POINTS = { width: 595, height: 842 };

export const devicePdfSharer: PdfSharer = {
  async share({ html, fileName }) {
    const file = new File((await printToFileAsync({ html, ...A4_POINTS })).uri);
    await file.move(prepareSharedFile(fileName));
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  clear: deleteSharedFiles,
};
