import { shareAsync } from 'expo-sharing';
import { prepareSharedFile } from './shared-files';

export interface ArchiveSharer {
  share(zipStream: ReadableStream<Uint8Array>, fileName: string): Promise<void>;
}

export const deviceArchiveSharer: ArchiveSharer = {
  async share(zipStream, fileName) {
    const file = prepareSharedFile(fileName);
    file.create();
    await zipStream.pipeTo(file.writableStream());
    await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
  },
};
