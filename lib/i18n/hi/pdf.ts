import type { pdf as english } from '../en/pdf';

export const pdf: typeof english = {
  download: 'PDF डाउनलोड करें',
  pageNumber: 'पृष्ठ %{number} / %{total}',
  failedTitle: 'PDF नहीं बन सकी',
  failedMessage: 'देखें कि फ़ोन में कुछ जगह ख़ाली है, फिर दोबारा कोशिश करें।',
};
