import { text } from './localized-text.js';

export const PALM_LINE_TEXTS = {
  heart: {
    curved: text(
      'On your palm, the heart line curves clearly upward. Palmists read that as affection that is shown and spoken, and that hopes for the same in return.',
      'आपकी हथेली में हृदय रेखा साफ़ ऊपर की ओर मुड़ती है। हस्तरेखा में यह ऐसे स्नेह का संकेत है जो खुलकर जताया जाता है और बदले में वही चाहता है।',
    ),
    gentle: text(
      'On your palm, the heart line has a gentle curve. Palmists read that as warmth with a pause in it: you open up once you have seen enough.',
      'आपकी हथेली में हृदय रेखा हल्का-सा मुड़ती है। हस्तरेखा में यह ठहराव वाले अपनेपन का संकेत है: परख लेने के बाद ही मन खुलता है।',
    ),
    straight: text(
      'On your palm, the heart line runs straight. Palmists read that as love shown through acts, with the words arriving late.',
      'आपकी हथेली में हृदय रेखा सीधी चलती है। हस्तरेखा में यह ऐसे प्रेम का संकेत है जो कामों में दिखता है, शब्दों में देर से आता है।',
    ),
  },
  head: {
    curved: text(
      'Your head line slopes well down the palm, the mark of a mind that works in pictures and possibilities, and can imagine trouble just as vividly.',
      'आपकी मस्तिष्क रेखा नीचे की ओर ढलती है। यह चित्रों और संभावनाओं में सोचने वाले मन का संकेत है, जिसे परेशानी भी उतनी ही जीवंत दिखती है।',
    ),
    gentle: text(
      'Your head line bends only slightly, the mark of a mind that can dream up an idea and then check whether it works.',
      'आपकी मस्तिष्क रेखा ज़रा-सी झुकती है। यह ऐसे मन का संकेत है जो कल्पना भी करता है और फिर उसे परखता भी है।',
    ),
    straight: text(
      'Your head line runs straight across the palm, the mark of a mind that settles once it has the facts and a next step.',
      'आपकी मस्तिष्क रेखा सीधी जाती है। यह ऐसे मन का संकेत है जो तथ्य और अगला क़दम मिलते ही शांत हो जाता है।',
    ),
  },
  life: {
    curved: text(
      'Your life line sweeps in a wide arc, which palmists read as an appetite for people and new places.',
      'आपकी जीवन रेखा चौड़ा घेरा बनाती है, जिसे हस्तरेखा में लोगों और नई जगहों के प्रति उत्साह माना जाता है।',
    ),
    gentle: text(
      'Your life line makes an even arc, which palmists read as a liking for outings with a familiar place to return to.',
      'आपकी जीवन रेखा संतुलित घेरा बनाती है, यानी बाहर निकलना भी भाता है और लौटने को अपनी जगह भी चाहिए।',
    ),
    straight: text(
      'Your life line stays close to the thumb, which palmists read as a preference for a small circle and a known routine.',
      'आपकी जीवन रेखा अँगूठे के पास रहती है, जिसे हस्तरेखा में छोटे दायरे और जानी-पहचानी दिनचर्या की पसंद माना जाता है।',
    ),
  },
  fate: {
    long: text(
      'Your fate line is long, which palmists read as one thread of purpose running through different jobs.',
      'आपकी भाग्य रेखा लंबी है, यानी काम बदलने पर भी उद्देश्य का एक धागा बना रहता है।',
    ),
    medium: text(
      'Your fate line covers the middle of the palm, which palmists read as a direction that firms up with experience.',
      'आपकी भाग्य रेखा हथेली के बीच के हिस्से में है, यानी दिशा अनुभव के साथ पक्की होती है।',
    ),
    short: text(
      'Your fate line is short, which palmists read as a working life made of chosen chapters more than one fixed track.',
      'आपकी भाग्य रेखा छोटी है, यानी कामकाज एक तय पटरी से ज़्यादा अपने चुने हुए अध्यायों में चलता है।',
    ),
  },
  sun: {
    long: text(
      'You have a long sun line, read as a need for your earnings to come from work you are proud of.',
      'आपकी सूर्य रेखा लंबी है, यानी कमाई उसी काम से अच्छी लगती है जिस पर गर्व हो।',
    ),
    medium: text(
      'You have a clear sun line, read as reward that follows a good name.',
      'आपकी सूर्य रेखा साफ़ दिखती है, यानी फल अच्छे नाम के पीछे-पीछे आता है।',
    ),
    short: text(
      'You have a short sun line, read as satisfaction that builds once a skill has matured.',
      'आपकी सूर्य रेखा छोटी है, यानी संतोष हुनर के पकने के बाद बढ़ता है।',
    ),
  },
};

export const HAND_SHAPE_TEXTS = {
  earth: text(
    'You have an earth hand, with a square palm and short fingers: practical, steady and more convinced by results than by theories.',
    'आपका हाथ पृथ्वी तत्व का है, चौकोर हथेली और छोटी उँगलियाँ: व्यावहारिक और स्थिर स्वभाव, जिसे बातों से ज़्यादा नतीजों पर भरोसा है।',
  ),
  air: text(
    'You have an air hand, with a square palm and long fingers: curious, talkative and in need of a reason for things.',
    'आपका हाथ वायु तत्व का है, चौकोर हथेली और लंबी उँगलियाँ: जिज्ञासु और बातूनी स्वभाव, जिसे हर बात का कारण चाहिए।',
  ),
  fire: text(
    'You have a fire hand, with a long palm and short fingers: eager, quick to decide and impatient with detail.',
    'आपका हाथ अग्नि तत्व का है, लंबी हथेली और छोटी उँगलियाँ: उत्साही स्वभाव, फ़ैसले में तेज़ और बारीकियों में अधीर।',
  ),
  water: text(
    'You have a water hand, with a long palm and long fingers: sensitive, imaginative and easily affected by company.',
    'आपका हाथ जल तत्व का है, लंबी हथेली और लंबी उँगलियाँ: संवेदनशील और कल्पनाशील स्वभाव, जिस पर संगत का असर जल्दी होता है।',
  ),
};

export const HAND_NOTES = {
  sameElement: text(
    '{Sign} has the same element, so hand and chart agree.',
    '{sign} राशि का तत्व भी यही है, यानी हाथ और कुंडली एक ही बात कहते हैं।',
  ),
  otherElement: text(
    '{Sign} has a different element; tradition reads the chart as what you were given, and the hand as what you have made of it.',
    '{sign} राशि का तत्व अलग है; परंपरा में कुंडली वह है जो मिला, और हाथ वह जो आपने उससे बनाया।',
  ),
  noScan: text(
    'There is no palm scan to read yet; you can take one on the Palm tab. From the chart alone, this is what the hand would be compared with.',
    'पढ़ने के लिए अभी हथेली का कोई स्कैन नहीं है; हस्तरेखा टैब में स्कैन किया जा सकता है। तब तक कुंडली की वह बात देखें जिससे हाथ की तुलना होगी।',
  ),
};
