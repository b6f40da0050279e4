import type { chakras as english } from '../../en/kundli-sections/chakras';

export const chakras: typeof english = {
  birthStar: 'जन्म नक्षत्र',
  padaAndSign: 'चरण %{pada} · %{sign} राशि',
  avakhadaTitle: 'अवकहड़ा चक्र',
  panchangTitle: 'जन्म का पंचांग',
  ghatakTitle: 'घात चक्र',
  ghatakNote: 'परंपरा में कोई बड़ा नया काम इनमें शुरू नहीं किया जाता। रोज़ के कामों पर इनका कोई बंधन नहीं।',
  unknownTime:
    'जो बातें उस दिन बदलीं, उनकी सभी संभावनाएँ दी गई हैं। चरण, नामाक्षर और राशि पाया के लिए जन्म समय चाहिए।',
  labels: {
    signLord: 'राशि स्वामी',
    nakshatraLord: 'नक्षत्र स्वामी',
    nameSyllable: 'नामाक्षर',
    nakshatraPaya: 'नक्षत्र पाया',
    rashiPaya: 'राशि पाया',
    month: 'मास',
    sunrise: 'सूर्योदय',
    sunset: 'सूर्यास्त',
  },
  syllable: '%{devanagari} (%{latin})',
  moonByGender: 'पुरुष %{male}, स्त्री %{female}',
  tatvas: { fire: 'अग्नि', earth: 'पृथ्वी', air: 'वायु', water: 'जल' },
  yunjas: { purva: 'पूर्व', madhya: 'मध्य', antya: 'अंत्य' },
  payas: { gold: 'सोना', silver: 'चाँदी', copper: 'ताँबा', iron: 'लोहा' },
};
