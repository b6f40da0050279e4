import type { dashas as english } from '../../en/kundli-sections/dashas';

export const dashas: typeof english = {
  system: 'दशा पद्धति',
  running: 'अभी चल रही दशा',
  probablyRunning: 'संभावित वर्तमान दशा',
  nextMahadasha: '%{planet} की महादशा %{date} में शुरू होगी',
  nextMahadashaAround: '%{planet} की महादशा %{date} के आसपास शुरू होगी',
  timeline: 'महादशाओं की समय-रेखा, %{range}',
  levels: {
    mahadasha: '%{planet} की महादशा',
    antardasha: '%{planet} की अंतर्दशा',
    pratyantardasha: '%{planet} की प्रत्यंतर्दशा',
  },
  showEarlier: 'पिछली %{count} दशाएँ देखें',
  balance: 'जन्म के समय शेष दशा',
  balanceValue: '%{planet}, %{years} वर्ष %{months} माह %{days} दिन',
  method:
    'गणना चंद्रमा से, लाहिड़ी अयनांश और %{days} दिन के वर्ष के साथ की गई है। अयनांश या वर्ष की लंबाई बदलने पर तारीख़ें बदल जाती हैं।',
  unknownTime: {
    one: 'ये तारीख़ें दोपहर 12 बजे का जन्म मानकर निकाली गई हैं और %{count} साल तक आगे-पीछे हो सकती हैं, इसलिए छोटी दशाएँ नहीं दिखाई गईं।',
    other:
      'ये तारीख़ें दोपहर 12 बजे का जन्म मानकर निकाली गई हैं और %{count} साल तक आगे-पीछे हो सकती हैं, इसलिए छोटी दशाएँ नहीं दिखाई गईं।',
  },
};
