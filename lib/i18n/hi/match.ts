import type { match as english } from '../en/match';
import { matchAttributes } from './match-attributes';
import { matchKootas } from './match-kootas';
import { matchManglik } from './match-manglik';
import { matchPoruthams } from './match-poruthams';

export const match: typeof english = {
  attributes: matchAttributes,
  kootas: matchKootas,
  poruthams: matchPoruthams,
  manglik: matchManglik,
  title: 'कुंडली मिलान',
  sides: {
    bride: 'वधू',
    groom: 'वर',
  },
  outOf: '/ %{max} गुण',
  scoreLabel: '%{max} में से %{score}',
  bands: {
    low: 'कम गुण मिलते हैं',
    fair: 'सामान्य मिलान',
    good: 'अच्छा मिलान',
    excellent: 'बहुत अच्छा मिलान',
    uncertain: 'जन्म के समय पर निर्भर',
  },
  summary: {
    strengths: '%{strengths} में अच्छा मेल',
    noStrengths: 'पूरी बात के लिए हर कूट पढ़ें',
    unknownTimeRange:
      '%{names} का जन्म समय पता नहीं है। उस दिन के हिसाब से %{lowest} से %{highest} तक गुण मिल सकते हैं। दोपहर 12 बजे के हिसाब से %{total} मिलते हैं।',
    unknownTimeSameTotal:
      '%{names} का जन्म समय पता नहीं है, पर उस दिन किसी भी समय के हिसाब से %{total} गुण ही मिलते हैं।',
    poruthams: '10 में से %{metCount} मिलते हैं',
    uncertainPoruthams:
      '10 में से %{metCount} मिलते हैं, और जन्म के समय के हिसाब से %{uncertainCount} और मिल सकते हैं',
  },
  poruthamStatuses: {
    met: 'मेल है',
    notMet: 'मेल नहीं',
    uncertain: 'अनिश्चित',
  },
  lordRelations: {
    same: 'दोनों चंद्र राशियों का स्वामी %{lord} है।',
    friend: '%{lord} के लिए %{otherLord} मित्र है।',
    neutral: '%{lord} के लिए %{otherLord} सम है।',
    enemy: '%{lord} के लिए %{otherLord} शत्रु है।',
  },
  cancellations: {
    sameLord: 'दोनों राशियों का स्वामी एक है, इसलिए परंपरा में इस दोष का परिहार माना जाता है।',
    friendlyLords: 'दोनों राशियों के स्वामी मित्र हैं, इसलिए परंपरा में इस दोष का परिहार माना जाता है।',
    differentPada: 'नक्षत्र एक है पर चरण अलग हैं, इसलिए परंपरा में इस दोष का परिहार माना जाता है।',
    differentSign: 'नक्षत्र एक है पर राशियाँ अलग हैं, इसलिए परंपरा में इस दोष का परिहार माना जाता है।',
    differentNakshatra: 'राशि एक है पर नक्षत्र अलग हैं, इसलिए परंपरा में इस दोष का परिहार माना जाता है।',
    pointsStay: 'फिर भी ये अंक कुल गुणों में नहीं जोड़े जाते।',
  },
  manglikComparisons: {
    neither: 'आप दोनों में से कोई मांगलिक नहीं है।',
    both: 'आप दोनों मांगलिक हैं। परंपरा में इसे संतुलित माना जाता है और दोष का परिहार हो जाता है।',
    bride: '%{bride} मांगलिक हैं और %{groom} नहीं। यह आम बात है और इसे दोनों के जोश का अंतर माना जाता है।',
    groom: '%{groom} मांगलिक हैं और %{bride} नहीं। यह आम बात है और इसे दोनों के जोश का अंतर माना जाता है।',
    unknown: 'मांगलिक की पूरी तुलना के लिए दोनों का जन्म समय चाहिए। उसके बिना केवल चंद्र से देखा जाता है।',
  },
  tabs: {
    kootas: '8 कूट',
    poruthams: '10 पोरुथम',
    manglik: 'मांगलिक',
  },
  shortTabs: { kootas: 'कूट', poruthams: 'पोरुथम', manglik: 'मांगलिक' },
  factor: {
    why: 'ऐसा क्यों',
    reading: 'आप दोनों के लिए',
    cancelled: 'परिहार',
    doshaCancelled: 'दोष का परिहार है',
    noonNote: 'जन्म के दिन यह बदलता है। यह विवरण दोपहर 12 बजे के हिसाब से है।',
  },
  charts: {
    title: 'दोनों कुंडलियाँ',
    open: 'दोनों कुंडलियाँ देखें',
    moonFirst: 'जन्म समय पता नहीं है, इसलिए चंद्र राशि को पहला भाव माना गया है।',
  },
  setup: {
    intro: 'आठ कूट, दस पोरुथम और मांगलिक विचार से दो कुंडलियाँ मिलाएँ।',
    chooseSide: {
      bride: 'वधू चुनें',
      groom: 'वर चुनें',
    },
    chosenSide: '%{side}: %{name}। बदलें',
    swap: 'पक्ष बदलें',
    sidesNote:
      'कुछ नियम एक पक्ष से दूसरे की ओर गिने जाते हैं, इसलिए पक्ष बदलने से अंक बदल सकते हैं। कोई भी किसी भी पक्ष में हो सकता है।',
    submit: 'मिलान देखें',
    adultsOnly: 'मिलान केवल वयस्कों के लिए है',
    childAdded: '%{name} को सहेज लिया गया है, पर उम्र 18 से कम होने के कारण मिलान नहीं हो सकता।',
    recent: 'हाल के मिलान',
    recentEmpty: 'आपके देखे हुए मिलान यहाँ दिखेंगे।',
    remove: '%{couple} को हाल के मिलान से हटाएँ',
  },
  unavailable: {
    title: 'यह मिलान उपलब्ध नहीं है',
    message: 'मिलान के लिए आपकी सूची के दो अलग वयस्क चाहिए।',
    action: 'दो लोग चुनें',
  },
  pdf: {
    koota: 'कूट',
    points: 'अंक',
    total: 'कुल',
    born: 'जन्म',
    place: 'स्थान',
    moonSign: 'चंद्र राशि',
    nakshatra: 'नक्षत्र',
    timeUnknown: 'समय पता नहीं',
    explained: 'कूटों का अर्थ',
  },
  closingNote:
    'गुण मिलान दो कुंडलियों को देखने का एक पारंपरिक तरीका है। विवाह करना है या नहीं, यह अंक नहीं, दो लोग खुद तय करते हैं।',
};
