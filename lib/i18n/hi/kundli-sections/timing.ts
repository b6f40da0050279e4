import type { timing as english } from '../../en/kundli-sections/timing';

export const timing: typeof english = {
  topic: 'विषय',
  topics: { marriage: 'विवाह', career: 'करियर', jobChange: 'नई नौकरी' },
  horizon: 'कितने आगे तक',
  years: '%{count} साल',
  strongest: 'सबसे अनुकूल समय',
  openNow: 'एक अनुकूल समय अभी चल रहा है, %{date} तक',
  nearest: 'अगला अनुकूल समय %{date} में शुरू होगा',
  timeline: 'अनुकूल समय की रेखा, %{range}। नीचे की सूची में इनका क्रम है',
  rankedTitle: 'अनुकूल समय, क्रम से',
  strengths: { strong: 'प्रबल', good: 'अच्छा', moderate: 'सामान्य' },
  dashaPair: '%{mahadasha}–%{antardasha} दशा',
  dashaReason: '%{period}: %{planet} %{roles} हैं।',
  roles: {
    houseLord: '%{house} के स्वामी',
    occupant: '%{house} में स्थित',
    d9: 'नवांश में %{house} के स्वामी',
    d10: 'दशमांश में %{house} के स्वामी',
  },
  karakas: { marriage: 'विवाह के कारक', career: 'काम और प्रतिष्ठा के कारक', jobChange: 'बदलाव के कारक' },
  jupiter: {
    occupies: {
      house: 'गुरु %{sign} राशि में, %{house} से गुज़रते हैं।',
      lord: 'गुरु %{sign} राशि में, %{house} के स्वामी %{lord} के ऊपर से गुज़रते हैं।',
    },
    aspects: {
      house: '%{sign} राशि से गुरु की दृष्टि %{house} पर पड़ती है।',
      lord: '%{sign} राशि से गुरु की दृष्टि %{house} के स्वामी %{lord} पर पड़ती है।',
    },
  },
  natalJupiter: 'जन्म के गुरु',
  notes: {
    marriage:
      'ऐसे समय में रिश्ते की बात आगे बढ़ती है, चाहे वह विवाह हो या वैवाहिक जीवन का नया दौर। यह रुझान है, कोई वादा नहीं।',
    career: 'ऐसे समय में काम की मेहनत ज़्यादा नज़र में आती है। यह रुझान है, कोई वादा नहीं।',
    jobChange: 'ऐसे समय में नई भूमिका के मौक़े ज़्यादा बनते हैं। हर प्रस्ताव को उसकी अपनी ख़ूबियों पर परखें।',
  },
  startsLater: 'अनुकूल समय %{age} साल की उम्र से गिने गए हैं।',
  unknownTime:
    'दशा की तारीख़ों के लिए जन्म समय चाहिए, इसलिए ये समय केवल गुरु के गोचर पर आधारित हैं और भाव चंद्रमा से गिने गए हैं।',
  emptyTitle: 'इन वर्षों में कोई ख़ास समय नहीं',
  emptyMessage:
    'दशा और गुरु एक साथ इस ओर इशारा नहीं करते। इससे कोई काम रुकता नहीं। दूसरा विषय या अवधि चुनकर देखें।',
};
