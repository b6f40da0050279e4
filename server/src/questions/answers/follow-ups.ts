import { findDasha } from '../../readings/chart-lookup.js';
import type { ComposerContext } from '../../readings/composer/index.js';
import { fillText, text } from '../../readings/text/localized-text.js';
import { PLANET_NAMES } from '../../readings/text/names.js';
import type { Suggestion } from '../schemas.js';
import type { AnswerableTopic } from '../topics.js';

function createSuggestion(topic: AnswerableTopic, en: string, hi: string): Suggestion {
  return { topic, text: text(en, hi) };
}

const SUGGESTIONS = {
  marriageTiming: createSuggestion('marriage', 'When is marriage favoured?', 'विवाह का योग कब है?'),
  partner: createSuggestion('marriage', 'What is my partner like?', 'मेरा जीवनसाथी कैसा है?'),
  love: createSuggestion('relationship', 'What am I like in love?', 'रिश्तों में मेरा स्वभाव कैसा है?'),
  loveTiming: createSuggestion(
    'relationship',
    'When does love get easier?',
    'रिश्तों का अच्छा समय कब है?',
  ),
  fields: createSuggestion('career', 'Which fields suit me?', 'मेरे लिए कौन-सा क्षेत्र ठीक है?'),
  careerTiming: createSuggestion('career', 'When will my career rise?', 'तरक्की का समय कब है?'),
  jobTiming: createSuggestion('jobChange', 'When should I change jobs?', 'नौकरी कब बदलूँ?'),
  business: createSuggestion('business', 'Does business suit me?', 'क्या व्यापार मेरे लिए ठीक है?'),
  businessTiming: createSuggestion(
    'business',
    'When should I start or expand?',
    'कारोबार कब बढ़ाऊँ?',
  ),
  moneyHabits: createSuggestion(
    'finance',
    'What are my money habits?',
    'पैसों को लेकर मेरी आदतें कैसी हैं?',
  ),
  moneyTiming: createSuggestion('finance', 'When does money ease?', 'आमदनी कब बढ़ेगी?'),
  studyTiming: createSuggestion('education', 'When is study favoured?', 'पढ़ाई का अच्छा समय कब है?'),
  childrenTiming: createSuggestion('children', 'When are children favoured?', 'संतान का योग कब है?'),
  family: createSuggestion('family', 'How is my family life?', 'मेरा पारिवारिक जीवन कैसा है?'),
  homeTiming: createSuggestion('property', 'When is a home favoured?', 'अपने घर का योग कब है?'),
  travelTiming: createSuggestion('travel', 'When is travel favoured?', 'यात्रा का योग कब है?'),
  calm: createSuggestion('wellbeing', 'What calms my mind?', 'मेरा मन कैसे शांत रहे?'),
  strengths: createSuggestion('personality', 'What are my strengths?', 'मेरी खूबियाँ क्या हैं?'),
  path: createSuggestion('spirituality', 'What is my spiritual path?', 'मेरी आध्यात्मिक राह कैसी है?'),
  nextYear: createSuggestion('currentPeriod', 'How is next year?', 'अगला साल कैसा रहेगा?'),
  sadeSati: createSuggestion('dosha', 'When is my Sade Sati?', 'मेरी साढ़ेसाती कब है?'),
  manglik: createSuggestion('dosha', 'Am I Manglik?', 'क्या मैं मांगलिक हूँ?'),
  remedy: createSuggestion('remedy', 'Suggest a simple remedy', 'कोई आसान उपाय बताइए'),
  strongest: createSuggestion(
    'chartFact',
    'Which is my strongest planet?',
    'मेरा सबसे बलवान ग्रह कौन-सा है?',
  ),
  heartLine: createSuggestion('palm', 'What does my heart line say?', 'मेरी हृदय रेखा क्या कहती है?'),
  fateLine: createSuggestion('palm', 'What does my fate line say?', 'मेरी भाग्य रेखा क्या कहती है?'),
};

const FOLLOW_UPS: Record<AnswerableTopic, (keyof typeof SUGGESTIONS)[]> = {
  marriage: ['marriageTiming', 'partner', 'manglik'],
  relationship: ['loveTiming', 'love', 'heartLine'],
  career: ['careerTiming', 'fields', 'jobTiming'],
  jobChange: ['jobTiming', 'fields', 'business'],
  business: ['businessTiming', 'fields', 'moneyHabits'],
  finance: ['moneyTiming', 'moneyHabits', 'careerTiming'],
  education: ['studyTiming', 'fields', 'strengths'],
  children: ['childrenTiming', 'family'],
  family: ['calm', 'homeTiming'],
  property: ['homeTiming', 'moneyTiming'],
  travel: ['travelTiming', 'careerTiming'],
  wellbeing: ['remedy', 'strengths'],
  personality: ['fields', 'love', 'strongest'],
  spirituality: ['remedy', 'calm'],
  currentPeriod: ['nextYear', 'sadeSati', 'remedy'],
  dosha: ['remedy', 'sadeSati', 'manglik'],
  remedy: ['strongest', 'path'],
  palm: ['heartLine', 'fateLine', 'strengths'],
  chartFact: ['strongest', 'strengths'],
};

const DASHA_QUESTION = text('What does the dasha of {planet} bring?', '{planet} की दशा क्या लाएगी?');

/** Best first. The app drops those that the person's history already holds. */
export function listFollowUps(
  topic: AnswerableTopic,
  { snapshot, palm }: ComposerContext,
): Suggestion[] {
  const suggestions = FOLLOW_UPS[topic]
    .map((key) => SUGGESTIONS[key])
    .filter((suggestion) => palm !== null || suggestion.topic !== 'palm');
  const mahadasha = findDasha(snapshot, 'mahadasha');
  if (!mahadasha || topic === 'currentPeriod') return suggestions;

  const dashaQuestion = fillText(DASHA_QUESTION, { planet: PLANET_NAMES[mahadasha.lord] });
  return [...suggestions, { topic: 'currentPeriod', text: dashaQuestion }];
}
