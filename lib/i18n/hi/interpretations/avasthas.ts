import type { avasthas as english } from '../../en/interpretations/avasthas';

export const avasthas: typeof english = {
  bala: { name: 'बाल', meaning: 'बल अभी बन रहा है; लगभग चौथाई फल देता है' },
  kumara: { name: 'कुमार', meaning: 'बल बढ़ रहा है; लगभग आधा फल देता है' },
  yuva: { name: 'युवा', meaning: 'पूरे बल में है; खुलकर फल देता है' },
  vriddha: { name: 'वृद्ध', meaning: 'बल उतार पर है; धीरे और थोड़ा फल देता है' },
  mrita: { name: 'मृत', meaning: 'यह बस अंशों के सबसे कम बल का नाम है; असर हल्का रहता है' },
  jagrat: { name: 'जाग्रत', meaning: 'अनुकूल राशि में जागा हुआ; पूरे बल से काम करता है' },
  swapna: { name: 'स्वप्न', meaning: 'सपने की स्थिति में; लगभग आधे बल से काम करता है' },
  sushupti: { name: 'सुषुप्ति', meaning: 'विश्राम में; आपके प्रयास करने पर इसका बल जागता है' },
  deepta: { name: 'दीप्त', meaning: 'चमकता हुआ; सबसे बलवान, असर साफ़ दिखता है' },
  swastha: { name: 'स्वस्थ', meaning: 'अपनी ही राशि में; बलवान और भरोसेमंद' },
  pramudita: { name: 'प्रमुदित', meaning: 'अधिमित्र की राशि में प्रसन्न; उदारता से फल देता है' },
  shanta: { name: 'शांत', meaning: 'मित्र की राशि में सहज; लगातार साथ देता है' },
  dina: { name: 'दीन', meaning: 'सम राशि में; सामान्य फल देता है' },
  dukhita: { name: 'दुखित', meaning: 'शत्रु राशि में; उतने ही फल के लिए मेहनत ज़्यादा लगती है' },
  khala: { name: 'खल', meaning: 'प्रतिकूल राशि में; इसका बल अभ्यास से बढ़ता है' },
  vikala: { name: 'विकल', meaning: 'किसी कठोर ग्रह के साथ है, इसलिए बल बँट जाता है' },
  kopa: { name: 'कोप', meaning: 'सूर्य के तेज में छिपा है; बल बाहर कम दिखता है' },
};
