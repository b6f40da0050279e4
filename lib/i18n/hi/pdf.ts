import type { pdf as english } from '../en/pdf';

export const pdf: typeof english = {
  download: 'PDF डाउनलोड करें',
  pageNumber: 'पृष्ठ %{number} / %{total}',
  failedTitle: 'PDF नहीं बन सकी',
  failedMessage: 'देखें कि फ़ोन में कुछ जगह ख़ाली है, फिर दोबारा कोशिश करें।',
  kundli: {
    title: 'जन्म कुंडली',
    unknown: 'पता नहीं',
    planet: 'ग्रह',
    position: 'स्थिति',
    house: 'भाव',
    nakshatraAndPada: 'नक्षत्र और चरण',
    state: 'विशेष',
    conditions: 'ग्रह बल और अवस्था',
    chalitHouses: 'चलित भाव (श्रीपति)',
    houses: 'बारह भाव',
    dates: 'अवधि',
    ends: 'समाप्ति',
    dashaSummary:
      'जन्म के समय शेष दशा: %{balance}। %{date} को चल रही दशा: %{running}। हर तालिका में एक महादशा और उसकी अंतर्दशाएँ हैं।',
    preparedOn: '%{date} को तैयार की गई।',
    styleNotes: { north: 'हर भाव में लिखा छोटा अंक उसकी राशि है।', south: 'रंगा हुआ खाना प्रथम भाव है।' },
  },
};
