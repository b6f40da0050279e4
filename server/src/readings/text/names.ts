import { getItem } from '../chart-lookup.js';
import type { LocalizedText } from '../source-schemas.js';
import type { DashaLevel, Dignity, House, Planet } from '../vocabulary.js';
import { fillText, text } from './localized-text.js';

/** For use in a sentence. All nine are masculine in Hindi. */
export const PLANET_NAMES: Record<Planet, LocalizedText> = {
  sun: text('the Sun', 'सूर्य'),
  moon: text('the Moon', 'चंद्रमा'),
  mars: text('Mars', 'मंगल'),
  mercury: text('Mercury', 'बुध'),
  jupiter: text('Jupiter', 'गुरु'),
  venus: text('Venus', 'शुक्र'),
  saturn: text('Saturn', 'शनि'),
  rahu: text('Rahu', 'राहु'),
  ketu: text('Ketu', 'केतु'),
};

const SIGN_NAMES = [
  text('Aries', 'मेष'),
  text('Taurus', 'वृषभ'),
  text('Gemini', 'मिथुन'),
  text('Cancer', 'कर्क'),
  text('Leo', 'सिंह'),
  text('Virgo', 'कन्या'),
  text('Libra', 'तुला'),
  text('Scorpio', 'वृश्चिक'),
  text('Sagittarius', 'धनु'),
  text('Capricorn', 'मकर'),
  text('Aquarius', 'कुंभ'),
  text('Pisces', 'मीन'),
];

const NAKSHATRA_NAMES = [
  text('Ashwini', 'अश्विनी'),
  text('Bharani', 'भरणी'),
  text('Krittika', 'कृत्तिका'),
  text('Rohini', 'रोहिणी'),
  text('Mrigashira', 'मृगशिरा'),
  text('Ardra', 'आर्द्रा'),
  text('Punarvasu', 'पुनर्वसु'),
  text('Pushya', 'पुष्य'),
  text('Ashlesha', 'आश्लेषा'),
  text('Magha', 'मघा'),
  text('Purva Phalguni', 'पूर्वा फाल्गुनी'),
  text('Uttara Phalguni', 'उत्तरा फाल्गुनी'),
  text('Hasta', 'हस्त'),
  text('Chitra', 'चित्रा'),
  text('Swati', 'स्वाति'),
  text('Vishakha', 'विशाखा'),
  text('Anuradha', 'अनुराधा'),
  text('Jyeshtha', 'ज्येष्ठा'),
  text('Mula', 'मूल'),
  text('Purva Ashadha', 'पूर्वाषाढ़ा'),
  text('Uttara Ashadha', 'उत्तराषाढ़ा'),
  text('Shravana', 'श्रवण'),
  text('Dhanishtha', 'धनिष्ठा'),
  text('Shatabhisha', 'शतभिषा'),
  text('Purva Bhadrapada', 'पूर्वा भाद्रपद'),
  text('Uttara Bhadrapada', 'उत्तरा भाद्रपद'),
  text('Revati', 'रेवती'),
];

/** The Hindi forms are oblique: a postposition follows. */
const HOUSE_NAMES = [
  text('1st house', 'पहले भाव'),
  text('2nd house', 'दूसरे भाव'),
  text('3rd house', 'तीसरे भाव'),
  text('4th house', 'चौथे भाव'),
  text('5th house', 'पाँचवें भाव'),
  text('6th house', 'छठे भाव'),
  text('7th house', 'सातवें भाव'),
  text('8th house', 'आठवें भाव'),
  text('9th house', 'नौवें भाव'),
  text('10th house', 'दसवें भाव'),
  text('11th house', 'ग्यारहवें भाव'),
  text('12th house', 'बारहवें भाव'),
];

export const DASHA_LEVEL_NAMES: Record<DashaLevel, LocalizedText> = {
  mahadasha: text('mahadasha', 'महादशा'),
  antardasha: text('antardasha', 'अंतर्दशा'),
  pratyantardasha: text('pratyantardasha', 'प्रत्यंतर्दशा'),
};

const DIGNIFIED_SIGNS: Record<Dignity, LocalizedText> = {
  exalted: text('{sign}, its sign of exaltation', 'अपनी उच्च राशि {sign}'),
  debilitated: text('{sign}, its sign of debilitation', 'अपनी नीच राशि {sign}'),
  moolatrikona: text('{sign}, its moolatrikona sign', 'अपनी मूलत्रिकोण राशि {sign}'),
  own: text('its own sign, {sign}', 'अपनी ही राशि {sign}'),
  friend: text('{sign}, a friendly sign', 'मित्र राशि {sign}'),
  neutral: text('{sign}', '{sign} राशि'),
  enemy: text('{sign}, an unfriendly sign', 'शत्रु राशि {sign}'),
};

export function getSignName(signIndex: number): LocalizedText {
  return getItem(SIGN_NAMES, signIndex);
}

export function getNakshatraName(nakshatraIndex: number): LocalizedText {
  return getItem(NAKSHATRA_NAMES, nakshatraIndex);
}

export function getHouseName(house: House): LocalizedText {
  return getItem(HOUSE_NAMES, house - 1);
}

/** Names a planet's sign with its dignity there. In English, the phrase must end its clause. */
export function getDignifiedSignName(placement: {
  signIndex: number;
  dignity: Dignity | null;
}): LocalizedText {
  return fillText(DIGNIFIED_SIGNS[placement.dignity ?? 'neutral'], {
    sign: getSignName(placement.signIndex),
  });
}
