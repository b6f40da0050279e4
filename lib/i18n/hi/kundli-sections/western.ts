import type { western as english } from '../../en/kundli-sections/western';

export const western: typeof english = {
  wheel: 'पाश्चात्य कुंडली चक्र: %{placements}',
  houseSystem: 'भाव पद्धति',
  ascendantMark: 'AC',
  midheavenMark: 'MC',
  tropicalNote: 'सायन राशियाँ वैदिक राशियों से %{angle} आगे हैं',
  placidusUndefined: 'ध्रुव के इतने पास प्लैसिडस भाव नहीं बनते, इसलिए चक्र में पूर्ण राशि भाव दिखाए गए हैं।',
  unknownTime:
    'जन्म समय के बिना चक्र मेष से शुरू होता है और उसमें भाव नहीं हैं। चंद्रमा दोपहर 12 बजे का है और उसकी दृष्टियाँ नहीं दिखाई गईं।',
  planetsTitle: 'ग्रह',
  aspectsTitle: 'दृष्टि संबंध',
  orb: '%{aspect} · %{angle} का अंतर\n%{meaning}',
  aspectLegend:
    'चक्र में ठोस रेखाएँ सहज तालमेल वाले ग्रहों को जोड़ती हैं और टूटी रेखाएँ खिंचाव वाले ग्रहों को। सबसे सटीक संबंध पहले दिए गए हैं।',
  aspects: {
    conjunction: 'युति',
    sextile: 'लाभ योग',
    square: 'केंद्र',
    trine: 'त्रिकोण',
    opposition: 'प्रतियुति',
  },
  aspectMeanings: {
    conjunction: 'दोनों मिलकर चलते हैं',
    sextile: 'एक-दूसरे के सहायक',
    square: 'एक-दूसरे को चुनौती',
    trine: 'सहज तालमेल',
    opposition: 'संतुलन की तलाश',
  },
};
