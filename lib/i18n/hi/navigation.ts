import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  openMenu: 'मेन्यू',
  tabs: {
    today: 'आज',
    kundli: 'कुंडली',
    palm: 'हस्तरेखा',
    panchang: 'पंचांग',
    ask: 'पूछें',
  },
  menu: {
    people: {
      title: 'लोग',
      description: 'परिवार और दोस्तों के जन्म विवरण',
    },
    match: {
      title: 'कुंडली मिलान',
      description: '36 गुण, पोरुथम और मांगलिक जाँच',
    },
    readings: {
      title: 'फलादेश',
      description: 'जन्म कुंडली, सप्ताह और आने वाला साल',
    },
    tools: {
      title: 'साधन',
      description: 'वास्तु कंपास, बच्चों के नाम, अंक ज्योतिष',
    },
    plans: {
      title: 'प्लान',
      description: 'आपका प्लान और अलग रिपोर्ट',
    },
    settings: {
      title: 'सेटिंग',
      description: 'भाषा, सूचनाएँ और निजता',
    },
  },
};
