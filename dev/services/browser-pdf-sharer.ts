import type { PdfSharer } from '@/lib/services/pdf-sharer';

/** Opens the report in a tab, named after the file, from which the browser can print it. */
export const browserPdfSharer: PdfSharer = {
  async share({ html, fileName }) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })), fileName);
  },
  clear() {},
};
