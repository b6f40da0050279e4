import type { kundli as english } from '../en/kundli';

export const kundli: typeof english = {
  sections: {
    label: 'कुंडली के भाग',
    charts: 'कुंडली',
    planets: 'ग्रह',
  },
  chartKind: 'कुंडली का प्रकार',
  houseList: { one: '%{ordinals} भाव', other: '%{ordinals} भाव' },
  none: 'कोई नहीं',
  kinds: {
    d1: {
      tab: 'लग्न',
      title: 'लग्न कुंडली',
      moonTab: 'राशि',
      moonTitle: 'चंद्र से राशि कुंडली',
    },
    d9: {
      tab: 'नवांश',
      title: 'नवांश कुंडली',
    },
    chalit: {
      tab: 'चलित',
      title: 'चलित कुंडली',
    },
    moon: {
      tab: 'चंद्र',
      title: 'चंद्र कुंडली',
    },
    d10: {
      tab: 'दशमांश',
      title: 'दशमांश कुंडली',
    },
  },
  zodiacs: {
    label: 'पद्धति',
    vedic: 'वैदिक',
    western: 'पाश्चात्य',
  },
  marks: {
    retrograde: {
      symbol: 'व',
      name: 'वक्री',
    },
    combust: {
      symbol: 'अ',
      name: 'अस्त',
    },
    exalted: {
      symbol: '▲',
      name: 'उच्च',
    },
    debilitated: {
      symbol: '▼',
      name: 'नीच',
    },
    vargottama: {
      symbol: '◆',
      name: 'वर्गोत्तम',
    },
  },
  summary: {
    lagna: 'लग्न',
    moonSign: 'राशि',
    nakshatra: 'नक्षत्र',
  },
  transits: {
    toggle: 'आज का गोचर दिखाएँ',
    legend: 'घेरे वाले ग्रह आज की स्थिति बताते हैं।',
    body: 'गोचर का %{body}',
  },
  aspectsShown: 'इस कुंडली में %{body} की दृष्टि %{houses} पर है।',
  hideAspects: 'दृष्टि छिपाएँ',
  runningDasha: 'वर्तमान दशा: %{mahadasha}–%{antardasha}',
  until: '%{date} तक',
  house: {
    fromMoon: 'चंद्र से %{house}',
    themes: 'इस भाव के विषय हैं: %{themes}।',
    occupants: 'स्थित ग्रह',
    lord: 'भावेश',
    lordPosition: '%{lord}, %{house} में',
    aspectedBy: 'दृष्टि',
    start: 'भाव आरंभ',
    middle: 'भाव मध्य',
    end: 'भाव अंत',
  },
  planet: {
    inSign: '%{sign} में %{body}',
    starLord: 'नक्षत्र स्वामी',
    subLord: 'उप स्वामी',
    kpLords: 'नक्षत्र स्वामी %{starLord} · उप\u00a0स्वामी\u00a0%{subLord}',
    rules: 'स्वामी',
    aspects: 'दृष्टि',
    dailyMotion: 'दैनिक गति',
    avastha: 'अवस्था',
    avasthaName: '%{name} अवस्था',
  },
  sensitivity: {
    title: 'अगर समय आगे-पीछे हो',
    message: 'इस दौरान राशि वही रहती है। निशान जन्म समय पर है।',
    nearBoundary:
      'इस जन्म समय से पाँच मिनट के भीतर लग्न बदल जाता है, इसलिए हो सके तो समय किसी दस्तावेज़ से मिला लें।',
    d9Lagna: 'नवांश लग्न',
    window: '%{earliest} से %{latest} तक %{label} %{sign} है',
  },
  unknownTime: {
    brief: 'जन्म समय के बिना कुंडली अनुमानित है।',
    title: 'जन्म समय पता नहीं',
    message:
      'जन्म समय के बिना गणना दोपहर 12 बजे की है और कुंडली चंद्र राशि से शुरू होती है। लग्न, भाव, चलित और नवांश लग्न छिपे हैं, और दशा की तारीख़ें अनुमानित हैं।',
    moonChange: 'चंद्र %{time} बजे %{from} से %{to} में गया।',
    action: 'जन्म समय जोड़ें',
    atNoon: 'दोपहर 12 बजे',
    moonApproximate: 'जन्म समय के बिना चंद्र इस स्थिति से 8° तक आगे-पीछे हो सकता है।',
    moonRange: 'दोपहर 12 बजे की स्थिति। उस दिन: %{sign}; %{nakshatra}।',
  },
  method: {
    title: 'गणना कैसे हुई',
    subtitle: 'समय, स्थान, अयनांश और भाव',
    instant: 'विश्व समय',
    offset: 'स्थानीय घड़ी',
    coordinates: 'निर्देशांक',
    north: '%{angle} उ.',
    south: '%{angle} द.',
    east: '%{angle} पू.',
    west: '%{angle} प.',
    ayanamsa: 'अयनांश',
    lahiri: 'लाहिड़ी, %{angle}',
    nodes: 'राहु और केतु',
    meanNode: 'मध्यम मान',
    houses: 'भाव',
    houseSystem: 'पूर्ण राशि; चलित में श्रीपति',
    differencesTitle: 'दूसरे ऐप में अंतर क्यों हो सकता है',
    differences: {
      ayanamsa: {
        title: 'अयनांश और ग्रह सारणी',
        text: 'लाहिड़ी अयनांश वाले ऐप में भी दो कला तक का अंतर मिलता है। रमन अयनांश से हर स्थिति लगभग 1°27′ खिसक जाती है।',
      },
      nodes: {
        title: 'स्पष्ट या मध्यम राहु',
        text: 'स्पष्ट राहु लेने वाले ऐप में राहु और केतु 2° तक आगे-पीछे होते हैं।',
      },
      clock: {
        title: 'पुरानी घड़ियाँ',
        text: 'कुछ ऐप डेलाइट सेविंग या 1942 से 1945 का भारतीय युद्धकालीन समय नहीं गिनते। एक घंटे से लग्न लगभग 15° खिसकता है।',
      },
      ascendant: {
        title: 'लग्न',
        text: 'हमारा लग्न इन निर्देशांकों पर ठीक उदय बिंदु है। भारत में द्रिक पंचांग का लग्न लगभग 12′ आगे रहता है।',
      },
      kp: {
        title: 'केपी उप स्वामी',
        text: 'केपी के ऐप लगभग 6′ कम अयनांश लेते हैं, इसलिए सीमा के पास उप स्वामी बदल सकता है।',
      },
    },
  },
};
