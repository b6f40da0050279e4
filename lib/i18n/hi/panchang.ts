import type { panchang as english } from '../en/panchang';
import { panchangNames } from './panchang-names';

export const panchang: typeof english = {
  ...panchangNames,
  title: 'पंचांग',
  sections: {
    label: 'पंचांग का भाग',
    day: 'दिन',
    festivals: 'त्योहार',
    muhurat: 'मुहूर्त',
  },
  changeCity: 'शहर: %{city}। बदलें',
  chooseCity: 'किस शहर का पंचांग?',
  date: 'तारीख़',
  timeWithDate: '%{time}, %{date}',
  until: '%{time} तक',
  nakshatraName: '%{nakshatra} नक्षत्र',
  moonPhase: {
    waxing: 'बढ़ता चाँद, %{percent}% रोशन',
    waning: 'घटता चाँद, %{percent}% रोशन',
  },
  sunrise: 'सूर्योदय',
  sunset: 'सूर्यास्त',
  moonrise: 'चंद्रोदय',
  noEvent: 'नहीं',
  moonSign: 'चंद्र राशि',
  sunSign: 'सूर्य राशि',
  polar: {
    midnightSun: 'यहाँ इन दिनों रात में भी सूरज नहीं डूबता।',
    polarNight: 'इस दिन यहाँ सूरज नहीं उगता।',
    explanation:
      'राहु काल, अभिजित और चौघड़िया सूर्योदय और सूर्यास्त से बनते हैं, इसलिए इस दिन नहीं हैं। दिन %{time} से गिना गया है।',
  },
  skippedDate: {
    title: 'इस शहर में यह तारीख़ आई ही नहीं',
    message: 'अंतरराष्ट्रीय तिथि रेखा के दूसरी ओर का समय अपनाने पर यहाँ के कैलेंडर से यह दिन हट गया था।',
    showNextDay: 'अगला दिन देखें',
  },
  beforeSunrise: '%{time} के सूर्योदय तक पिछले दिन का पंचांग ही चलेगा।',
  showPreviousDay: 'पिछला दिन देखें',
  periods: {
    title: 'शुभ और अशुभ समय',
    abhijit: 'अभिजित',
    rahuKaal: 'राहु काल',
    yamaganda: 'यमगण्ड',
    gulika: 'गुलिक काल',
    abhijitWednesday: 'बुधवार को अभिजित मान्य नहीं होता।',
  },
  choghadiya: {
    title: 'चौघड़िया',
    day: 'दिन',
    night: 'रात',
    names: {
      udveg: 'उद्वेग',
      char: 'चर',
      labh: 'लाभ',
      amrit: 'अमृत',
      kaal: 'काल',
      shubh: 'शुभ',
      rog: 'रोग',
    },
  },
  qualities: {
    good: 'शुभ',
    neutral: 'सामान्य',
    unfavourable: 'टालें',
  },
  calendar: {
    title: 'मास और संवत',
    month: 'मास',
    paksha: 'पक्ष',
    vikramSamvat: 'विक्रम संवत',
    shakaSamvat: 'शक संवत',
    monthSystem: 'मास की गणना',
    purnimanta: 'पूर्णिमांत',
    amanta: 'अमांत',
  },
};
