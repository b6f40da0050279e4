import type { ArchiveSharer } from '@/lib/services/archive-sharer';

/** Downloads the archive. */
export const browserArchiveSharer: ArchiveSharer = {
  async share(zipStream, fileName) {
    const href = URL.createObjectURL(await new Response(zipStream).blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
