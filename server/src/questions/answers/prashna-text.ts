import type { LifeSubject } from '../../readings/composer/index.js';
import type { LocalizedText } from '../../readings/source-schemas.js';
import { text } from '../../readings/text/localized-text.js';
import type { House } from '../../readings/vocabulary.js';

export type PrashnaTopic = LifeSubject | 'currentPeriod';
export type Level = 'high' | 'middle' | 'low';

/** The house of each question. The Hindi of `matter` is oblique: a postposition follows. */
export const PRASHNA_MATTERS: Record<PrashnaTopic, { house: House; matter: LocalizedText }> = {
  marriage: { house: 7, matter: text('marriage', 'विवाह') },
  relationship: { house: 7, matter: text('this relationship', 'इस रिश्ते') },
  career: { house: 10, matter: text('your work', 'आपके कामकाज') },
  jobChange: { house: 10, matter: text('a change of job', 'नौकरी बदलने') },
  business: { house: 7, matter: text('this business', 'इस कारोबार') },
  finance: { house: 2, matter: text('this money matter', 'पैसों के इस मामले') },
  education: { house: 5, matter: text('your studies', 'पढ़ाई') },
  children: { house: 5, matter: text('this matter of children', 'संतान के इस मामले') },
  family: { house: 4, matter: text('this family matter', 'परिवार के इस मामले') },
  property: { house: 4, matter: text('a home or vehicle', 'घर या वाहन') },
  travel: { house: 9, matter: text('this journey', 'इस यात्रा') },
  wellbeing: { house: 4, matter: text('peace of mind', 'मन की शांति') },
  personality: { house: 3, matter: text('your own effort', 'आपके अपने प्रयास') },
  spirituality: { house: 9, matter: text('your inner search', 'आपकी साधना') },
  currentPeriod: { house: 11, matter: text('what you hope for', 'आपकी इच्छा') },
};

export const VERDICTS: Record<Level, LocalizedText> = {
  high: text('The moment is favourable for {matter}.', '{matter} के लिए यह घड़ी अनुकूल है।'),
  middle: text(
    'The moment is mixed for {matter}: effort will decide it.',
    '{matter} के लिए संकेत मिले-जुले हैं, बात आपकी कोशिश से बनेगी।',
  ),
  low: text('The moment asks for patience with {matter}.', '{matter} के लिए अभी थोड़ा रुकना बेहतर है।'),
};

export const MATTER_LORD = text(
  'For {matter}, Prashna reads the {house}. Its lord, {planet}, is in the {lordHouse} in {sign}.',
  '{matter} का विचार {house} से होता है। इसका स्वामी {planet} {lordHouse} में, {sign} में है।',
);

export const MATTER_OUTLOOKS: Record<Level, LocalizedText> = {
  high: text(
    'That is a strong position, so circumstances are on your side.',
    'यह मज़बूत स्थिति है, यानी हालात आपके साथ हैं।',
  ),
  middle: text(
    'That neither helps nor blocks, so the matter is still open.',
    'इससे न खास मदद मिलती है, न रुकावट, यानी बात अभी खुली है।',
  ),
  low: text(
    'That is a weak position, so something outside your control is not ready yet.',
    'यह कमज़ोर स्थिति है, यानी कोई ऐसी चीज़ अभी तैयार नहीं जो आपके हाथ में नहीं है।',
  ),
};

export const ASCENDANT_LORD = text(
  '{sign} was rising when you asked. Its lord, {planet}, stands for you and is in the {lordHouse}.',
  'सवाल के समय {sign} लग्न था। इसका स्वामी {planet} आपको दर्शाता है और {lordHouse} में है।',
);

export const QUERENT_OUTLOOKS: Record<Level, LocalizedText> = {
  high: text(
    'It is strong, so you are well placed to make the first move.',
    'वह बलवान है, इसलिए पहला कदम आप उठा सकते हैं।',
  ),
  middle: text(
    'Its strength is fair: prepare well and you can hold your own.',
    'उसका बल ठीक-ठाक है: तैयारी अच्छी हो तो आप बात सँभाल लेंगे।',
  ),
  low: text(
    'It is short of strength, so take help rather than pushing alone.',
    'उसका बल कम है, इसलिए अकेले ज़ोर लगाने के बजाय किसी का साथ लें।',
  ),
};

export const LORD_LINKS = {
  sameLord: text(
    'The same planet rules you and the matter, so it rests largely in your hands.',
    'लग्न और इस भाव का स्वामी एक ही है, इसलिए बात काफ़ी हद तक आपके हाथ में है।',
  ),
  conjunction: text(
    'The two lords share a sign, the classic mark of a matter that comes together.',
    'दोनों स्वामी एक ही राशि में हैं, जो काम बनने का पुराना संकेत है।',
  ),
  querentInMatterHouse: text(
    'It also sits in the very house of the question, which counts in your favour.',
    'वह सवाल के ही भाव में बैठा है, और यह बात आपके पक्ष में जाती है।',
  ),
  matterInAscendant: text(
    'The lord of the matter sits in the ascendant, so the opening may come to you.',
    'सवाल के भाव का स्वामी लग्न में है, इसलिए मौका खुद चलकर आ सकता है।',
  ),
};

export const MOON_POSITION = text(
  'The Moon, which shows how things flow, is in the {house} in {sign}.',
  'चंद्रमा बताता है कि बात किस ओर बढ़ेगी। वह {house} में, {sign} में है।',
);

export const MOON_OUTLOOKS: Record<Level, LocalizedText> = {
  high: text('The current runs your way.', 'रुख आपके पक्ष में है।'),
  middle: text(
    'Events could turn either way, so keep a second option.',
    'बात किसी भी ओर जा सकती है, इसलिए दूसरा विकल्प भी रखें।',
  ),
  low: text(
    'Expect second thoughts or a detour before it settles.',
    'बात तय होने से पहले दुविधा या फेरबदल हो सकता है।',
  ),
};

/** By the ascendant's modality, in zodiac order: movable, fixed, dual. */
export const PACES = [
  text(
    'A movable sign is rising, so you should know where you stand within weeks.',
    'लग्न चर राशि का है, इसलिए कुछ हफ़्तों में तस्वीर साफ़ हो जानी चाहिए।',
  ),
  text(
    'A fixed sign is rising, so things change slowly: allow several months.',
    'लग्न स्थिर राशि का है, इसलिए बदलाव धीमा होगा: कई महीने लेकर चलें।',
  ),
  text(
    'A dual sign is rising, so it unfolds in two steps, over a few months.',
    'लग्न द्विस्वभाव राशि का है, इसलिए बात कुछ महीनों में, दो चरणों में खुलेगी।',
  ),
];
