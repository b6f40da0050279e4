import type { muhurat as english } from '../en/muhurat';

export const muhurat: typeof english = {
  occasion: 'अवसर क्या है?',
  events: {
    wedding: 'विवाह',
    grihaPravesh: 'गृह प्रवेश',
    vehicle: 'वाहन',
    newStart: 'शुभारंभ',
  },
  from: 'कब से',
  to: 'कब तक',
  person: 'किसके चंद्रमा के हिसाब से',
  anyone: 'सबके लिए',
  forPerson: '%{name} के लिए',
  invalidRange: 'आख़िरी तारीख़ शुरुआत से %{dayCount} दिन के अंदर चुनें।',
  uncertainMoon: '%{name} का जन्म समय पता नहीं है, इसलिए दोपहर 12 बजे का चंद्रमा लिया गया है।',
  resultCount: {
    one: '%{count} मुहूर्त',
    other: '%{count} मुहूर्त',
  },
  order: {
    label: 'सूची का क्रम',
    rank: 'श्रेष्ठ',
    date: 'तारीख़',
  },
  best: 'सबसे अच्छा मुहूर्त',
  rank: 'नंबर %{rank}',
  duration: {
    minutes: '%{minutes} मिनट',
    hours: '%{hours} घंटे %{minutes} मिनट',
  },
  reasons: {
    nakshatra: {
      one: '%{nakshatras} नक्षत्र इस काम के लिए शुभ है',
      other: '%{nakshatras} नक्षत्र इस काम के लिए शुभ हैं',
    },
    weekday: {
      favourable: '%{weekday} शुभ वार है',
      neutral: '%{weekday} मान्य है, पर श्रेष्ठ नहीं',
    },
    tara: {
      favourable: '%{name} के लिए %{tara} तारा शुभ है',
      caution: '%{name} के लिए %{tara} तारा कमज़ोर है',
    },
    moon: {
      favourable: '%{name} की राशि से %{house} में चंद्रमा बलवान है',
      neutral: '%{name} की राशि से %{house} में चंद्रमा का बल नहीं मिलता',
    },
    rahuKaal: 'राहु काल छोड़ दें: %{range}',
  },
  blockedTitle: 'वर्जित दिन',
  blockers: {
    venusAsta: {
      name: 'शुक्र अस्त',
      meaning: 'शुक्र सूर्य के पास होने से दिखाई नहीं देता। तारीख़ें अनुमानित हैं।',
    },
    jupiterAsta: {
      name: 'गुरु अस्त',
      meaning: 'गुरु सूर्य के पास होने से दिखाई नहीं देता। तारीख़ें अनुमानित हैं।',
    },
    adhika: {
      name: 'अधिक मास',
      meaning: 'यह अतिरिक्त महीना पूजा-पाठ के लिए रखा जाता है।',
    },
    kharmas: {
      name: 'खरमास',
      meaning: 'सूर्य धनु या मीन राशि में है।',
    },
    chaturmas: {
      name: 'चातुर्मास',
      meaning: 'वे चार महीने जिनमें भगवान विष्णु शयन करते हैं।',
    },
    grihaPraveshMonth: {
      name: 'वर्जित चंद्र मास',
      meaning: 'चैत्र, आषाढ़ से आश्विन और पौष में गृह प्रवेश नहीं किया जाता।',
    },
    pitruPaksha: {
      name: 'पितृ पक्ष',
      meaning: 'यह पखवाड़ा पूर्वजों को याद करने के लिए है।',
    },
  },
  empty: {
    title: 'इन तारीख़ों में कोई मुहूर्त नहीं',
    blocked: '%{blockers} के कारण ये दिन वर्जित माने जाते हैं।',
    noMatch: 'इनमें से किसी दिन शुभ नक्षत्र, तिथि और वार एक साथ नहीं मिलते।',
    next: 'अगला मुहूर्त %{date} को है।',
    searchFromNext: '%{date} से खोजें',
  },
  footnote: 'समय %{city} के लिए हैं। परिवार की परंपरा में कुछ और नियम भी हो सकते हैं।',
};
