import type { LocalizedText } from '../source-schemas.js';
import type { House, Planet, Tara } from '../vocabulary.js';
import { text } from './localized-text.js';

/** Each completes `DAY_FRAMES.tara`, or one of its two contrasting forms. */
export const TARA_TEXTS: Record<Tara, LocalizedText> = {
  janma: text(
    'it echoes your birth star, so keep some energy for yourself',
    'यह जन्म तारा है, इसलिए थोड़ी ऊर्जा अपने लिए बचाएँ',
  ),
  sampat: text(
    'it is a star of gain, so ask for what is due',
    'यह लाभ का तारा है, इसलिए अपना हक़ माँग लें',
  ),
  vipat: text(
    'it is a star of small snags, so check things twice',
    'यह छोटी अड़चनों का तारा है, इसलिए चीज़ें दो बार जाँचें',
  ),
  kshema: text(
    'it is a star of ease, and things need little forcing',
    'यह कुशल-मंगल का तारा है, और ज़्यादा ज़ोर नहीं लगाना पड़ेगा',
  ),
  pratyari: text(
    'it is a star of crossed purposes, so do not press a point',
    'यह मतभेद का तारा है, इसलिए किसी बात पर न अड़ें',
  ),
  sadhaka: text(
    'it is a star of achievement, so effort carries further',
    'यह सिद्धि का तारा है, इसलिए मेहनत दूर तक जाएगी',
  ),
  vadha: text(
    'it is a star for holding steady, so leave launches for another day',
    'यह ठहरने का तारा है, इसलिए नई शुरुआत किसी और दिन करें',
  ),
  mitra: text(
    'it is a friendly star, and help is there for the asking',
    'यह मित्र तारा है, और माँगने पर मदद मिलेगी',
  ),
  atiMitra: text(
    'it is the friendliest star of all, so small favours come easily',
    'यह परम मित्र तारा है, इसलिए छोटे काम सहज बनेंगे',
  ),
};

export const DAY_FRAMES = {
  obstructed: text(
    'Another planet holds some of this back, so expect a modest version.',
    'एक दूसरा ग्रह इसमें थोड़ी रुकावट डालता है, इसलिए असर कुछ हल्का रहेगा।',
  ),
  nakshatra: text(
    '{Weekday}’s star, {nakshatra}, suits {activity}.',
    '{weekday} का नक्षत्र {nakshatra} {activity} के लिए अच्छा है।',
  ),
  tara: text('For you {tara}.', 'आपके लिए {tara}।'),
  taraAgainst: text('For you, though, {tara}.', 'हालाँकि आपके लिए {tara}।'),
  taraInFavour: text('Happily, for you {tara}.', 'अच्छी बात यह कि आपके लिए {tara}।'),
  weekdayLord: text(
    'The day’s ruler, {planet}, sits in {house}: {action}',
    'आज का स्वामी {planet} आपके लिए {house} में है: {action}',
  ),
};

/** For the Moon's passage through the sign of a natal planet. */
export const MOON_CONTACT_TEXTS: Record<Exclude<Planet, 'moon'>, LocalizedText> = {
  sun: text(
    'The Moon is crossing your birth Sun, so praise and slights both register more.',
    'चंद्रमा आपके जन्म के सूर्य पर है, इसलिए तारीफ़ और अनदेखी दोनों ज़्यादा महसूस होंगी।',
  ),
  mars: text(
    'The Moon is crossing your birth Mars, so spend some energy before it turns into temper.',
    'चंद्रमा आपके जन्म के मंगल पर है, इसलिए जोश को ग़ुस्सा बनने से पहले काम में लगा दें।',
  ),
  mercury: text(
    'The Moon is crossing your birth Mercury, so the right words come more easily.',
    'चंद्रमा आपके जन्म के बुध पर है, इसलिए सही शब्द आसानी से मिलेंगे।',
  ),
  jupiter: text(
    'The Moon is crossing your birth Jupiter, which makes you more hopeful and more generous.',
    'चंद्रमा आपके जन्म के गुरु पर है, जिससे मन में उम्मीद और उदारता बढ़ेगी।',
  ),
  venus: text(
    'The Moon is crossing your birth Venus, so a small pleasure goes a long way.',
    'चंद्रमा आपके जन्म के शुक्र पर है, इसलिए छोटी-सी ख़ुशी भी देर तक साथ रहेगी।',
  ),
  saturn: text(
    'The Moon is crossing your birth Saturn, so things may look heavier than they are.',
    'चंद्रमा आपके जन्म के शनि पर है, इसलिए बातें असल से भारी लग सकती हैं।',
  ),
  rahu: text(
    'The Moon is crossing your birth Rahu, so sleep on any sudden craving.',
    'चंद्रमा आपके जन्म के राहु पर है, इसलिए अचानक उठी चाह पर एक रात ठहरें।',
  ),
  ketu: text(
    'The Moon is crossing your birth Ketu, so you may be absent-minded but intuitive.',
    'चंद्रमा आपके जन्म के केतु पर है, इसलिए ध्यान भटक सकता है, पर अंतर्मन सही बताएगा।',
  ),
};

/** By the natal house of the weekday's ruler. */
export const WEEKDAY_ACTIONS: Record<House, LocalizedText> = {
  1: text('do one thing just for yourself.', 'एक काम सिर्फ़ अपने लिए करें।'),
  2: text('check in on someone in the family.', 'परिवार में किसी का हाल पूछें।'),
  3: text('answer the message that has waited longest.', 'सबसे पुराने संदेश का जवाब दे दें।'),
  4: text('fix one small thing at home.', 'घर की कोई छोटी चीज़ ठीक करें।'),
  5: text('give twenty minutes to something you love learning.', 'पसंद की चीज़ सीखने को बीस मिनट दें।'),
  6: text('finish one dull task completely.', 'एक उबाऊ काम पूरा निपटा दें।'),
  7: text('ask someone close for their view.', 'किसी क़रीबी की राय पूछें।'),
  8: text('open the paper you have been avoiding.', 'टलता आ रहा काग़ज़ खोलकर देख लें।'),
  9: text('thank someone who taught you.', 'किसी सिखाने वाले का शुक्रिया करें।'),
  10: text('move your main project one step.', 'अपने बड़े काम को एक क़दम बढ़ाएँ।'),
  11: text('get in touch with an old friend.', 'किसी पुराने दोस्त को याद करें।'),
  12: text('keep ten minutes of silence.', 'दस मिनट मौन के लिए रखें।'),
};
