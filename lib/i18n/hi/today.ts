import type { today as english } from '../en/today';
import { moonForecasts } from './today/moon-forecasts';
import { planetForecasts } from './today/planet-forecasts';
import { tips } from './today/tips';

export const today: typeof english = {
  greeting: 'नमस्ते',
  namedGreeting: 'नमस्ते, %{name}',
  prompt: {
    title: 'जानिए, आपका दिन कैसा है',
    message: 'जन्म की तारीख़ और जगह बताइए, हर सुबह यहाँ आपका अपना फलादेश और राशिफल मिलेगा।',
  },
  shortcuts: { match: 'मिलान', muhurat: 'मुहूर्त', vastu: 'वास्तु', names: 'नाम' },
  tip: {
    upay: 'आज सुबह का उपाय',
    vastu: 'आज का वास्तु सुझाव',
    weekdayLord: '%{weekday} के स्वामी: %{planet}',
  },
  tips,
  rashifal: {
    title: 'आज का राशिफल',
    signs: 'चंद्र राशि',
    ownSign: '%{sign} · आपकी',
    uncertainSign:
      'आपके जन्म के दिन चंद्रमा %{signs}, दोनों राशियों में रहा। जन्म समय पता नहीं है, इसलिए दोनों पढ़ें।',
    verdicts: { strong: 'आगे बढ़ने का दिन', steady: 'मिला-जुला दिन', gentle: 'धीरज रखने का दिन' },
    favourableAreas: 'अनुकूल: %{areas}',
    noFavourableArea: 'एक बार में एक काम ठीक रहेगा',
    areas: {
      moon: 'आज का दिन',
      sun: 'कामकाज',
      mars: 'ऊर्जा',
      mercury: 'लेन-देन',
      jupiter: 'तरक़्क़ी',
      venus: 'रिश्ते',
      saturn: 'ज़िम्मेदारी',
    },
    effects: { favourable: 'अनुकूल', obstructed: 'थोड़ी रुकावट', unfavourable: 'धीरज चाहिए' },
    obstructedMoon: {
      a: 'कोई काम दूसरी कोशिश में बन सकता है।',
      b: 'हर काम में थोड़ा ज़्यादा समय लेकर चलें।',
      c: 'नतीजे थोड़ी देर से दिख सकते हैं।',
    },
    source: '%{planet} %{end} तक %{sign} में, %{moonSign} से %{ordinal}',
    vedha: '%{planets} का वेध',
    expand: 'पूरा राशिफल पढ़ें',
    collapse: 'कम दिखाएँ',
  },
  moonForecasts,
  planetForecasts,
  upcoming: {
    title: 'आने वाले दिन',
    calendar: 'कैलेंडर',
    countdown: { one: 'कल', other: '%{count} दिन बाद' },
  },
  links: {
    title: 'और जानें',
    panchang: { title: 'आज का पूरा पंचांग', description: 'तिथि का समय, चंद्रोदय और चौघड़िया' },
    kundli: { title: 'आपकी जन्म कुंडली', description: 'ग्रह, दशाएँ और योग' },
    palm: { title: 'अपनी हथेली पढ़ें', description: 'हाथ की रेखाएँ, कुंडली के साथ' },
    ask: { title: 'सवाल पूछें', description: 'जवाब आपकी अपनी कुंडली से' },
  },
};
